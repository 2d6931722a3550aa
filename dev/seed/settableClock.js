/** A clock that stands still between calls to `setTime`. */
export function createSettableClock(initialTime) {
  let currentTime = initialTime;
  return {
    now: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
  };
}
