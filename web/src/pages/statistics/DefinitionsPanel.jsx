import { Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Panel } from '../../components/Panel';
import classes from './statistics.module.css';

const DEFINED_FIGURES = [
  'reservationCount',
  'tripCount',
  'passengerCount',
  'distanceKm',
  'utilization',
  'onTimeRatio',
  'cancelledCount',
  'unservedCount',
  'openCount',
];

export function DefinitionsPanel() {
  const { t } = useLocale();

  return (
    <Panel title={t('statistics.definitions.title')}>
      <dl className={classes.definitions}>
        {DEFINED_FIGURES.map((name) => (
          <div key={name}>
            <Text component="dt" fw={600}>
              {t(`statistics.figures.${name}`)}
            </Text>
            <Text component="dd" c="var(--color-text-secondary)">
              {t(`statistics.definitions.${name}`)}
            </Text>
          </div>
        ))}
      </dl>
    </Panel>
  );
}
