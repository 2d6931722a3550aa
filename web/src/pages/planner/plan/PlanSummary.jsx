import { Group, Text, VisuallyHidden } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowRight } from 'lucide-react';
import { Badge } from '../../../components/Badge';
import classes from './PlanPanel.module.css';

const COUNT_NAMES = ['servedCount', 'unassignedCount', 'unreachableCount', 'vehicleCount'];

/** Rounded as it is shown, so that a change too small to show counts as none. */
export function roundKilometers(distanceKm) {
  return Math.round(distanceKm * 10) / 10;
}

export function ChangeArrow() {
  const { t } = useLocale();

  return (
    <>
      <ArrowRight size={13} color="var(--color-text-tertiary)" aria-hidden />
      <VisuallyHidden>{t('dayPlan.becomes')}</VisuallyHidden>
    </>
  );
}

function DistanceHeadline({ beforeKm, afterKm }) {
  const { t, language, formatKilometers } = useLocale();
  const changeKm = roundKilometers(afterKm - beforeKm);
  const distance = formatKilometers(Math.abs(changeKm));
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  return (
    <Group gap="sm" mb="sm">
      <Text fz={24} lh="32px" fw={700}>
        {changeKm === 0
          ? t('dayPlan.sameDistance')
          : t(changeKm < 0 ? 'dayPlan.less' : 'dayPlan.more', { distance })}
      </Text>
      {changeKm < 0 && <Badge tone="success">−{percentFormat.format(1 - afterKm / beforeKm)}</Badge>}
    </Group>
  );
}

export function PlanSummary({ dayPlan: { currentMetrics, proposedMetrics } }) {
  const { t, formatKilometers, formatNumber } = useLocale();
  const maxKm = Math.max(currentMetrics.emptyKm, proposedMetrics.emptyKm, 1);

  function renderBar(label, { emptyKm }, color) {
    return (
      <>
        <span>{label}</span>
        <span className={classes.bar} style={{ width: `${(100 * emptyKm) / maxKm}%`, background: color }} />
        <strong>{formatKilometers(emptyKm)}</strong>
      </>
    );
  }

  return (
    <>
      <div className={classes.section}>
        <Text c="var(--color-text-secondary)">{t('dayPlan.emptyDistance')}</Text>
        <DistanceHeadline beforeKm={currentMetrics.emptyKm} afterKm={proposedMetrics.emptyKm} />
        <div className={classes.bars}>
          {renderBar(t('dayPlan.before'), currentMetrics, 'var(--marker-retired)')}
          {renderBar(t('dayPlan.after'), proposedMetrics, 'var(--marker-available)')}
        </div>
      </div>
      <dl className={`${classes.section} ${classes.counts}`}>
        {COUNT_NAMES.map((name) => (
          <div key={name}>
            <dt>{t(`dayPlan.metrics.${name}`)}</dt>
            <dd>
              {formatNumber(currentMetrics[name])}
              <ChangeArrow />
              <strong>{formatNumber(proposedMetrics[name])}</strong>
            </dd>
          </div>
        ))}
      </dl>
    </>
  );
}
