import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClients } from '@redlane/common/queries/clients';
import { usePeople } from '@redlane/common/queries/users';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';
import { useInputProps } from './fields';
import { SearchCombobox } from './SearchCombobox';

/** Reads the list page by page until it holds `recordId`: a URL stores only the id, and /people has no detail. */
function useRecordLookup(useRecords, filters, recordId) {
  const query = useRecords({ ...filters, limit: LIMITS.maxPageSize }, { enabled: Boolean(recordId) });
  const record = query.data?.find(({ id }) => id === recordId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = Boolean(recordId) && !record && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return record;
}

/**
 * Chooses one record of a paged list, with a search on the server. Other props go to the input.
 *
 * @param {(filters, options) => object} props.useRecords A usePagedQuery hook that takes `q`.
 * @param {(record) => { label: string, description?: string }} props.describeRecord
 * @param {object} [props.filters] Narrow the list, such as `{ active: true }`.
 * @param {string} [props.emptyLabel] Offers null under this name, such as "All clients".
 * @param {string} [props.valueLabel] The name of `value`, when the caller knows it. Otherwise it is looked up.
 * @param {(recordId: string | null, record?: object) => void} props.onChange
 */
export function RecordSelect({
  useRecords,
  describeRecord,
  filters,
  emptyLabel,
  value,
  valueLabel,
  onChange,
  ...props
}) {
  const { t } = useLocale();
  const search = useSearchText();
  const q = search.q.slice(0, LIMITS.maxNameLength);
  const query = useRecords({ ...filters, q }, { placeholderData: keepPreviousData });
  const [chosenRecord, setChosenRecord] = useState(null);
  const knownRecord = [chosenRecord, ...(query.data ?? [])].find((record) => record?.id === value);
  const needsLookup = query.isFetched && !knownRecord && !valueLabel;
  const foundRecord = useRecordLookup(useRecords, filters, needsLookup ? value : null);
  const record = knownRecord ?? foundRecord;
  const selectedLabel = record ? describeRecord(record).label : valueLabel;

  const options = [
    ...(emptyLabel && !q ? [{ key: 'none', label: emptyLabel, isSelected: !value }] : []),
    ...(query.data ?? []).map((item) => ({
      key: item.id,
      record: item,
      isSelected: item.id === value,
      ...describeRecord(item),
    })),
  ];

  function selectRecord(newRecord) {
    setChosenRecord(newRecord);
    onChange(newRecord?.id ?? null, newRecord);
  }

  return (
    <SearchCombobox
      placeholder={t('actions.search')}
      {...props}
      displayText={(value ? selectedLabel : emptyLabel) ?? ''}
      search={search}
      query={query}
      options={options}
      message={
        options.length === 0
          ? t('states.noMatchTitle')
          : query.hasNextPage && t('assignmentSheet.searchForMore')
      }
      onSelect={(option) => selectRecord(option.record)}
      onClear={emptyLabel ? () => selectRecord(undefined) : undefined}
    />
  );
}

export function ClientSelect(props) {
  return <RecordSelect useRecords={useClients} describeRecord={({ name }) => ({ label: name })} {...props} />;
}

/** Needs one of the privileges of GET /people. `filters` may hold `isDriver` and `active`. */
export function PersonSelect(props) {
  const describePerson = ({ displayName, clientName }) => ({ label: displayName, description: clientName });
  return <RecordSelect useRecords={usePeople} describeRecord={describePerson} {...props} />;
}

/** A ClientSelect or a PersonSelect (`component`) in a Form. The value is the record's id or null. */
export function RecordField({ component: Select, name, onRecordChange, ...props }) {
  const { onChange, ...inputProps } = useInputProps(name, props);

  function changeRecord(recordId, record) {
    onChange(recordId);
    onRecordChange?.(record);
  }

  return <Select {...inputProps} onChange={changeRecord} />;
}
