import { Text } from '@mantine/core';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCancelReservation } from '@redlane/common/queries/reservations';
import { createCancelFormSchema } from '@redlane/common/schemas/reservations';
import { MultilineField } from '../../../components/form/fields';
import { FormModal } from '../../../components/form/FormModal';
import { useToast } from '../../../hooks/useToast';

export function CancelModal({ reservation, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const number = formatReservationNumber(reservation);
  const cancelMutation = useCancelReservation(reservation.id);
  const submission = useFormSubmit(useSchemaForm(createCancelFormSchema, { reason: '' }), async (values) => {
    await cancelMutation.mutateAsync({ ...values, version: reservation.version });
    showSuccess(t('reservationDetail.cancelled', { number }));
    onClose();
  });

  return (
    <FormModal
      size="md"
      title={t('reservationDetail.cancelTitle', { number })}
      submission={submission}
      submitLabel={t('reservationDetail.confirmCancel')}
      cancelLabel={t('reservationDetail.keepTrip')}
      onClose={onClose}
    >
      <Text size="md">{t('reservationDetail.cancelMessage')}</Text>
      <MultilineField
        name="reason"
        label={t('reservationDetail.cancelReason')}
        placeholder={t('reservationDetail.cancelReasonPlaceholder')}
        data-autofocus
      />
    </FormModal>
  );
}
