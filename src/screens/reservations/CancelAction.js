import { formatReservationNumber } from '@redlane/common/format/names';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCancelReservation } from '@redlane/common/queries/reservations';
import { createCancelFormSchema } from '@redlane/common/schemas/reservations';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { CardAction } from '../../components/CardActions';
import { FormScrollView } from '../../components/form/FormScrollView';
import { SubmitError } from '../../components/form/SubmitError';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** A card's action that asks for the reason in a sheet. A typed reason stays when the sheet is closed. */
export function CancelAction({ reservation }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const number = formatReservationNumber(reservation);
  const cancelMutation = useCancelReservation(reservation.id);
  const submission = useFormSubmit(useSchemaForm(createCancelFormSchema, { reason: '' }), async (values) => {
    await cancelMutation.mutateAsync({ ...values, version: reservation.version });
    setIsOpen(false);
    showSuccess(t('reservationDetail.cancelled', { number }));
  });

  const footer = (
    <>
      <SubmitError submission={submission} />
      <Button
        label={t('reservationDetail.confirmCancel')}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
      <Button variant="secondary" label={t('reservationDetail.keepTrip')} onPress={() => setIsOpen(false)} />
    </>
  );

  return (
    <>
      <CardAction
        isEmphasized
        icon={CircleX}
        label={t('reservationActions.cancel')}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('reservationDetail.cancelTitle', { number })}
          subtitle={t('reservationDetail.cancelMessage')}
          footer={footer}
          onClose={() => setIsOpen(false)}
        >
          <FormScrollView form={submission.form}>
            <TextField
              name="reason"
              label={t('reservationDetail.cancelReason')}
              placeholder={t('reservationDetail.cancelReasonPlaceholder')}
              multiline
              autoFocus
            />
          </FormScrollView>
        </Sheet>
      )}
    </>
  );
}
