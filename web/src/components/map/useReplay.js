import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 100;
const SPEED_FACTORS = [30, 120, 600, 10];

function getHeadingDegrees(from, to) {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const north = to.lat - from.lat;
  return east === 0 && north === 0 ? null : Math.round((Math.atan2(east, north) * 180) / Math.PI);
}

/** The vehicle's `position` between the two pings around `timeMs`, and the `drivenTrack` up to it. */
function interpolateTrack(trackPoints, timeMs) {
  const index = trackPoints.slice(0, -1).findLastIndex(({ recordedAt }) => Date.parse(recordedAt) <= timeMs);
  const [from, to] = trackPoints.slice(index, index + 2);
  const [fromTimeMs, toTimeMs] = [from, to].map(({ recordedAt }) => Date.parse(recordedAt));
  const fraction = (timeMs - fromTimeMs) / (toTimeMs - fromTimeMs);
  const position = {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
    speedKmh: (fraction < 0.5 ? from : to).speedKmh,
    headingDegrees: getHeadingDegrees(from, to),
  };
  return { position, drivenTrack: [...trackPoints.slice(0, index + 1), position] };
}

/** Plays a track of at least two points. `fraction` goes from 0 at its first ping to 1 at its last. */
export function useReplay(trackPoints) {
  const [fraction, setFraction] = useState(0);
  const [isStarted, setIsStarted] = useState(false);
  const [speedIndex, setSpeedIndex] = useState(0);
  const startTimeMs = Date.parse(trackPoints[0].recordedAt);
  const durationMs = Date.parse(trackPoints.at(-1).recordedAt) - startTimeMs;
  const timeMs = startTimeMs + fraction * durationMs;
  const speedFactor = SPEED_FACTORS[speedIndex];
  const isPlaying = isStarted && fraction < 1;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const step = (FRAME_INTERVAL_MS * speedFactor) / durationMs;
    const timer = setInterval(() => setFraction((current) => Math.min(1, current + step)), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, speedFactor, durationMs]);

  function togglePlayback() {
    if (fraction === 1) setFraction(0);
    setIsStarted(!isPlaying);
  }

  function seekFraction(newFraction) {
    setIsStarted(false);
    setFraction(newFraction);
  }

  const cycleSpeed = () => setSpeedIndex((speedIndex + 1) % SPEED_FACTORS.length);

  return {
    ...interpolateTrack(trackPoints, timeMs),
    fraction,
    timeMs,
    isPlaying,
    speedFactor,
    togglePlayback,
    seekFraction,
    cycleSpeed,
  };
}
