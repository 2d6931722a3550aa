import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { useState } from 'react';
import { PagedTable } from '../../components/DataTable';
import classes from './statistics.module.css';
import { useFigureFormatters } from './useFigureFormatters';

/** Without a figure's `name`, the rows keep the server's order. An unknown value comes last in both directions. */
function sortRows(rows, { name, isDescending }) {
  if (!name) return isDescending ? rows.toReversed() : rows;
  const getRank = (row) => (row[name] === null ? Number.MAX_VALUE : (isDescending ? -1 : 1) * row[name]);
  return rows.toSorted((first, second) => getRank(first) - getRank(second));
}

function FigureCell({ name, value }) {
  const { t } = useLocale();
  const { formatFigure } = useFigureFormatters();

  return (
    formatFigure(name, value) ?? (
      <>
        <span aria-hidden>–</span>
        <VisuallyHidden>{t('statistics.unknown')}</VisuallyHidden>
      </>
    )
  );
}

/** A sortable table of `rows`: the `labelColumn`, then one column for each of `figureNames`. */
export function FigureTable({ label, rows, labelColumn, figureNames, initialSortName = null, getRecordUrl }) {
  const { t } = useLocale();
  const [sort, setSort] = useState({ name: initialSortName, isDescending: initialSortName !== null });

  function buildSortableColumn(name, column) {
    const isSorted = sort.name === name;
    const SortIcon = sort.isDescending ? ArrowDown : ArrowUp;
    const direction = sort.isDescending ? 'descending' : 'ascending';
    const changeSort = () => setSort({ name, isDescending: isSorted ? !sort.isDescending : name !== null });
    return {
      ...column,
      sortDirection: isSorted ? direction : undefined,
      headerControl: (
        <UnstyledButton className={classes.sortButton} onClick={changeSort}>
          {column.header}
          {isSorted && <SortIcon size={12} aria-hidden />}
        </UnstyledButton>
      ),
    };
  }

  const figureColumns = figureNames.map((name) =>
    buildSortableColumn(name, {
      header: t(`statistics.figures.${name}`),
      align: 'right',
      renderCell: (row) => <FigureCell name={name} value={row[name]} />,
    }),
  );

  return (
    <PagedTable
      label={label}
      query={{ data: sortRows(rows, sort) }}
      columns={[buildSortableColumn(null, labelColumn), ...figureColumns]}
      getRecordUrl={getRecordUrl}
      resetKey={JSON.stringify([sort, rows.length])}
    />
  );
}
