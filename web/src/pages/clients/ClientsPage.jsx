import { Button, Group, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClients } from '@redlane/common/queries/clients';
import { Building2, Plus } from 'lucide-react';
import { useState } from 'react';
import { IconTile } from '../../components/Badge';
import { DataTable } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Page, Toolbar } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ClientFormModal } from './ClientFormModal';
import { ClientPanel, ClientStatusBadge } from './ClientPanel';

function buildColumns(t) {
  return [
    {
      header: t('clientForm.name'),
      renderCell: ({ name, active }) => (
        <Group gap="md" wrap="nowrap">
          <IconTile icon={Building2} tone={active ? 'info' : 'neutral'} />
          <Text fw={600} truncate>
            {name}
          </Text>
        </Group>
      ),
    },
    {
      header: t('clientForm.contactLabel'),
      renderCell: ({ contactLabel }) => <Text truncate>{contactLabel}</Text>,
    },
    {
      header: t('sections.users'),
      width: 130,
      renderCell: ({ userCount }) => t('clients.userCount', { count: userCount }),
    },
    { header: t('user.status'), width: 120, renderCell: (client) => <ClientStatusBadge client={client} /> },
  ];
}

function ActiveChips({ value, onChange }) {
  const { t } = useLocale();
  const options = [
    { value: null, label: t('filters.all') },
    { value: 'true', label: t('status.active') },
    { value: 'false', label: t('status.deactivated') },
  ];

  return <FilterChips label={t('user.status')} options={options} value={value} onChange={onChange} />;
}

export function ClientsPage() {
  const { t } = useLocale();
  const { filters, setFilters, isFiltered, clearFilters } = useUrlFilters({ q: '', active: null });
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/clients');
  const clientsQuery = useClients(filters);
  const [isAdding, setIsAdding] = useState(false);

  const addButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setIsAdding(true)}>
      {t('clients.add')}
    </Button>
  );
  const noClientsState = (
    <EmptyState icon={Building2} title={t('clients.emptyTitle')} message={t('clients.emptyMessage')}>
      {addButton}
    </EmptyState>
  );

  return (
    <Page detail={recordId && <ClientPanel key={recordId} clientId={recordId} onClose={closeRecord} />}>
      <Toolbar actions={addButton}>
        <SearchInput
          placeholder={t('clients.searchPlaceholder')}
          value={filters.q}
          onChange={(q) => setFilters({ q })}
        />
      </Toolbar>
      <DataTable
        label={t('sections.clients')}
        query={clientsQuery}
        filters={filters}
        columns={buildColumns(t)}
        getRecordUrl={getRecordUrl}
        selectedId={recordId}
        chips={<ActiveChips value={filters.active} onChange={(active) => setFilters({ active })} />}
        emptyState={isFiltered ? <NoMatchState onClearFilters={clearFilters} /> : noClientsState}
      />
      {isAdding && <ClientFormModal onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
