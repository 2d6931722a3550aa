import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FilterButton, FilterSheet } from '../../components/FilterSheet';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { useAccount } from '../../hooks/useAccount';
import { useCanChooseClient, useClientChoices, usePersonChoices } from '../../hooks/useChoices';
import { NO_FILTERS } from './useReservationFilters';

function ClientFilter(selectProps) {
  const { t } = useLocale();
  const choices = useClientChoices({}, [{ value: null, label: t('reservationList.anyClient') }]);
  return (
    <SelectField name="clientId" label={t('reservation.fields.clientId')} {...choices} {...selectProps} />
  );
}

function DriverFilter(selectProps) {
  const { t } = useLocale();
  const choices = usePersonChoices({ isDriver: true }, [
    { value: null, label: t('reservationList.anyDriver') },
  ]);
  return (
    <SelectField name="driverId" label={t('reservation.fields.driverId')} {...choices} {...selectProps} />
  );
}

function ReservationFilterSheet({ listFilters: { filters, filterLabels, applyFilters }, onClose }) {
  const { t } = useLocale();
  const { user, hasPrivilege } = useAccount();
  const canChooseClient = useCanChooseClient();
  const canChooseDriver = !user.clientId && hasPrivilege('reservations.assign', 'reservations.viewAll');
  const form = useForm({ defaultValues: filters });
  const [labels, setLabels] = useState(filterLabels);
  const storeLabel = (option) => setLabels({ ...labels, [option.value]: option.label });

  function applyAndClose(newFilters) {
    applyFilters(newFilters, labels);
    onClose();
  }

  return (
    <FilterSheet
      form={form}
      applyLabel={t('reservationList.applyFilters')}
      onApply={applyAndClose}
      onClear={() => applyAndClose(NO_FILTERS)}
      onClose={onClose}
    >
      <DateField
        name="date"
        label={t('reservationList.date')}
        placeholder={t('reservationList.anyDate')}
        isOptional
      />
      {canChooseClient && <ClientFilter initialLabel={labels[filters.clientId]} onSelect={storeLabel} />}
      {canChooseDriver && <DriverFilter initialLabel={labels[filters.driverId]} onSelect={storeLabel} />}
    </FilterSheet>
  );
}

/** `listFilters` comes from useReservationFilters. */
export function ReservationFilterButton({ listFilters }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterButton filters={listFilters.filters} onPress={() => setIsOpen(true)} />
      {isOpen && <ReservationFilterSheet listFilters={listFilters} onClose={() => setIsOpen(false)} />}
    </>
  );
}
