import { LIMITS } from '@redlane/common/api/generated/constants';
import { formatReservationNumber } from '@redlane/common/format/names';
import {
  describeSavedReservation,
  describeSubmitAction,
  listAssignModeOptions,
} from '@redlane/common/format/reservationForm';
import { describeSeriesResult } from '@redlane/common/format/series';
import { useReservationForm } from '@redlane/common/forms/useReservationForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { FormScreen } from '../../components/form/FormScreen';
import { RadioField } from '../../components/form/RadioField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useCanChooseClient } from '../../hooks/useChoices';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ConflictNotice } from './ConflictNotice';
import { PartyFields } from './PartyFields';
import { RepeatFields } from './RepeatFields';
import { RouteField } from './RouteField';
import { SeriesScopeField } from './SeriesScopeField';
import { WindowFields } from './WindowFields';

function PurposeField() {
  const { t } = useLocale();
  const options = [
    { value: 'pickup', label: t('purposes.pickup'), icon: Users },
    { value: 'mission', label: t('purposes.mission'), icon: Wrench },
  ];
  return (
    <SegmentedField name="purpose" label={t('reservation.fields.purpose')} isLabelHidden options={options} />
  );
}

function AssignModeField({ canAssign }) {
  const locale = useLocale();
  const { t } = locale;
  const options = listAssignModeOptions(locale, canAssign);
  return (
    <RadioField name="assignMode" label={t('reservation.fields.assignMode')} options={options} isHorizontal />
  );
}

/** Returns to the detail that opened the form, or else puts the detail in the form's place. */
function navigateToDetail(navigation, reservationId) {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === 'ReservationDetail' && previousRoute.params.reservationId === reservationId)
    navigation.goBack();
  else navigation.replace('ReservationDetail', { reservationId });
}

/** Returns the function that tells the outcome of a save and leaves the form. */
function useSaveOutcome(navigation, isNew) {
  const locale = useLocale();
  const { showSuccess } = useToast();

  return function showOutcome({ reservation, seriesResult }) {
    if (seriesResult?.unassigned.length > 0)
      return navigation.replace('SeriesResult', { seriesResult, isNew });
    const { title, detail } = seriesResult
      ? describeSeriesResult(locale, seriesResult, isNew)
      : describeSavedReservation(locale, reservation, isNew);
    showSuccess(title, detail);
    return navigateToDetail(navigation, reservation.id);
  };
}

/** Edits `route.params.reservation`, books `route.params.template` again, or starts a new reservation. */
export function ReservationFormScreen({ navigation, route }) {
  const { reservation, template } = route.params ?? {};
  const locale = useLocale();
  const { t } = locale;
  const showOutcome = useSaveOutcome(navigation, !reservation);
  const { createId, haptics } = useDevice();
  const { user, hasPrivilege } = useAccount();
  const canAssign = hasPrivilege('reservations.assign');
  const { schemaForm, saveValues, conflict, recurrence } = useReservationForm({
    reservation,
    template,
    userId: user.id,
    canBookForOthers: canAssign,
    canChooseClient: useCanChooseClient(),
    createId,
  });
  const sourceReservation = conflict?.currentReservation ?? reservation ?? template;

  const submission = useFormSubmit(schemaForm, async (values) => {
    const outcome = await saveValues(values);
    return outcome ? showOutcome(outcome) : haptics.signalError();
  });

  return (
    <FormScreen submission={submission} submitLabel={describeSubmitAction(locale, !reservation, recurrence)}>
      {reservation && (
        <ScreenHeader
          title={t('reservationForm.editTitle', { number: formatReservationNumber(reservation) })}
        />
      )}
      {conflict && <ConflictNotice key={conflict.currentReservation.version} conflict={conflict} />}
      {reservation?.seriesId && <SeriesScopeField action="edit" />}
      <PurposeField />
      <PartyFields reservation={sourceReservation} />
      <RouteField />
      <WindowFields hasChosenEnd={Boolean(sourceReservation)} />
      {!reservation && <RepeatFields recurrence={recurrence} />}
      <StepperField
        name="passengers"
        label={t('reservation.fields.passengers')}
        hint={t('reservationForm.passengersHint')}
        min={1}
        max={LIMITS.maxSeats - 1}
      />
      {!user.clientId && <AssignModeField canAssign={canAssign} />}
      <TextField
        name="notes"
        label={t('reservation.fields.notes')}
        placeholder={t('reservationForm.notesPlaceholder')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
