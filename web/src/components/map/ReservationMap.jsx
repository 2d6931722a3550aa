import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { isPositionStale } from '@redlane/common/map/positions';
import { MapCard, MapFrame } from './MapFrame';
import { PositionPill } from './PositionPill';
import { TripLayer } from './TripLayer';
import { TripProgress } from './TripProgress';
import { useTripGeometry } from './useTripGeometry';
import { VehicleMarker } from './VehicleMarker';

const PILL_PADDING = { top: 40 };

/** A reservation's stops and track, and during the trip its vehicle and progress. */
export function ReservationMap({ reservation, height = 200 }) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  const geometry = useTripGeometry(reservation);
  const { pickup, destination, track, position } = geometry;
  const isOnTrip = reservation.status === 'in_progress';
  const positionStatus = { isOnTrip, recordedAt: position?.recordedAt, isShared: reservation.positionShared };

  return (
    <MapCard footer={reservation.progress && <TripProgress progress={reservation.progress} />}>
      <MapFrame
        height={height}
        points={[pickup, destination, ...track]}
        recenterKey={[pickup.lat, pickup.lng, destination.lat, destination.lng].join()}
        padding={isOnTrip ? PILL_PADDING : undefined}
        overlay={isOnTrip && <PositionPill position={positionStatus} />}
        fallbackMessage={t('map.unavailableForTrip')}
      >
        <TripLayer reservation={reservation} geometry={geometry} />
        {position && (
          <VehicleMarker
            lat={position.lat}
            lng={position.lng}
            status="in_use"
            plate={reservation.vehicle?.plate}
            headingDegrees={position.headingDegrees}
            staleNote={isPositionStale(positionStatus, now) ? formatAge(position.recordedAt, now) : null}
            isSelected
          />
        )}
      </MapFrame>
    </MapCard>
  );
}
