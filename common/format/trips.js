/** "Clara Weiss + 3": the requester is counted as one of the passengers. */
export function describePassengers({ requester, passengers }) {
  return passengers > 1 ? `${requester.displayName} + ${passengers - 1}` : requester.displayName;
}

/** The time from the actual start to the actual end, such as "24 min". */
export function describeActualDuration({ formatDuration }, { startedAt, completedAt }) {
  return formatDuration(Math.max(1, (Date.parse(completedAt) - Date.parse(startedAt)) / 60_000));
}

/** The `pickup` and `destination` of a from/to block, each with the time at which the trip reached it. */
export function describeStops(
  { t, formatTime },
  { pickupAddress, pickupReachedAt, destAddress, completedAt },
) {
  return {
    pickup: {
      address: pickupAddress,
      note: pickupReachedAt && t('reservationDetail.pickedUpAt', { time: formatTime(pickupReachedAt) }),
    },
    destination: {
      address: destAddress,
      note: completedAt && t('reservationDetail.endedAt', { time: formatTime(completedAt) }),
    },
  };
}
