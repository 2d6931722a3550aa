import { VisuallyHidden } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowRight } from 'lucide-react';
import { StatusBadge } from '../../components/Badge';
import classes from './activity.module.css';

export const STATUS_FIELDS = ['status', 'baseStatus'];

/** One of describeEvent's `lines` for `event`, as old value → new value. */
export function ValueChange({ event, line: { key, previousText, text } }) {
  const { t } = useLocale();
  const status = STATUS_FIELDS.includes(key) && event.changes.find(({ field }) => field === key).newValue;

  return (
    <>
      {previousText && (
        <span className={classes.previousValue}>
          {previousText} <ArrowRight size={14} aria-hidden />
          <VisuallyHidden>{t('consoleActivity.changedTo')}</VisuallyHidden>{' '}
        </span>
      )}
      {status ? <StatusBadge status={status} /> : <span className={classes.newValue}>{text}</span>}
    </>
  );
}
