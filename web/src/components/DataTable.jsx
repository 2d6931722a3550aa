import { Button, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { LIMITS } from '@redlane/common/api/generated/constants';
import classes from './DataTable.module.css';
import { Panel } from './Panel';
import { QueryState } from './QueryState';

const PAGE_SIZE = LIMITS.defaultPageSize;

function Pager({ query, firstIndex, rowCount, onPageChange }) {
  const { t } = useLocale();
  const isNextPageLoaded = query.data.length > firstIndex + PAGE_SIZE;

  async function showNextPage() {
    const isLoaded = isNextPageLoaded || (await query.fetchNextPage()).isSuccess;
    if (isLoaded) onPageChange(firstIndex + PAGE_SIZE);
  }

  if (query.data.length <= PAGE_SIZE && !query.hasNextPage) {
    return (
      <div className={classes.pager}>
        <Text c="var(--color-text-secondary)" aria-live="polite">
          {t('table.rowCount', { count: rowCount })}
        </Text>
      </div>
    );
  }

  return (
    <div className={classes.pager}>
      <Text c="var(--color-text-secondary)" flex={1} aria-live="polite">
        {t('table.range', { first: firstIndex + 1, last: firstIndex + rowCount })}
      </Text>
      <Button
        size="xs"
        variant="default"
        leftSection={<ChevronLeft size={14} />}
        disabled={firstIndex === 0}
        onClick={() => onPageChange(firstIndex - PAGE_SIZE)}
      >
        {t('table.previous')}
      </Button>
      <Button
        size="xs"
        variant="default"
        rightSection={<ChevronRight size={14} />}
        disabled={!isNextPageLoaded && !query.hasNextPage}
        loading={query.isFetchingNextPage}
        onClick={showNextPage}
      >
        {t('table.next')}
      </Button>
    </div>
  );
}

/** The first cell is a link, which the keyboard reaches. A click anywhere else on the row follows it too. */
function TableRow({ record, columns, url, isSelected }) {
  const navigate = useNavigate();

  function openRecord(event) {
    // React also passes up the clicks of a dialog that a cell has opened.
    const isOnRow = event.currentTarget.contains(event.target) && !event.target.closest('a, button');
    if (url && isOnRow) navigate(url);
  }

  return (
    <tr data-selected={isSelected || undefined} data-linked={url ? true : undefined} onClick={openRecord}>
      {columns.map(({ header, align, renderCell }, index) => (
        <td key={header} style={{ textAlign: align }}>
          {url && index === 0 ? (
            <Link to={url} className={classes.rowLink}>
              {renderCell(record)}
            </Link>
          ) : (
            renderCell(record)
          )}
        </td>
      ))}
    </tr>
  );
}

export function TableHead({ columns }) {
  return (
    <thead>
      <tr>
        {columns.map(({ header, headerControl, sortDirection, width, align }) => (
          <th key={header} scope="col" aria-sort={sortDirection} style={{ width, textAlign: align }}>
            {headerControl ?? header}
          </th>
        ))}
      </tr>
    </thead>
  );
}

/**
 * The table and its pager. `query` needs only `data` when that holds every record.
 * A change of `resetKey` returns to the first page, and leaves the focus where it is.
 */
export function PagedTable({ label, query, columns, getRecordUrl, selectedId, resetKey }) {
  const [page, setPage] = useState({ index: 0, resetKey });
  const scrollerRef = useRef(null);
  if (page.resetKey !== resetKey) setPage({ index: 0, resetKey });
  const firstIndex = page.index < query.data.length ? page.index : 0;
  const records = query.data.slice(firstIndex, firstIndex + PAGE_SIZE);

  useEffect(() => {
    scrollerRef.current.scrollTop = 0;
  }, [firstIndex, resetKey]);

  return (
    <>
      <div ref={scrollerRef} role="region" aria-label={label} tabIndex={0} className={classes.scroller}>
        <table className={classes.table}>
          <TableHead columns={columns} />
          <tbody>
            {records.map((record) => (
              <TableRow
                key={record.id}
                record={record}
                columns={columns}
                url={getRecordUrl?.(record)}
                isSelected={record.id === selectedId}
              />
            ))}
          </tbody>
        </table>
      </div>
      <Pager
        query={query}
        firstIndex={firstIndex}
        rowCount={records.length}
        onPageChange={(index) => setPage({ index, resetKey })}
      />
    </>
  );
}

/**
 * A usePagedQuery as a table in a card, with every state. A change of `filters` returns to the first page.
 *
 * @param {{ header: string, width?: number, renderCell: (record) => React.ReactNode }[]} props.columns
 *   A falsy column is left out.
 */
export function DataTable({ filters, chips, emptyState, columns, ...tableProps }) {
  return (
    <Panel className={classes.panel}>
      {chips && <div className={classes.chips}>{chips}</div>}
      <QueryState query={tableProps.query}>
        {(records) =>
          records.length === 0 ? (
            emptyState
          ) : (
            <PagedTable
              resetKey={JSON.stringify(filters)}
              columns={columns.filter(Boolean)}
              {...tableProps}
            />
          )
        }
      </QueryState>
    </Panel>
  );
}

/** A text that its column cuts off can be read by pointing at it. */
function getTooltip(content) {
  return typeof content === 'string' ? content : undefined;
}

/** A cell's main text with a second line under it. */
export function StackedCell({ primary, secondary }) {
  return (
    <div className={classes.stackedCell}>
      <Text component="div" fw={600} truncate title={getTooltip(primary)}>
        {primary}
      </Text>
      <Text component="div" size="xs" c="var(--color-text-secondary)" truncate title={getTooltip(secondary)}>
        {secondary}
      </Text>
    </div>
  );
}
