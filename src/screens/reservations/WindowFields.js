import { describeWindowHint } from '@redlane/common/format/reservationForm';
import { useReservationWindow } from '@redlane/common/forms/useReservationWindow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useFormContext } from 'react-hook-form';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Field, FieldRow } from '../../components/form/Field';
import { useDevice } from '../../hooks/useRuntime';

/** The form's start and end, with the travel estimate. `hasChosenEnd` is useReservationWindow's. */
export function WindowFields({ hasChosenEnd }) {
  const locale = useLocale();
  const { t } = locale;
  const deviceTimeZone = useDevice().locale.getTimeZone();
  const reservationWindow = useReservationWindow(useFormContext(), hasChosenEnd);

  return (
    <Field hint={describeWindowHint(locale, reservationWindow, deviceTimeZone)}>
      <FieldRow>
        <DateTimeField
          name="startAt"
          label={t('reservation.fields.startAt')}
          onSelect={reservationWindow.handleStartSelect}
        />
        <DateTimeField
          name="endAt"
          label={t('reservation.fields.endAt')}
          onSelect={reservationWindow.handleEndSelect}
        />
      </FieldRow>
    </Field>
  );
}
