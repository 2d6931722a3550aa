import { createContext, useContext, useMemo } from 'react';
import { createFormatters } from '../format/formatters';

const LocaleContext = createContext(null);

/** `t` translates into `language`. `timeZone` is the organization's. */
export function LocaleProvider({ t, language, timeZone, children }) {
  const locale = useMemo(
    () => ({ t, language, timeZone, ...createFormatters({ t, language, timeZone }) }),
    [t, language, timeZone],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** Returns `t`, `language`, `timeZone` and the functions of format/formatters.js. */
export function useLocale() {
  return useContext(LocaleContext);
}
