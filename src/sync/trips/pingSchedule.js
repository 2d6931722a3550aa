import { getDistanceKm } from '@redlane/common/map/travel';

const MOVING_INTERVAL_MS = 15_000;
const STILL_INTERVAL_MS = 60_000;
// Fixes come at a slightly irregular rate. One that is just early must not postpone the ping to the next fix.
const INTERVAL_TOLERANCE_MS = 500;
const MIN_MOVING_SPEED_KMH = 5;
const MIN_MOVED_METERS = 30;

/** A displacement within the fix's accuracy is drift. */
function isMoving(fix, lastPingFix) {
  if (fix.speedKmh >= MIN_MOVING_SPEED_KMH) return true;
  return getDistanceKm(lastPingFix, fix) * 1000 > Math.max(MIN_MOVED_METERS, fix.accuracyMeters ?? 0);
}

/** It reads the fixes' timestamps and no timer, because the system may deliver them late and several at once. */
export function isPingDue(fix, lastPingFix) {
  if (!lastPingFix) return true;
  // The absolute value keeps pings going after the phone's clock is set back.
  const elapsedMs = Math.abs(fix.timestampMs - lastPingFix.timestampMs);
  const intervalMs = isMoving(fix, lastPingFix) ? MOVING_INTERVAL_MS : STILL_INTERVAL_MS;
  return elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
}
