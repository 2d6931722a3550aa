import { Text } from '@mantine/core';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useCancelForm } from '@redlane/common/forms/useCancelForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { MultilineField } from '../../../components/form/fields';
import { FormModal } from '../../../components/form/FormModal';
import { useToast } from '../../../hooks/useToast';
import { SeriesScopeField } from '../series/SeriesScopeField';

export function CancelModal({ reservation, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const number = formatReservationNumber(reservation);
  const { schemaForm, cancelTrips, hasScopeChoice, confirmLabel, keepLabel } = useCancelForm(reservation);
  const submission = useFormSubmit(schemaForm, async (values) => {
    showSuccess(await cancelTrips(values));
    onClose();
  });

  return (
    <FormModal
      size="md"
      title={t('reservationDetail.cancelTitle', { number })}
      submission={submission}
      submitLabel={confirmLabel}
      cancelLabel={keepLabel}
      onClose={onClose}
    >
      <Text size="md">{t('reservationDetail.cancelMessage')}</Text>
      {hasScopeChoice && <SeriesScopeField action="cancel" />}
      <MultilineField
        name="reason"
        label={t('reservationDetail.cancelReason')}
        placeholder={t('reservationDetail.cancelReasonPlaceholder')}
        data-autofocus
      />
    </FormModal>
  );
}
