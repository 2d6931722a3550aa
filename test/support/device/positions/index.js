function buildFix({ lat, lng, speedKmh = 30, timestampMs = Date.now() }) {
  return { lat, lng, speedKmh, headingDegrees: null, accuracyMeters: 5, timestampMs };
}

/**
 * A test may set `location.access`, `accessAfterRequest` (the user's answer to the system's dialog) and
 * `currentPosition`, read `isUpdating()`, and deliver a position with `emitFix`.
 */
export function createPositionAdapters() {
  let fixListener = null;

  const location = {
    access: 'granted',
    accessAfterRequest: 'granted',
    currentPosition: { lat: 48.8566, lng: 2.3522 },
    isUpdating: () => fixListener !== null,
    emitFix: async (values) => fixListener?.([buildFix(values)]),

    getAccess: async () => location.access,
    requestPermission: jest.fn(async () => {
      if (location.access === 'askable') location.access = location.accessAfterRequest;
      return location.access === 'granted';
    }),
    getCurrentPosition: async () =>
      (await location.requestPermission()) ? buildFix(location.currentPosition) : null,
    openServicesSettings: jest.fn(async () => {}),
    async startUpdates({ onFixes }) {
      fixListener = onFixes;
    },
    async stopUpdates() {
      fixListener = null;
    },
  };

  return { location };
}
