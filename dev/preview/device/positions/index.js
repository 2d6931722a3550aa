import { convertToFix } from '../../../../src/device/positions/fix';

const ACCESS_BY_PERMISSION_STATE = { granted: 'granted', prompt: 'askable', denied: 'denied' };

let watchId = null;

async function getAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return ACCESS_BY_PERMISSION_STATE[state];
}

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(convertToFix(position)),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
    );
  });
}

/** A browser asks for the permission only together with a position. */
async function requestPermission() {
  await Promise.allSettled([getCurrentPosition()]);
  return (await getAccess()) === 'granted';
}

async function stopUpdates() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

async function startUpdates({ onFixes }) {
  await stopUpdates();
  watchId = navigator.geolocation.watchPosition(({ coords }) =>
    onFixes([convertToFix({ coords, timestamp: Date.now() })]),
  );
}

export const positionAdapters = {
  location: {
    getAccess,
    requestPermission,
    getCurrentPosition,
    openServicesSettings: async () => window.alert('The phone would open its location settings.'),
    startUpdates,
    stopUpdates,
  },
};
