import { Button } from '@mantine/core';
import { RESERVATION_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservationCounts, useReservations } from '@redlane/common/queries/reservations';
import { CalendarDays, Plus } from 'lucide-react';
import { useState } from 'react';
import { DataTable } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Page } from '../../components/Page';
import { useAccount } from '../../hooks/useAccount';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { ReservationFormModal } from './form/ReservationFormModal';
import { ReservationPanel } from './panel/ReservationPanel';
import { ReservationToolbar } from './ReservationToolbar';
import { useReservationColumns } from './useReservationColumns';
import { useReservationFilters } from './useReservationFilters';

function StatusChips({ listFilters: { status, query, setFilters } }) {
  const { t } = useLocale();
  const counts = useReservationCounts(query).data;
  const options = [
    { value: 'all', label: t('filters.all'), count: counts?.total },
    { value: 'open', label: t('reservationList.open'), count: counts?.open },
    ...RESERVATION_STATUS_VALUES.map((value) => ({
      value,
      label: t(`status.${value}`),
      count: counts?.[value],
    })),
  ];

  return (
    <FilterChips
      label={t('reservation.fields.status')}
      options={options}
      value={status}
      onChange={(newStatus) => setFilters({ status: newStatus })}
    />
  );
}

function NoReservationState({ onCreate }) {
  const { t } = useLocale();
  const canCreate = useAccount().hasPrivilege('reservations.create');
  const hasHistory = useReservations({ order: 'desc', limit: 1 }).data?.length > 0;
  const firstMessageKey = canCreate ? 'reservationList.emptyMessage' : 'reservationList.emptyReadOnlyMessage';

  return (
    <EmptyState
      icon={CalendarDays}
      title={t(hasHistory ? 'reservationList.noneOpenTitle' : 'reservationList.emptyTitle')}
      message={t(hasHistory ? 'reservationList.noneOpenMessage' : firstMessageKey)}
    >
      {canCreate && (
        <Button variant="default" leftSection={<Plus size={16} />} onClick={onCreate}>
          {t('reservationActions.create')}
        </Button>
      )}
    </EmptyState>
  );
}

export function ReservationsPage() {
  const { t } = useLocale();
  const listFilters = useReservationFilters();
  const { query, isFiltered, clearFilters } = listFilters;
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/reservations');
  const reservationsQuery = useReservations(query);
  const columns = useReservationColumns(query);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Page
      detail={recordId && <ReservationPanel key={recordId} reservationId={recordId} onClose={closeRecord} />}
    >
      <ReservationToolbar listFilters={listFilters} />
      <DataTable
        label={t('sections.reservations')}
        query={reservationsQuery}
        filters={query}
        columns={columns}
        getRecordUrl={getRecordUrl}
        selectedId={recordId}
        chips={<StatusChips listFilters={listFilters} />}
        emptyState={
          isFiltered ? (
            <NoMatchState onClearFilters={clearFilters} />
          ) : (
            <NoReservationState onCreate={() => setIsCreating(true)} />
          )
        }
      />
      {isCreating && <ReservationFormModal onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
