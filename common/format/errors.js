/** What went wrong, in the user's language. An error that is not from the API gets a general text. */
export function describeError(t, error) {
  return t(`errors.${error.code}`, { defaultValue: t('errors.unknown') });
}

export function describeFieldError(t, code) {
  return t(`fieldErrors.${code}`, {
    defaults: [{ scope: `errors.${code}` }, { scope: 'fieldErrors.invalid' }],
  });
}
