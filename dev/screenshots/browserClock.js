/** Runs in the page. */
function shiftDate(startTimeMs) {
  const offsetMs = startTimeMs - Date.now();
  const getNativeTimeMs = Date.now;

  Date.now = () => getNativeTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (NativeDate, args, subclass) =>
      Reflect.construct(NativeDate, args.length > 0 ? args : [Date.now()], subclass),
  });
}

/** Starts each page's clock at `time`. Playwright's own clock breaks subclasses of Date, and so every time zone. */
export function setBrowserTime(context, time) {
  return context.addInitScript(shiftDate, time.getTime());
}
