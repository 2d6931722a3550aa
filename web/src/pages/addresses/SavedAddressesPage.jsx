import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSavedAddresses } from '@redlane/common/queries/addresses';
import { MapPin, Plus } from 'lucide-react';
import { useState } from 'react';
import { DataTable } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { Page, Toolbar } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { SavedAddressFormModal } from './SavedAddressFormModal';
import { useSavedAddressColumns } from './useSavedAddressColumns';

export function SavedAddressesPage() {
  const { t } = useLocale();
  const { filters, setFilters, isFiltered, clearFilters } = useUrlFilters({ q: '' });
  const savedAddressesQuery = useSavedAddresses(filters);
  const [formProps, setFormProps] = useState(null);
  const columns = useSavedAddressColumns((savedAddress) => setFormProps({ savedAddress }));

  const addButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setFormProps({})}>
      {t('savedAddresses.add')}
    </Button>
  );
  const emptyList = (
    <EmptyState
      icon={MapPin}
      title={t('savedAddresses.emptyTitle')}
      message={t('savedAddresses.emptyMessage')}
    >
      {addButton}
    </EmptyState>
  );

  return (
    <Page>
      <Toolbar actions={addButton}>
        <SearchInput
          placeholder={t('savedAddresses.searchPlaceholder')}
          value={filters.q}
          onChange={(q) => setFilters({ q })}
        />
      </Toolbar>
      <DataTable
        label={t('sections.savedAddresses')}
        query={savedAddressesQuery}
        filters={filters}
        columns={columns}
        emptyState={isFiltered ? <NoMatchState onClearFilters={clearFilters} /> : emptyList}
      />
      {formProps && <SavedAddressFormModal {...formProps} onClose={() => setFormProps(null)} />}
    </Page>
  );
}
