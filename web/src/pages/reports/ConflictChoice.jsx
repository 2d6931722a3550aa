import { Button, Group, Radio, Text } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import { listDifferingFields } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowLeft, GitCompareArrows } from 'lucide-react';
import { Badge } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { Notice } from '../../components/Notice';
import { ComparedFields } from './ComparedFields';
import classes from './reports.module.css';

function CopyCard({ title, subtitle, isSelected, onSelect, children }) {
  return (
    <section aria-label={title} className={classes.copy}>
      <label className={classes.copyHeader}>
        {/* The button that had the focus has just changed its meaning. */}
        <Radio name="keptCopy" checked={isSelected} autoFocus={isSelected} onChange={onSelect} />
        <StackedCell primary={title} secondary={subtitle} />
      </label>
      <div className={classes.copyFields}>{children}</div>
    </section>
  );
}

/** Both copies of a report, with the fields that differ. */
export function ConflictChoice({ conflict: { ownReport, serverReport, keepsOwnCopy }, onChange, onBack }) {
  const { t, formatDateTime } = useLocale();
  const fields = listDifferingFields(ownReport, serverReport);

  return (
    <>
      <Notice icon={GitCompareArrows} title={ownReport.title} message={t('reportConflict.explanation')} />
      <Group gap="sm">
        <Badge tone="warning">{t('reportConflict.differenceCount', { count: fields.length })}</Badge>
        <Text c="var(--color-text-secondary)">{t('reportConflict.othersMatch')}</Text>
      </Group>
      <div role="radiogroup" aria-label={t('reportConflict.title')} className={classes.copies}>
        <CopyCard
          title={t('conflictChoice.ownCopy')}
          subtitle={t('conflictChoice.notSaved')}
          isSelected={keepsOwnCopy}
          onSelect={() => onChange(true)}
        >
          <ComparedFields report={ownReport} otherReport={serverReport} fields={fields} />
        </CopyCard>
        <CopyCard
          title={t('reportConflict.serverCopy')}
          subtitle={joinDetails(serverReport.editorName, formatDateTime(serverReport.updatedAt))}
          isSelected={!keepsOwnCopy}
          onSelect={() => onChange(false)}
        >
          <ComparedFields report={serverReport} otherReport={ownReport} fields={fields} />
        </CopyCard>
      </div>
      <Group justify="space-between" gap="sm">
        <Text c="var(--color-text-secondary)">
          {t(keepsOwnCopy ? 'conflictChoice.ownConsequence' : 'conflictChoice.serverConsequence')}
        </Text>
        <Button size="xs" variant="default" leftSection={<ArrowLeft size={14} />} onClick={onBack}>
          {t('conflictChoice.back')}
        </Button>
      </Group>
    </>
  );
}
