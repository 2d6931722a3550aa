import { Stack } from '@mantine/core';
import { getReportFieldLabel, markReportField } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMemo } from 'react';
import { DetailList, DetailRow } from '../../components/DetailPanel';
import { PhotoGrid } from './PhotoGrid';
import classes from './reports.module.css';

function MarkedValue({ report, otherReport, field }) {
  const locale = useLocale();
  const segments = useMemo(
    () => markReportField(report, otherReport, field, locale),
    [report, otherReport, field, locale],
  );

  return (
    <div className={classes.userText}>
      {segments.map(({ text, isMarked }, index) => (isMarked ? <mark key={index}>{text}</mark> : text))}
    </div>
  );
}

/** The `fields` of one copy of a report, marked where they differ from `otherReport`. */
export function ComparedFields({ report, otherReport, fields, onOpenPhoto }) {
  const { t } = useLocale();

  return (
    <DetailList>
      {fields.map((field) => (
        <DetailRow key={field} label={getReportFieldLabel(t, field, report)}>
          <Stack gap="sm">
            <MarkedValue report={report} otherReport={otherReport} field={field} />
            {field === 'photoIds' && report.photos.length > 0 && (
              <PhotoGrid photos={report.photos} columnCount={4} onOpen={onOpenPhoto} />
            )}
          </Stack>
        </DetailRow>
      ))}
    </DetailList>
  );
}
