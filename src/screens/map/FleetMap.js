import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getBoundsAround } from '@redlane/common/map/bounds';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { POSITION_POLL_INTERVAL_MS } from '@redlane/common/queries/positions';
import { useReservation } from '@redlane/common/queries/reservations';
import { spacing } from '@redlane/common/theme';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { AppMap } from '../../components/map/AppMap';
import { TripLayer } from '../../components/map/TripLayer';
import { useTripGeometry } from '../../components/map/useTripGeometry';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { ClusterSheet } from './ClusterSheet';
import { FleetMapNotices } from './FleetMapNotices';
import { FleetMarkers } from './FleetMarkers';
import { LiveVehicleCard } from './LiveVehicleCard';

/** The reservation of the vehicle's trip in progress, once it is loaded and if the user may read it. */
function useVehicleReservation(vehicle) {
  const reservationId = vehicle?.trip?.reservationId;
  const isVisible = useIsScreenVisible();
  const { data: reservation } = useReservation(reservationId, {
    enabled: isVisible && Boolean(reservationId),
    refetchInterval: POSITION_POLL_INTERVAL_MS,
  });
  return reservationId ? reservation : undefined;
}

function getFramedPoints({ focus, vehicles, selectedVehicle, geometry }) {
  if (!selectedVehicle) return focus.points ?? vehicles.map(getVehiclePoint).filter(Boolean);
  return [getVehiclePoint(selectedVehicle), geometry?.pickup, geometry?.destination].filter(Boolean);
}

function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))];
}

/** The full-screen map with its floating controls. `mapFocus` comes from useLiveMapFocus. */
export function FleetMap({ query, vehicles, mapFocus, header, fallback, onShowList }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { focus, selectVehicle, openCluster, showWholeFleet, clearSelection } = mapFocus;
  const selectedVehicle = vehicles.find(({ id }) => id === focus.vehicleId);
  const reservation = useVehicleReservation(selectedVehicle);
  const geometry = useTripGeometry(reservation);
  const points = getFramedPoints({ focus, vehicles, selectedVehicle, geometry });
  const [visibleBounds, setVisibleBounds] = useState(null);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const markerBounds = visibleBounds ?? getBoundsAround(points);

  const overlay = (
    <View style={[StyleSheet.absoluteFill, styles.transparent]}>
      <View onLayout={handleHeaderLayout} style={styles.transparent}>
        {header}
      </View>
      <FleetMapNotices query={query} vehicles={vehicles} onShowList={onShowList} />
      <IconButton
        variant="floating"
        icon={Scan}
        label={t('liveMap.fitAll')}
        onPress={showWholeFleet}
        style={styles.fitAll}
      />
      <View
        onLayout={handleFooterLayout}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      >
        {selectedVehicle && <LiveVehicleCard vehicle={selectedVehicle} reservation={reservation} />}
      </View>
      {focus.listedBounds && (
        <ClusterSheet
          vehicles={vehicles}
          bounds={focus.listedBounds}
          onSelect={selectVehicle}
          onClose={clearSelection}
        />
      )}
    </View>
  );

  return (
    <AppMap
      isInteractive
      points={points}
      recenterKey={focus}
      padding={{ top: headerHeight, bottom: footerHeight }}
      overlay={overlay}
      fallback={fallback}
      onPress={clearSelection}
      onBoundsChange={setVisibleBounds}
      style={styles.map}
    >
      {reservation && <TripLayer reservation={reservation} geometry={geometry} />}
      {markerBounds && (
        <FleetMarkers
          vehicles={vehicles}
          selectedVehicle={selectedVehicle}
          bounds={markerBounds}
          onVehiclePress={selectVehicle}
          onClusterPress={openCluster}
        />
      )}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  transparent: { pointerEvents: 'box-none' },
  // The margin leaves the map's credit visible.
  fitAll: { marginLeft: spacing.lg, marginBottom: spacing.xxl },
  footer: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
