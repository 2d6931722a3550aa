import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { isPositionStale } from '@redlane/common/map/positions';
import { StyleSheet } from 'react-native';
import { AppMap } from './AppMap';
import { MapFallback } from './MapFallback';
import { MAP_PILL_INSET } from './MapPill';
import { PositionFallback, PositionPill } from './PositionStatus';
import { TripLayer } from './TripLayer';
import { useServerNow } from '../../hooks/useServerNow';
import { useTripGeometry } from './useTripGeometry';
import { VehicleMarker } from './VehicleMarker';

function TripVehicleMarker({ plate, position }) {
  const { formatAge } = useLocale();
  const now = useServerNow();
  const { lat, lng, headingDegrees, recordedAt } = position;

  return (
    <VehicleMarker
      lat={lat}
      lng={lng}
      status="in_use"
      plate={plate}
      headingDegrees={headingDegrees}
      staleNote={isPositionStale({ recordedAt, isOnTrip: true }, now) ? formatAge(recordedAt, now) : null}
      isSelected
      hasTag={false}
    />
  );
}

/**
 * A reservation's stops, track and vehicle, for anyone who may read it. It is 200 high unless `style` says otherwise.
 * `padding`, `isInteractive` and `recenterKey` are AppMap's.
 *
 * @param {{ lat, lng, recordedAt, headingDegrees? }[]} [props.localTrackPoints] This phone's own fixes, oldest
 *   first. Those newer than the server's extend the track, and the last one places the vehicle.
 * @param {boolean} [props.isDriverView] Frames the leg to the next stop, tags the stops and omits the status pill.
 */
export function ReservationMap({ reservation, localTrackPoints, isDriverView, padding, style, ...mapProps }) {
  const { t } = useLocale();
  const geometry = useTripGeometry(reservation, localTrackPoints);
  const { pickup, destination, track, position, nextLeg } = geometry;
  const isOnTrip = reservation.status === 'in_progress';
  const hasPill = isOnTrip && !isDriverView;
  const topInset = padding?.top ?? 0;
  const positionStatus = { isOnTrip, recordedAt: position?.recordedAt, isShared: reservation.positionShared };

  return (
    <AppMap
      {...mapProps}
      points={isDriverView && nextLeg ? nextLeg : [pickup, destination, ...track]}
      padding={{ ...padding, top: hasPill ? topInset + MAP_PILL_INSET : topInset }}
      style={style ?? styles.map}
      overlay={hasPill && <PositionPill position={positionStatus} topInset={topInset} />}
      fallback={
        isOnTrip ? (
          <PositionFallback position={positionStatus} padding={padding} />
        ) : (
          <MapFallback message={t('map.unavailableForTrip')} padding={padding} />
        )
      }
    >
      <TripLayer reservation={reservation} geometry={geometry} hasStopTags={isDriverView} />
      {position && <TripVehicleMarker plate={reservation.vehicle?.plate} position={position} />}
    </AppMap>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
