export const CONSOLE_CASES = {
  getBasemap: { access: 'public' },
};
