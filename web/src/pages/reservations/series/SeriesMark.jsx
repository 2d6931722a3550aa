import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Repeat } from 'lucide-react';

export function SeriesMark() {
  const { t } = useLocale();
  return (
    <Repeat
      role="img"
      aria-label={t('series.recurring')}
      size={12}
      color="var(--color-text-secondary)"
      style={{ marginInlineStart: 6, verticalAlign: -1 }}
    />
  );
}
