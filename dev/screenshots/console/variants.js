const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const LAPTOP_VIEWPORT = { width: 1280, height: 720 };
const TABLET_VIEWPORT = { width: 768, height: 1024 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

function buildEnglishVariants(states, viewport) {
  return states.map((state) => ({ name: state, state, language: 'en', contextOptions: { viewport } }));
}

function buildFrenchVariant(name, viewport) {
  const contextOptions = { viewport, colorScheme: 'dark' };
  return { name, state: 'filled', language: 'fr', hasLongNames: true, contextOptions };
}

/** `states` in English on a desktop, and the filled page in French on a desktop and a tablet. */
export function buildConsoleVariants(states) {
  return [
    ...buildEnglishVariants(states, DESKTOP_VIEWPORT),
    buildFrenchVariant('french', DESKTOP_VIEWPORT),
    buildFrenchVariant('narrow', TABLET_VIEWPORT),
  ];
}

export const PAGE_VARIANTS = buildConsoleVariants(['filled', 'empty', 'loading', 'error', 'offline']);
export const RECORD_VARIANTS = buildConsoleVariants(['filled', 'loading', 'error']);
export const FILLED_VARIANTS = buildConsoleVariants(['filled']);
export const LAPTOP_VARIANTS = buildEnglishVariants(['filled'], LAPTOP_VIEWPORT);

export function buildPhoneVariants(states) {
  return [
    ...buildEnglishVariants(states, PHONE_VIEWPORT),
    buildFrenchVariant('narrow', SMALL_PHONE_VIEWPORT),
  ];
}
