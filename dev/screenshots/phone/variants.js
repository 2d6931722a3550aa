const VIEWPORT = { width: 390, height: 790 };
const SMALL_VIEWPORT = { width: 360, height: 720 };

const FRENCH_VARIANT = {
  name: 'french',
  state: 'filled',
  language: 'fr',
  hasLongNames: true,
  viewport: SMALL_VIEWPORT,
  colorScheme: 'dark',
};

/** The filled screen and `states` in English, and the filled screen in French. */
export function buildVariants(...states) {
  const englishOptions = { language: 'en', viewport: VIEWPORT, colorScheme: 'light' };
  return [
    ...['filled', ...states].map((state) => ({ name: state, state, ...englishOptions })),
    FRENCH_VARIANT,
  ];
}

export const FILLED_VARIANTS = buildVariants();
export const FORM_VARIANTS = buildVariants('offline');
export const RECORD_VARIANTS = buildVariants('loading', 'error', 'offline');
export const LIST_VARIANTS = buildVariants('empty', 'loading', 'error', 'offline');
