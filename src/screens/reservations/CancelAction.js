import { formatReservationNumber } from '@redlane/common/format/names';
import { useCancelForm } from '@redlane/common/forms/useCancelForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { CardAction } from '../../components/CardActions';
import { FormScrollView } from '../../components/form/FormScrollView';
import { SubmitError } from '../../components/form/SubmitError';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { SeriesScopeField } from './SeriesScopeField';

/** A card's action that asks for the reason in a sheet. A typed reason stays when the sheet is closed. */
export function CancelAction({ reservation }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isOpen, setIsOpen] = useState(false);
  const number = formatReservationNumber(reservation);
  const { schemaForm, cancelTrips, hasScopeChoice, confirmLabel, keepLabel } = useCancelForm(reservation);
  const submission = useFormSubmit(schemaForm, async (values) => {
    showSuccess(await cancelTrips(values));
    setIsOpen(false);
  });

  const footer = (
    <>
      <SubmitError submission={submission} />
      <Button label={confirmLabel} isBusy={submission.isSubmitting} onPress={submission.submitForm} />
      {!isKeyboardVisible && (
        <Button variant="secondary" label={keepLabel} onPress={() => setIsOpen(false)} />
      )}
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
            {hasScopeChoice && <SeriesScopeField action="cancel" />}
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
