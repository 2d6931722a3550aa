import { lightTheme } from '@redlane/common/theme';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { convertToFix } from './fix';

const TASK_NAME = 'trip-positions';
// The default distance filter would silence a still phone. `timeInterval` applies to Android only.
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 5000 };

// The system knows one task for the whole process, so its listener is the module's.
let fixListener = null;
let watcher = null;

// Keeps a stop from overtaking the start before it.
const enqueueOperation = pLimit(1);

async function deliverLocations(locations) {
  await fixListener?.(locations.map(convertToFix));
}

async function startNativeUpdates({ title, body }) {
  // Expo Go has no background mode. Its watcher pauses while the screen is locked.
  if (isRunningInExpoGo()) {
    watcher ??= await Location.watchPositionAsync(UPDATE_OPTIONS, (location) => deliverLocations([location]));
    return;
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: lightTheme.colors.primary,
      killServiceOnDestroy: true,
    },
  });
}

async function stopNativeUpdates() {
  watcher?.remove();
  watcher = null;
  // hasStartedLocationUpdatesAsync also finds the updates of an earlier process.
  if (isRunningInExpoGo() || !(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
  await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** Calls `onFixes(fixes)` until stopUpdates, with the screen locked too. Android shows `notification` meanwhile. */
export function startUpdates({ notification, onFixes }) {
  fixListener = onFixes;
  return enqueueOperation(() => startNativeUpdates(notification));
}

/** Never rejects: updates that outlive a failed stop have no listener, so their next fix stops them again. */
export async function stopUpdates() {
  fixListener = null;
  await Promise.allSettled([enqueueOperation(stopNativeUpdates)]);
}

// Defined on import, because the system may run the task with no app mounted, after the app was killed during a trip.
// Nothing can record those fixes, so the updates stop. The next launch restores the trip and starts them again.
defineTask(TASK_NAME, async ({ data }) => {
  if (!fixListener) await stopUpdates();
  else if (data?.locations) await deliverLocations(data.locations);
});
