import { getCorners } from '@redlane/common/map/bounds';
import { useCallback, useState } from 'react';

const WHOLE_FLEET = { vehicleId: null, points: null, listedBounds: null };
const CURRENT_VIEW = { ...WHOLE_FLEET, points: [] };

/**
 * What the live map looks at: the vehicle `focus.vehicleId`, else `focus.points`, else the whole fleet.
 * `focus.listedBounds` holds a cluster that is listed because no zoom separates it.
 * `focus` is a new object after each action, so it serves as the map's `recenterKey`.
 */
export function useLiveMapFocus(initialVehicleId = null) {
  const [focus, setFocus] = useState({ ...WHOLE_FLEET, vehicleId: initialVehicleId });

  // These two are stable, because every marker receives one of them.
  const selectVehicle = useCallback((vehicleId) => setFocus({ ...WHOLE_FLEET, vehicleId }), []);
  const openCluster = useCallback(({ bounds, isSeparable }) => {
    if (isSeparable) setFocus({ ...WHOLE_FLEET, points: getCorners(bounds) });
    else setFocus({ ...CURRENT_VIEW, listedBounds: bounds });
  }, []);

  const showWholeFleet = () => setFocus({ ...WHOLE_FLEET });
  const clearSelection = () => setFocus(CURRENT_VIEW);

  return { focus, selectVehicle, openCluster, showWholeFleet, clearSelection };
}
