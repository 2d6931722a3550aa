import { Group, Text, UnstyledButton } from '@mantine/core';
import { VEHICLE_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import classes from './MapFrame.module.css';
import { StatusDot } from './StatusDot';

/** The markers' colours with their counts. A status shows only its vehicles, and a second click shows all again. */
export function StatusLegend({ counts, statuses = VEHICLE_STATUS_VALUES, value, onChange }) {
  const { t, formatNumber } = useLocale();

  return (
    <Group role="group" aria-label={t('vehicle.status')} gap={2}>
      {statuses.map((status) => (
        <UnstyledButton
          key={status}
          aria-pressed={status === value}
          className={classes.legendItem}
          onClick={() => onChange(status === value ? null : status)}
        >
          <StatusDot status={status} />
          {t(`status.${status}`)} <strong>{formatNumber(counts[status])}</strong>
        </UnstyledButton>
      ))}
    </Group>
  );
}

/** "Updated 8 s ago". It ticks on its own, so that the map does not render every second. */
export function UpdateAge({ query }) {
  const { t, formatAge } = useLocale();
  const now = useNow(1000);
  if (!query.data) return null;
  return <Text c="dimmed">{t('liveMap.updated', { age: formatAge(query.dataUpdatedAt, now) })}</Text>;
}
