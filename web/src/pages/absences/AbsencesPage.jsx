import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAbsences } from '@redlane/common/queries/absences';
import { CalendarOff, Plus } from 'lucide-react';
import { useState } from 'react';
import { DataTable } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { PersonSelect } from '../../components/form/RecordSelect';
import { Page, Toolbar } from '../../components/Page';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useAffectedTrips } from '../fleet/useAffectedTrips';
import { AbsenceFormModal } from './AbsenceFormModal';
import { useAbsenceColumns } from './useAbsenceColumns';

export function AbsencesPage() {
  const { t, getDate } = useLocale();
  const { filters, setFilters, clearFilters } = useUrlFilters({ driverId: null, period: 'upcoming' });
  const { driverId, period } = filters;
  const absencesQuery = useAbsences({ driverId, fromDate: period === 'all' ? null : getDate() });
  const { openAffectedTrips, affectedTripsDialog } = useAffectedTrips();
  const columns = useAbsenceColumns({ openAffectedTrips });
  const [isAdding, setIsAdding] = useState(false);

  const periodOptions = [
    { value: 'upcoming', label: t('absences.upcoming') },
    { value: 'all', label: t('filters.all') },
  ];
  const addButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setIsAdding(true)}>
      {t('absences.add')}
    </Button>
  );
  const noAbsences = (
    <EmptyState icon={CalendarOff} title={t('absences.emptyTitle')} message={t('absences.emptyMessage')}>
      {addButton}
    </EmptyState>
  );

  return (
    <Page>
      <Toolbar actions={addButton}>
        <PersonSelect
          aria-label={t('absence.driverId')}
          emptyLabel={t('absenceTable.allDrivers')}
          filters={{ isDriver: true }}
          value={driverId}
          onChange={(value) => setFilters({ driverId: value })}
        />
      </Toolbar>
      <DataTable
        label={t('sections.absences')}
        query={absencesQuery}
        filters={filters}
        columns={columns}
        chips={
          <FilterChips
            label={t('absenceTable.period')}
            options={periodOptions}
            value={period}
            onChange={(value) => setFilters({ period: value })}
          />
        }
        emptyState={driverId ? <NoMatchState onClearFilters={clearFilters} /> : noAbsences}
      />
      {isAdding && (
        <AbsenceFormModal openAffectedTrips={openAffectedTrips} onClose={() => setIsAdding(false)} />
      )}
      {affectedTripsDialog}
    </Page>
  );
}
