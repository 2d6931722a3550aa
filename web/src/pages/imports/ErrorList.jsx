import { Group, Pagination, Select, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMemo, useState } from 'react';
import classes from './imports.module.css';
import { ImportTable } from './ImportTable';
import { describeRowError, getFieldLabel } from './importTexts';

const PAGE_SIZE = 50;
const ALL_GROUPS = 'all';

/** The errors by their column and cause, the most frequent first. */
function groupErrors(errors) {
  const groups = [...Map.groupBy(errors, ({ field, code }) => `${field}:${code}`)];
  return new Map([
    [ALL_GROUPS, errors],
    ...groups.sort(([, first], [, second]) => second.length - first.length),
  ]);
}

function GroupSelect({ resource, groups, value, onChange }) {
  const { t, formatNumber } = useLocale();

  function describeGroup(key, { field, code }) {
    if (key === ALL_GROUPS) return t('import.allProblems');
    const title = t(`import.rowErrors.${code}.title`);
    return field ? `${getFieldLabel(t, resource, field)} · ${title}` : title;
  }

  const options = [...groups].map(([key, errors]) => ({
    value: key,
    label: `${describeGroup(key, errors[0])} (${formatNumber(errors.length)})`,
  }));
  return (
    <Select
      w={320}
      aria-label={t('import.problemFilter')}
      allowDeselect={false}
      data={options}
      value={value}
      onChange={onChange}
    />
  );
}

function ErrorRow({ resource, error }) {
  const locale = useLocale();
  // The server names a column that the file lacks by its field.
  const column =
    error.field && error.column === error.field
      ? getFieldLabel(locale.t, resource, error.field)
      : error.column;

  return (
    <tr>
      <th scope="row">{error.row}</th>
      <td>{column ?? '–'}</td>
      <td>{error.value ? <span className={classes.invalidValue}>{error.value}</span> : '–'}</td>
      <td>{describeRowError(locale, error)}</td>
    </tr>
  );
}

/** `children` stand before the filter. Give it a new `key` for another result. */
export function ErrorList({ resource, result: { errors, errorCount }, children }) {
  const { t, formatNumber } = useLocale();
  const groups = useMemo(() => groupErrors(errors), [errors]);
  const [{ groupKey, page }, setView] = useState({ groupKey: ALL_GROUPS, page: 1 });
  const groupErrorList = groups.get(groupKey);
  const columns = [
    { header: t('import.headers.row'), width: 72 },
    { header: t('import.headers.column'), width: '18%' },
    { header: t('import.headers.value'), width: '24%' },
    { header: t('import.headers.problem') },
  ];

  return (
    <>
      <Group justify="space-between" gap="sm">
        {children}
        <GroupSelect
          resource={resource}
          groups={groups}
          value={groupKey}
          onChange={(key) => setView({ groupKey: key, page: 1 })}
        />
      </Group>
      <ImportTable key={`${groupKey} ${page}`} label={t('import.problems')} columns={columns}>
        {groupErrorList.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((error) => (
          <ErrorRow key={`${error.row} ${error.field} ${error.code}`} resource={resource} error={error} />
        ))}
      </ImportTable>
      <Group justify="space-between" gap="sm">
        <Text c="var(--color-text-secondary)" flex={1}>
          {errorCount > errors.length
            ? t('import.problemsCut', { shown: formatNumber(errors.length), total: formatNumber(errorCount) })
            : t('import.fixHint')}
        </Text>
        <Pagination
          size="sm"
          color="var(--color-slate)"
          hideWithOnePage
          total={Math.ceil(groupErrorList.length / PAGE_SIZE)}
          value={page}
          getControlProps={(control) => ({ 'aria-label': t(`table.${control}`) })}
          onChange={(newPage) => setView({ groupKey, page: newPage })}
        />
      </Group>
    </>
  );
}
