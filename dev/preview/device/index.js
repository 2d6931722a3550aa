import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DateTimePicker } from './DateTimePicker';
import { mapAdapters } from './map';
import { photoAdapters } from './photos';
import { positionAdapters } from './positions';
import { reminders } from './reminders';

function subscribeToEvents(target, eventNames, listener) {
  for (const eventName of eventNames) target.addEventListener(eventName, listener);
  return () => eventNames.forEach((eventName) => target.removeEventListener(eventName, listener));
}

/** Browser stand-ins for the adapters of src/device/index.js. */
export const browserDevice = {
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  createId: randomUUID,
  locale: {
    getLanguages: () => navigator.languages.map((languageTag) => languageTag.split('-')[0]),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  dialogs: { requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
  haptics: { signalSuccess() {}, signalError() {} },
  links: {
    callPhone: async (phoneNumber) => window.alert(`The phone would call ${phoneNumber}.`),
    openDirections: async ({ lat, lng }) => window.alert(`The phone would navigate to ${lat}, ${lng}.`),
    openSystemSettings: async () => window.alert('The phone would open its settings.'),
    shareText: async (message) => window.alert(`The phone would share:\n\n${message}`),
  },
  reminders,
  appVersion: 'preview',
  hideSplashScreen() {},
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
  subscribeToNetwork(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
  DateTimePicker,
  ...mapAdapters,
  ...positionAdapters,
  ...photoAdapters,
};
