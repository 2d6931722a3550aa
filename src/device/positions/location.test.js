import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { location } from './location';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[TASK_NAME, runTask]] = defineTask.mock.calls;
const NOTIFICATION = { title: 'Trip in progress', body: 'Your position is shared.' };

function buildLocation(coords) {
  const defaults = { latitude: 48.85, longitude: 2.35, speed: 10, heading: 90.4, accuracy: 5 };
  return { coords: { ...defaults, ...coords }, timestamp: 1000.4 };
}

async function startUpdates() {
  const onFixes = jest.fn();
  await location.startUpdates({ notification: NOTIFICATION, onFixes });
  return onFixes;
}

beforeEach(async () => {
  await location.stopUpdates();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('native location access', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['askable', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for %o', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expectedAccess);
  });

  it('tells disabled location services from a denial', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getAccess()).toBe('servicesOff');
  });

  it("opens the platform's settings for location services", async () => {
    await location.openServicesSettings();

    expect(Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled();
  });
});

describe('the native current position', () => {
  it('has its speed in km/h', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation());

    expect(await location.getCurrentPosition()).toEqual({
      lat: 48.85,
      lng: 2.35,
      speedKmh: 36,
      headingDegrees: 90,
      accuracyMeters: 5,
      timestampMs: 1000,
    });
  });

  it.each([-1, null])('reads %s as an unknown speed and heading', async (value) => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation({ speed: value, heading: value }));

    expect(await location.getCurrentPosition()).toMatchObject({ speedKmh: null, headingDegrees: null });
  });

  it('is null when the permission is denied', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.getCurrentPosition()).toBeNull();
  });
});

describe('native location updates', () => {
  it('continue on a still phone with the screen locked', async () => {
    await startUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TASK_NAME,
      expect.objectContaining({
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.objectContaining({ notificationTitle: NOTIFICATION.title }),
      }),
    );
  });

  it("deliver the task's fixes", async () => {
    const onFixes = await startUpdates();

    await runTask({ data: { locations: [buildLocation(), buildLocation({ latitude: 48.86 })] } });

    expect(onFixes.mock.calls).toMatchObject([[[{ lat: 48.85 }, { lat: 48.86 }]]]);
  });

  it('outlast an error of the task', async () => {
    await startUpdates();

    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('stop when a killed app has left them running', async () => {
    await runTask({ data: { locations: [buildLocation()] } });

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
  });

  it('stop after a start that was still under way', async () => {
    let isRunning = false;
    Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isRunning);
    Location.startLocationUpdatesAsync.mockImplementation(async () => {
      await new Promise(setImmediate);
      isRunning = true;
    });

    await Promise.all([startUpdates(), location.stopUpdates()]);

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  it('start again after a refused start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('The app is in the background'));
    await expect(startUpdates()).rejects.toThrow('background');

    await startUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });
});

describe('location updates in Expo Go', () => {
  const watcher = { remove: jest.fn() };

  beforeEach(() => {
    isRunningInExpoGo.mockReturnValue(true);
    Location.watchPositionAsync.mockResolvedValue(watcher);
  });

  it('come from the watcher', async () => {
    const onFixes = await startUpdates();
    const [[, deliverLocation]] = Location.watchPositionAsync.mock.calls;

    await deliverLocation(buildLocation());

    expect(onFixes.mock.calls).toMatchObject([[[{ lat: 48.85 }]]]);
  });

  it('stop without a call to the background API', async () => {
    await startUpdates();

    await location.stopUpdates();

    expect(watcher.remove).toHaveBeenCalled();
    expect(Location.hasStartedLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
