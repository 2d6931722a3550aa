import { filterByStatus } from '@redlane/common/map/vehicleSearch';
import { useVehiclePositions } from '@redlane/common/queries/positions';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIsOffline } from '../../hooks/useRuntime';
import { FleetMap } from './FleetMap';
import { LiveMapHeader } from './LiveMapHeader';
import { useLiveMapFocus } from './useLiveMapFocus';
import { VehiclePositionList } from './VehiclePositionList';

/** The list explains a failed load or an empty fleet. The map would only be blank. */
function hasNothingToMap({ data, error }) {
  return data ? data.items.length === 0 || error?.isAccessDenied : Boolean(error);
}

/** Opens on `route.params.vehicleId` when there is one. */
export function LiveMapScreen({ route }) {
  const initialVehicleId = route.params?.vehicleId;
  const positionsQuery = useVehiclePositions({ enabled: useIsScreenVisible() });
  const isOffline = useIsOffline();
  const mapFocus = useLiveMapFocus(initialVehicleId);
  const [status, setStatus] = useState(null);
  const [isListChosen, setIsListChosen] = useState(null);
  const allVehicles = positionsQuery.data?.items;
  const vehicles = useMemo(
    () => filterByStatus(allVehicles, status, initialVehicleId),
    [allVehicles, status, initialVehicleId],
  );
  const isListForced = hasNothingToMap(positionsQuery);
  const isListShown = isListForced || (isListChosen ?? isOffline);

  function changeStatus(newStatus) {
    setStatus(newStatus);
    mapFocus.showWholeFleet();
  }

  const { selectVehicle } = mapFocus;
  const showOnMap = useCallback(
    (vehicleId) => {
      selectVehicle(vehicleId);
      setIsListChosen(false);
    },
    [selectVehicle],
  );

  function renderHeader(toggleProps) {
    return (
      <LiveMapHeader query={positionsQuery} status={status} onStatusChange={changeStatus} {...toggleProps} />
    );
  }

  const listProps = { query: positionsQuery, vehicles, onClearStatus: () => changeStatus(null) };

  return (
    <View style={styles.screen}>
      {/* The map stays mounted under the list, so that it keeps its view and its tiles. */}
      <View collapsable={false} aria-hidden={isListShown} style={styles.screen}>
        <FleetMap
          query={positionsQuery}
          vehicles={vehicles}
          mapFocus={mapFocus}
          header={renderHeader({ onShowList: () => setIsListChosen(true) })}
          onShowList={() => setIsListChosen(true)}
          fallback={
            !isListShown && <VehiclePositionList {...listProps} header={renderHeader()} hasMapFailed />
          }
        />
      </View>
      {isListShown && (
        <VehiclePositionList
          {...listProps}
          header={renderHeader({ onShowMap: isListForced ? undefined : () => setIsListChosen(false) })}
          onShowOnMap={showOnMap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
