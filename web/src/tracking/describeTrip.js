import { joinDetails } from '@redlane/common/format/names';
import { describePosition } from '@redlane/common/format/positions';
import { describeTripProgress } from '@redlane/common/format/tripProgress';

const STEP_INDEX_BY_PHASE = { requested: 1, assigned: 2, underWay: 2, toPickup: 2, toDestination: 3 };
const STEP_NAMES = ['booked', 'assigned', 'pickup', 'arrival'];

function getPhase({ status, pickupReachedAt, progress }) {
  if (status !== 'in_progress') return status;
  if (pickupReachedAt) return 'toDestination';
  // Without a position, the vehicle may be anywhere on its route.
  return progress ? 'toPickup' : 'underWay';
}

/** Each step as `{ name, isCurrent, fractionDone }`. A cancelled trip has none. */
function listSteps(phase, progress) {
  if (phase === 'cancelled') return [];
  const currentIndex = STEP_INDEX_BY_PHASE[phase] ?? STEP_NAMES.length;
  return STEP_NAMES.map((name, index) => ({
    name,
    isCurrent: index === currentIndex,
    fractionDone: index === currentIndex ? (progress?.fractionDone ?? 0) : Number(index < currentIndex),
  }));
}

function describeEstimate(locale, progress, now) {
  const { arrival, duration, distance } = describeTripProgress(locale, progress, now);
  return {
    figure: duration,
    detail: joinDetails(arrival, distance),
    message: locale.t('trackingPage.estimate'),
  };
}

/**
 * What the page says of a TrackedTrip. `position` is describePosition's result, and null unless the trip is in
 * progress. Only a live position gives an estimate: an old one would announce an imminent arrival.
 */
export function describeTrip(locale, trip, now) {
  const { t, formatDateTime } = locale;
  const { status, progress, positionShared, driverFirstName, startAt } = trip;
  const phase = getPhase(trip);
  const positionStatus = { isOnTrip: true, recordedAt: progress?.recordedAt, isShared: positionShared };
  const position = status === 'in_progress' ? describePosition(locale, positionStatus, now) : null;
  const common = {
    headline: t(`trackingPage.headlines.${phase}`, { name: driverFirstName }),
    steps: listSteps(phase, progress),
    position,
  };

  if (position?.state === 'live') return { ...common, ...describeEstimate(locale, progress, now) };
  return {
    ...common,
    figure: status === 'requested' || status === 'assigned' ? formatDateTime(startAt) : null,
    detail: null,
    message: t(`trackingPage.messages.${position?.state ?? status}`),
  };
}
