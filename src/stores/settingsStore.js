import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The phone's own settings, shared by everyone who signs in on it. */
export function createSettingsStore({ storage, locale }) {
  const defaultSettings = {
    language: locale.getLanguages().find((language) => LANGUAGE_VALUES.includes(language)) ?? 'en',
    /** @type {'system' | 'light' | 'dark'} */
    appearance: 'system',
    isReminderOfferDeclined: false,
  };

  return createStore(
    persist(() => defaultSettings, {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
