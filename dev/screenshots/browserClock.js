/** Runs in the page. */
function shiftDate(startTimeMs) {
  const getNativeTimeMs = Date.now;
  let offsetMs;

  globalThis.restartClock = () => {
    offsetMs = startTimeMs - getNativeTimeMs();
  };
  globalThis.restartClock();
  Date.now = () => getNativeTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (NativeDate, args, subclass) =>
      Reflect.construct(NativeDate, args.length > 0 ? args : [Date.now()], subclass),
  });
}

/**
 * Starts each page's clock at `time`, to which the page's `restartClock()` sets it back.
 * Playwright's own clock breaks subclasses of Date, and so every time zone.
 */
export function setBrowserTime(context, time) {
  return context.addInitScript(shiftDate, time.getTime());
}
