import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { View } from 'react-native';
import { createMapAdapters } from './map';
import { createMemoryStorage } from './memoryStorage';
import { createPhotoAdapters } from './photos';
import { createPositionAdapters } from './positions';
import { createReminderAdapter } from './reminders';

function DateTimePicker(pickerProps) {
  return <View testID="date-time-picker" {...pickerProps} />;
}

/** Stand-ins for the adapters of src/device/index.js, plus `setConnected` and `returnToForeground` for the test. */
export function createTestDevice({ language = 'en' } = {}) {
  const events = new EventEmitter();
  let isConnected = true;

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  return {
    appVersion: '1.2.3',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
    locale: { getLanguages: () => [language], getTimeZone: () => 'America/New_York' },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    links: {
      callPhone: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    reminders: createReminderAdapter(),
    hideSplashScreen: jest.fn(),
    subscribeToForeground: (listener) => addListener('foreground', listener),
    subscribeToNetwork(listener) {
      listener(isConnected);
      return addListener('network', listener);
    },
    DateTimePicker,
    ...createMapAdapters(),
    ...createPositionAdapters(),
    ...createPhotoAdapters(),

    setConnected(value) {
      isConnected = value;
      events.emit('network', value);
    },
    returnToForeground: () => events.emit('foreground'),
  };
}
