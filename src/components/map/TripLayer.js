import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';
import { StopMarker } from './StopMarker';

/** A trip's stops and lines, without its vehicle. `geometry` comes from getTripGeometry. */
export function TripLayer({ reservation, geometry, hasStopTags }) {
  const { MapLine } = useDevice().map;
  const { t } = useLocale();
  const { colors } = useTheme();
  const { pickup, destination, track, nextLeg, plannedLeg } = geometry;

  return (
    <>
      {plannedLeg && <MapLine points={plannedLeg} color={colors.textTertiary} width={2} isDashed />}
      {nextLeg && <MapLine points={nextLeg} color={colors.track} width={3} isDashed />}
      {track.length > 1 && <MapLine points={track} color={colors.track} width={4} />}
      <StopMarker
        kind="pickup"
        point={pickup}
        label={t('map.pickupAt', { address: reservation.pickupAddress })}
        tag={hasStopTags && t('map.pickup')}
      />
      <StopMarker
        kind="destination"
        point={destination}
        label={t('map.destinationAt', { address: reservation.destAddress })}
        tag={hasStopTags && t('map.destination')}
      />
    </>
  );
}
