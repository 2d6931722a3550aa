import { Text, VisuallyHidden } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PlateChip } from '../../components/Badge';
import classes from './imports.module.css';
import { ImportTable } from './ImportTable';
import { formatFieldValue, getFieldLabel } from './importTexts';

function PreviewCell({ field, row: { values, previousValues } }) {
  const locale = useLocale();
  const text = formatFieldValue(locale, field, values[field]);
  if (field === 'plate') return <PlateChip plate={text} />;
  if (!previousValues || previousValues[field] === values[field]) return text;

  return (
    <>
      <s className={classes.previousValue}>{formatFieldValue(locale, field, previousValues[field])}</s>
      <VisuallyHidden>{locale.t('consoleActivity.changedTo')}</VisuallyHidden>
      <strong>{text}</strong>
    </>
  );
}

/** The first `rows` of `totalCount` new or updated records, as they will be stored. */
export function PreviewTable({ resource, label, rows, totalCount }) {
  const { t, formatNumber } = useLocale();
  const fields = Object.keys(rows[0].values).filter((field) =>
    rows.some(({ values }) => values[field] !== null),
  );
  const columns = [
    { header: t('import.headers.row'), width: 72 },
    ...fields.map((field) => ({ header: getFieldLabel(t, resource, field) })),
  ];

  return (
    <>
      <ImportTable label={label} columns={columns}>
        {rows.map((row) => (
          <tr key={row.row} className={classes.previewRow}>
            <th scope="row">{row.row}</th>
            {fields.map((field) => (
              <td key={field}>
                <PreviewCell field={field} row={row} />
              </td>
            ))}
          </tr>
        ))}
      </ImportTable>
      {totalCount > rows.length && (
        <Text c="var(--color-text-secondary)">
          {t('import.previewCut', { shown: rows.length, total: formatNumber(totalCount) })}
        </Text>
      )}
    </>
  );
}
