import { Button } from '@mantine/core';
import { USER_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfiles } from '@redlane/common/queries/profiles';
import { useUsers } from '@redlane/common/queries/users';
import { Plus, UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { DataTable } from '../../components/DataTable';
import { NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { ClientSelect, RecordSelect } from '../../components/form/RecordSelect';
import { Notice } from '../../components/Notice';
import { Page, Toolbar } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { useAccount } from '../../hooks/useAccount';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useImportDialog } from '../imports/useImportDialog';
import { UserFormModal } from './UserFormModal';
import { UserPanel } from './UserPanel';
import { useUserColumns } from './useUserColumns';

const DEFAULT_FILTERS = { q: '', status: null, profileId: null, clientId: null };
const FILTER_WIDTH_PX = 160;

function UserFilters({ filters, onChange }) {
  const { t } = useLocale();
  const { organization } = useAccount();

  return (
    <>
      <SearchInput
        placeholder={t('users.searchPlaceholder')}
        value={filters.q}
        onChange={(q) => onChange({ q })}
      />
      <RecordSelect
        w={FILTER_WIDTH_PX}
        aria-label={t('user.profile')}
        emptyLabel={t('consoleUsers.allProfiles')}
        useRecords={useProfiles}
        describeRecord={({ name }) => ({ label: name })}
        value={filters.profileId}
        onChange={(profileId) => onChange({ profileId })}
      />
      {organization.mode === 'b2b' && (
        <ClientSelect
          w={FILTER_WIDTH_PX}
          aria-label={t('user.client')}
          emptyLabel={t('consoleUsers.allClients')}
          value={filters.clientId}
          onChange={(clientId) => onChange({ clientId })}
        />
      )}
    </>
  );
}

function StatusChips({ value, onChange }) {
  const { t } = useLocale();
  const options = [
    { value: null, label: t('filters.all') },
    ...USER_STATUS_VALUES.map((status) => ({ value: status, label: t(`status.${status}`) })),
  ];

  return <FilterChips label={t('user.status')} options={options} value={value} onChange={onChange} />;
}

/** It has no empty state: the list always holds the user who reads it. */
export function UsersPage() {
  const { t } = useLocale();
  const navigate = useNavigate();
  const { filters, setFilters, isFiltered, clearFilters } = useUrlFilters(DEFAULT_FILTERS);
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/users');
  const usersQuery = useUsers(filters);
  const columns = useUserColumns({ isPanelOpen: Boolean(recordId) });
  const [isInviting, setIsInviting] = useState(false);
  const { importButton, importDialog, openImportDialog } = useImportDialog('users');
  const isOnlyUser = !isFiltered && usersQuery.data?.length === 1;

  const inviteButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setIsInviting(true)}>
      {t('users.invite')}
    </Button>
  );

  return (
    <Page detail={recordId && <UserPanel key={recordId} userId={recordId} onClose={closeRecord} />}>
      <Toolbar
        actions={
          <>
            {importButton}
            {inviteButton}
          </>
        }
      >
        <UserFilters filters={filters} onChange={setFilters} />
      </Toolbar>
      {isOnlyUser && (
        <Notice
          role="status"
          tone="info"
          icon={UserPlus}
          title={t('users.aloneTitle')}
          message={t('users.aloneMessage')}
          actionLabel={t('import.users.title')}
          onAction={openImportDialog}
        />
      )}
      <DataTable
        label={t('sections.users')}
        query={usersQuery}
        filters={filters}
        columns={columns}
        getRecordUrl={getRecordUrl}
        selectedId={recordId}
        chips={<StatusChips value={filters.status} onChange={(status) => setFilters({ status })} />}
        emptyState={<NoMatchState onClearFilters={clearFilters} />}
      />
      {isInviting && (
        <UserFormModal
          onSaved={(user) => navigate(getRecordUrl(user))}
          onClose={() => setIsInviting(false)}
        />
      )}
      {importDialog}
    </Page>
  );
}
