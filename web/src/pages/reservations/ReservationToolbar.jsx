import { Button } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { useReservations } from '@redlane/common/queries/reservations';
import { X } from 'lucide-react';
import { ClientSelect, PersonSelect } from '../../components/form/RecordSelect';
import { Toolbar } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { useAccount } from '../../hooks/useAccount';
import { DateFilter } from '../../components/DateFilter';
import { ReservationExports } from './ReservationExports';

/** A filter that only a link sets. */
function RemovableFilter({ label, onRemove }) {
  const { t } = useLocale();

  return (
    <Button
      color="var(--color-slate-raised)"
      px="md"
      maw={280}
      rightSection={<X size={14} />}
      aria-label={t('reservationTable.removeFilter', { label })}
      onClick={onRemove}
    >
      {label}
    </Button>
  );
}

/** The filter's record is named by one of its reservations, which needs no other privilege. */
function RecordFilter({ name, getRecordName, listFilters: { filters, setFilters } }) {
  const { t } = useLocale();
  const reservation = useReservations({ [name]: filters[name], limit: 1 }).data?.[0];
  const label = joinDetails(t(`reservation.fields.${name}`), reservation && getRecordName(reservation));
  return <RemovableFilter label={label} onRemove={() => setFilters({ [name]: null })} />;
}

function LinkedFilters({ listFilters }) {
  const { t } = useLocale();
  const { filters, setFilters } = listFilters;

  return (
    <>
      {filters.vehicleId && (
        <RecordFilter
          name="vehicleId"
          getRecordName={({ vehicle }) => vehicle?.plate}
          listFilters={listFilters}
        />
      )}
      {filters.requesterId && (
        <RecordFilter
          name="requesterId"
          getRecordName={({ requester }) => requester.displayName}
          listFilters={listFilters}
        />
      )}
      {filters.seriesId && (
        <RemovableFilter label={t('series.filter')} onRemove={() => setFilters({ seriesId: null })} />
      )}
      {filters.needsAttention && (
        <RemovableFilter
          label={t('reservationTable.needsAttention')}
          onRemove={() => setFilters({ needsAttention: null })}
        />
      )}
    </>
  );
}

/** `listFilters` comes from useReservationFilters. */
export function ReservationToolbar({ listFilters }) {
  const { t } = useLocale();
  const account = useAccount();
  const { filters, setFilters } = listFilters;
  const canChooseDriver =
    !account.user.clientId && account.hasPrivilege('reservations.assign', 'reservations.viewAll');

  return (
    <Toolbar actions={<ReservationExports query={listFilters.query} />}>
      <SearchInput
        placeholder={t('reservationTable.searchPlaceholder')}
        value={filters.q}
        onChange={(q) => setFilters({ q })}
      />
      <DateFilter
        value={filters.date}
        onChange={(date) => setFilters({ date, month: null })}
        month={filters.month}
        onMonthChange={(month) => setFilters({ month, date: null })}
      />
      {canChooseClient(account) && (
        <ClientSelect
          w={152}
          aria-label={t('reservation.fields.clientId')}
          emptyLabel={t('reservationTable.allClients')}
          value={filters.clientId}
          onChange={(clientId) => setFilters({ clientId })}
        />
      )}
      {canChooseDriver && (
        <PersonSelect
          w={184}
          filters={{ isDriver: true }}
          aria-label={t('reservation.fields.driverId')}
          emptyLabel={t('reservationTable.allDrivers')}
          value={filters.driverId}
          onChange={(driverId) => setFilters({ driverId })}
        />
      )}
      <LinkedFilters listFilters={listFilters} />
    </Toolbar>
  );
}
