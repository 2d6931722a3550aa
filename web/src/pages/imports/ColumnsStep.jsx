import { Group, Select, Text } from '@mantine/core';
import { describeFieldError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FileSpreadsheet } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { DefaultInput } from './DefaultInput';
import classes from './imports.module.css';
import { ImportTable } from './ImportTable';
import { getFieldLabel, translateCount } from './importTexts';

const NO_COLUMN = 'none';

function FileSummary({ flow: { file, inspection, progress, selectSheet } }) {
  const locale = useLocale();
  const { t } = locale;
  const rowCountText = translateCount(locale, 'import.rowCount', inspection.rowCount);

  return (
    <Group gap="md" wrap="nowrap">
      <IconTile icon={FileSpreadsheet} tone="success" />
      <StackedCell
        primary={file.name}
        secondary={`${rowCountText} · ${t('import.headerRow', { row: inspection.headerRow })}`}
      />
      {inspection.sheets.length > 1 && (
        <Select
          ml="auto"
          aria-label={t('import.sheet')}
          allowDeselect={false}
          disabled={Boolean(progress)}
          data={inspection.sheets.map((name) => ({ value: name, label: t('import.sheetName', { name }) }))}
          value={inspection.sheet}
          onChange={(sheet) => selectSheet(sheet)}
        />
      )}
    </Group>
  );
}

function ColumnSelect({ columns, value, onChange, ...props }) {
  const { t } = useLocale();
  const options = columns.map(({ letter, header }) => ({
    value: letter,
    label: header ? `${letter} · ${header}` : letter,
  }));

  return (
    <Select
      {...props}
      allowDeselect={false}
      placeholder={t('import.noColumn')}
      data={[{ value: NO_COLUMN, label: t('import.noColumn') }, ...options]}
      value={value || null}
      onChange={(letter) => onChange(letter === NO_COLUMN ? '' : letter)}
    />
  );
}

function SampleValues({ flow: { resource, inspection }, field, column, hasDefault }) {
  const { t } = useLocale();
  if (column) {
    return (
      <Text c="var(--color-text-secondary)" lineClamp={2}>
        {column.samples.join(' · ') || t('import.emptyColumn')}
      </Text>
    );
  }
  if (!field.isRequired || hasDefault) return null;

  const isKey = field === inspection.fields[0];
  return (
    <Text c="var(--tone-warning-text)">
      {t(isKey ? 'import.keyNeeded' : `import.${resource}.valueNeeded`)}
    </Text>
  );
}

function FieldRow({ flow, field }) {
  const { t } = useLocale();
  const { resource, inspection, settings, error, changeSettings } = flow;
  const { name } = field;
  const label = getFieldLabel(t, resource, name);
  const column = inspection.columns.find(({ letter }) => letter === settings.columns[name]);
  const defaultText = settings.defaults[name] ?? '';
  const defaultErrorCode = error?.fieldErrors?.[`default.${name}`];
  const offersDefault = field.acceptsDefault && (!column || column.emptyCount > 0 || defaultText !== '');

  return (
    <tr>
      <th scope="row">
        {label} {!field.isRequired && <span className={classes.optional}>{t('form.optional')}</span>}
      </th>
      <td>
        <ColumnSelect
          aria-label={t('import.columnFor', { label })}
          columns={inspection.columns}
          value={settings.columns[name]}
          onChange={(letter) => changeSettings({ columns: { ...settings.columns, [name]: letter } })}
        />
      </td>
      <td>
        <SampleValues flow={flow} field={field} column={column} hasDefault={defaultText !== ''} />
      </td>
      <td>
        {offersDefault && (
          <DefaultInput
            aria-label={t('import.defaultFor', { label })}
            field={name}
            error={defaultErrorCode && describeFieldError(t, defaultErrorCode)}
            value={defaultText}
            onChange={(text) => changeSettings({ defaults: { ...settings.defaults, [name]: text } })}
          />
        )}
      </td>
    </tr>
  );
}

export function ColumnsStep({ flow }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { resource, inspection } = flow;
  const fields = inspection.fields.filter(
    ({ name, column }) => name !== 'client' || column || organization.mode === 'b2b',
  );
  const columns = [
    { header: t('import.headers.field'), width: '21%' },
    { header: t('import.headers.fileColumn'), width: '26%' },
    { header: t('import.headers.samples') },
    { header: t(`import.${resource}.defaultHeader`), width: '24%' },
  ];

  return (
    <>
      <FileSummary flow={flow} />
      {inspection.rowCount === 0 && <Notice message={t('import.noRows')} />}
      <ImportTable label={t('import.headers.fileColumn')} columns={columns}>
        {fields.map((field) => (
          <FieldRow key={field.name} flow={flow} field={field} />
        ))}
      </ImportTable>
    </>
  );
}
