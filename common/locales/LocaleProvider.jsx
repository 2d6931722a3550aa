import { createContext, useContext, useMemo } from 'react';
import { createFormatters } from '../format/formatters';
import { createTranslator } from './translator';

const LocaleContext = createContext(null);

/** `timeZone` is the organization's. */
export function LocaleProvider({ language, timeZone, children }) {
  const locale = useMemo(() => {
    const t = createTranslator(language);
    return { t, language, timeZone, ...createFormatters({ t, language, timeZone }) };
  }, [language, timeZone]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** Returns `t`, `language`, `timeZone` and the functions of format/formatters.js. */
export function useLocale() {
  return useContext(LocaleContext);
}
