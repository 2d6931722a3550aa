const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const TABLET_VIEWPORT = { width: 768, height: 1024 };
const STATES = ['filled', 'empty', 'loading', 'error', 'offline'];

function buildEnglishVariant(name, state, viewport) {
  return { name, state, language: 'en', contextOptions: { viewport } };
}

function buildFrenchVariant(name, viewport) {
  const contextOptions = { viewport, colorScheme: 'dark' };
  return { name, state: 'filled', language: 'fr', hasLongNames: true, contextOptions };
}

export const PAGE_VARIANTS = [
  ...STATES.map((state) => buildEnglishVariant(state, state, DESKTOP_VIEWPORT)),
  buildFrenchVariant('french', DESKTOP_VIEWPORT),
  buildFrenchVariant('narrow', TABLET_VIEWPORT),
];
