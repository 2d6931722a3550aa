import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { getBrowserLanguage } from './browserLanguage';
import { loadConsoleTranslator } from './translators';

async function loadLocale(language) {
  return { language, t: await loadConsoleTranslator(language) };
}

/** This browser's language. `store` holds `{ language, t }`, and changes only once the texts have loaded. */
export async function loadLocalization() {
  const settingsStore = createStore(
    persist(() => ({ language: getBrowserLanguage() }), { name: 'redlane.settings', version: 1 }),
  );
  const initialLocale = await loadLocale(settingsStore.getState().language);
  const store = createStore(() => initialLocale);

  async function selectLanguage(language) {
    store.setState(await loadLocale(language));
    settingsStore.setState({ language });
  }

  return { store, selectLanguage };
}
