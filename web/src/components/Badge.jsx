import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { STATUS_TONES } from '@redlane/common/theme';
import classes from './Badge.module.css';

export function getToneStyle(tone) {
  return { background: `var(--tone-${tone}-fill)`, color: `var(--tone-${tone}-text)` };
}

export function Badge({ tone = 'neutral', icon: Icon, children }) {
  return (
    <span className={classes.badge} style={getToneStyle(tone)}>
      {Icon && <Icon size={12} strokeWidth={2.5} aria-hidden />}
      {children}
    </span>
  );
}

/** For any key of STATUS_TONES. */
export function StatusBadge({ status }) {
  const { t } = useLocale();
  return <Badge tone={STATUS_TONES[status]}>{t(`status.${status}`)}</Badge>;
}

export function PlateChip({ plate }) {
  return <span className={classes.plate}>{plate}</span>;
}

export function IconTile({ icon: Icon, tone = 'neutral' }) {
  return (
    <span className={classes.iconTile} style={getToneStyle(tone)}>
      <Icon size={18} aria-hidden />
    </span>
  );
}
