import { joinDetails } from '@redlane/common/format/names';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getCorners } from '@redlane/common/map/bounds';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { useCallback, useState } from 'react';
import { ClusterMenu } from './ClusterMenu';
import { FleetMarkers } from './FleetMarkers';
import { MapFrame } from './MapFrame';
import classes from './MapFrame.module.css';
import { TripLayer } from './TripLayer';
import { useTripGeometry } from './useTripGeometry';

/**
 * What the view frames: the cluster that the user opened, the selected vehicle and its trip, or the whole fleet.
 * `subject` changes with the selection or the filters, which discards an opened cluster.
 */
function useFleetFocus(subject, subjectPoints) {
  const [opened, setOpened] = useState(null);
  const [listedCluster, setListedCluster] = useState(null);
  const [fitCount, setFitCount] = useState(0);
  if (opened && opened.subject !== subject) setOpened(null);

  const openCluster = useCallback(
    (cluster) =>
      cluster.isSeparable
        ? setOpened({ subject, points: getCorners(cluster.bounds) })
        : setListedCluster(cluster),
    [subject],
  );

  function fitSubject() {
    setOpened(null);
    setFitCount(fitCount + 1);
  }

  return {
    view: {
      points: opened?.points ?? subjectPoints,
      recenterKey: opened ?? `${subject} ${fitCount}`,
      onFit: fitSubject,
    },
    openCluster,
    listedCluster,
    closeList: () => setListedCluster(null),
  };
}

function describeSelectedTag(locale, vehicle, reservation) {
  const progress = reservation?.progress;
  return joinDetails(vehicle?.plate, progress && describeTripProgress(locale, progress).duration);
}

/**
 * The map of `fleet`, from useLiveFleet. `onSelect` is stable, and gets a vehicle's id or null.
 * With `isSelectionFramed`, the view follows the selected vehicle. A change of `filterKey` frames the fleet again.
 */
export function FleetMap({ fleet, filterKey, isSelectionFramed, onSelect, overlay, ...frameProps }) {
  const locale = useLocale();
  const { isLoaded, vehicles, selectedVehicle, reservation } = fleet;
  const geometry = useTripGeometry(reservation);
  const fleetPoints = vehicles.map(getVehiclePoint).filter(Boolean);
  const tripPoints = geometry ? [geometry.pickup, geometry.destination] : [];
  const selectedPoint = isSelectionFramed && selectedVehicle && getVehiclePoint(selectedVehicle);
  const subject = selectedPoint ? selectedVehicle.id + reservation?.id : filterKey;
  const focus = useFleetFocus(subject, [...(selectedPoint ? [selectedPoint] : fleetPoints), ...tripPoints]);
  const emptyPill = isLoaded && fleetPoints.length === 0 && !selectedVehicle && (
    <div className={classes.pill}>{locale.t('consoleMap.noVehicles')}</div>
  );

  return (
    <MapFrame
      {...frameProps}
      {...focus.view}
      label={locale.t('liveMap.title')}
      overlay={emptyPill || overlay}
      onClick={() => selectedVehicle && onSelect(null)}
    >
      {reservation && <TripLayer reservation={reservation} geometry={geometry} />}
      <FleetMarkers
        vehicles={vehicles}
        selectedVehicle={selectedVehicle}
        selectedTag={describeSelectedTag(locale, selectedVehicle, reservation)}
        onSelect={onSelect}
        onOpenCluster={focus.openCluster}
      />
      {focus.listedCluster && (
        <ClusterMenu
          cluster={focus.listedCluster}
          vehicles={vehicles}
          onSelect={onSelect}
          onClose={focus.closeList}
        />
      )}
    </MapFrame>
  );
}
