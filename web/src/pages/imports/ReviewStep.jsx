import { Checkbox, Group, Radio } from '@mantine/core';
import { DATE_ORDER_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays, Check } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Notice } from '../../components/Notice';
import { CountTiles } from './CountTiles';
import { ErrorList } from './ErrorList';
import { translateCount } from './importTexts';
import { PreviewTable } from './PreviewTable';

function DateOrderChoice({ flow: { result, settings, reviewRows } }) {
  const { t } = useLocale();
  const ambiguousDate = result.errors.find(({ code }) => code === 'ambiguous_date');
  if (!ambiguousDate && !settings.dateOrder) return null;

  const title = ambiguousDate
    ? t('import.dateOrder.question', { value: ambiguousDate.value, row: ambiguousDate.row })
    : t('import.dateOrder.title');
  const choices = (
    <Radio.Group
      aria-label={t('import.dateOrder.title')}
      value={settings.dateOrder ?? null}
      onChange={(order) => reviewRows(order)}
    >
      <Group mt="xs" gap="lg">
        {DATE_ORDER_VALUES.map((order) => (
          <Radio key={order} size="xs" color="green" value={order} label={t(`import.dateOrder.${order}`)} />
        ))}
      </Group>
    </Radio.Group>
  );
  return (
    <Notice
      role="status"
      tone={ambiguousDate ? 'warning' : 'neutral'}
      icon={CalendarDays}
      title={title}
      message={choices}
    />
  );
}

/** It opens on the errors, so that nobody imports without having seen them. */
function RowViews({ resource, result }) {
  const { t, formatNumber } = useLocale();
  const views = ['rejected', 'created', 'updated'].filter((name) => result[`${name}Count`] > 0);
  const [view, setView] = useState(views[0]);
  if (!view) {
    return (
      <EmptyState icon={Check} title={t('import.upToDateTitle')} message={t('import.upToDateMessage')} />
    );
  }

  const options = views.map((name) => ({
    value: name,
    label: t(`import.counts.planned.${name}`),
    count: formatNumber(result[`${name}Count`]),
  }));
  const chips = (
    <FilterChips label={t('import.viewFilter')} options={options} value={view} onChange={setView} />
  );
  if (view === 'rejected') {
    return (
      <ErrorList resource={resource} result={result}>
        {chips}
      </ErrorList>
    );
  }

  return (
    <>
      {chips}
      <PreviewTable
        resource={resource}
        label={t(`import.counts.planned.${view}`)}
        rows={result.preview.filter(({ previousValues }) => Boolean(previousValues) === (view === 'updated'))}
        totalCount={result[`${view}Count`]}
      />
    </>
  );
}

export function ReviewStep({ flow }) {
  const locale = useLocale();
  const { resource, result, settings, changeSettings } = flow;

  return (
    <>
      <CountTiles result={result} tense="planned" />
      <DateOrderChoice flow={flow} />
      <RowViews key={settings.dateOrder} resource={resource} result={result} />
      {result.uninvitedCount > 0 && (
        <Checkbox
          color="green"
          label={translateCount(locale, 'import.sendInvites', result.uninvitedCount)}
          description={locale.t('import.sendInvitesHint')}
          checked={Boolean(settings.sendInvites)}
          onChange={({ target }) => changeSettings({ sendInvites: target.checked })}
        />
      )}
    </>
  );
}
