import { ActionIcon, Button, Group, Skeleton, Slider, Stack, Text } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTrack } from '@redlane/common/queries/positions';
import { Pause, Play } from 'lucide-react';
import { QueryState } from '../QueryState';
import { MapCard, MapFrame } from './MapFrame';
import { ReservationMap } from './ReservationMap';
import { MapLine, TripLayer } from './TripLayer';
import { useReplay } from './useReplay';
import { useTripGeometry } from './useTripGeometry';
import { VehicleMarker } from './VehicleMarker';

const CONTROLS_HEIGHT = 82;

function ReplayControls({ replay, distanceKm }) {
  const { t, formatInstant, formatKilometers } = useLocale();
  const { fraction, timeMs, position, isPlaying, speedFactor } = replay;
  const time = formatInstant(timeMs, 'HH:mm:ss');
  const speed = position.speedKmh !== null && t('liveMap.speed', { speed: Math.round(position.speedKmh) });
  const PlaybackIcon = isPlaying ? Pause : Play;

  return (
    <Stack gap={6}>
      <Group justify="space-between">
        <Text fw={600}>{joinDetails(time, speed)}</Text>
        <Text c="dimmed">{t('replay.distance', { distance: formatKilometers(distanceKm) })}</Text>
      </Group>
      <Group gap="md" wrap="nowrap">
        <ActionIcon
          size={32}
          radius="xl"
          color="var(--color-track)"
          aria-label={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onClick={replay.togglePlayback}
        >
          <PlaybackIcon size={14} fill="currentColor" />
        </ActionIcon>
        <Slider
          flex={1}
          size="sm"
          color="var(--color-track)"
          label={null}
          thumbLabel={t('replay.time')}
          thumbValueText={time}
          value={fraction * 100}
          onChange={(percent) => replay.seekFraction(percent / 100)}
        />
        <Button
          variant="default"
          size="compact-sm"
          w={56}
          px={0}
          aria-label={t('replay.speed', { factor: speedFactor })}
          onClick={replay.cycleSpeed}
        >
          ×{speedFactor}
        </Button>
      </Group>
    </Stack>
  );
}

function ReplayPlayer({ reservation, track, height }) {
  const { t } = useLocale();
  const geometry = useTripGeometry(reservation);
  const replay = useReplay(track.trackPoints);
  const { lat, lng, headingDegrees } = replay.position;

  return (
    <MapCard footer={<ReplayControls replay={replay} distanceKm={track.distanceKm} />}>
      <MapFrame
        height={height}
        points={[geometry.pickup, geometry.destination, ...geometry.track]}
        fallbackMessage={t('map.unavailableForTrip')}
      >
        <TripLayer reservation={reservation} geometry={geometry} trackColor="textTertiary" />
        <MapLine points={replay.drivenTrack} color="track" width={4} />
        <VehicleMarker
          lat={lat}
          lng={lng}
          status="in_use"
          plate={reservation.vehicle?.plate}
          headingDegrees={headingDegrees}
          isSelected
        />
      </MapFrame>
    </MapCard>
  );
}

/** A completed trip's track with a time slider. Without a track, its stops and the reason. */
export function TripReplay({ reservation, height = 200 }) {
  const { t } = useLocale();
  const trackQuery = useTrack(reservation.id);

  function renderTrack(track) {
    if (track.trackPoints.length > 1)
      return <ReplayPlayer reservation={reservation} track={track} height={height} />;
    return (
      <Stack gap="xs">
        <ReservationMap reservation={reservation} height={height} />
        <Text c="dimmed">{t(track.distanceKm > 0 ? 'replay.deleted' : 'replay.noTrack')}</Text>
      </Stack>
    );
  }

  return (
    <QueryState
      query={trackQuery}
      skeleton={<Skeleton h={height + CONTROLS_HEIGHT} radius={12} flex="none" />}
    >
      {renderTrack}
    </QueryState>
  );
}
