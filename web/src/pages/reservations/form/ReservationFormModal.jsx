import { LIMITS, PURPOSE_VALUES } from '@redlane/common/api/generated/constants';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import {
  describeConflict,
  describeSavedReservation,
  describeSubmitAction,
  listAssignModeOptions,
} from '@redlane/common/format/reservationForm';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { describeSeriesResult } from '@redlane/common/format/series';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useReservationForm } from '@redlane/common/forms/useReservationForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { v4 as createId } from 'uuid';
import { CountField, FieldRow, MultilineField, SegmentedField } from '../../../components/form/fields';
import { FormModal } from '../../../components/form/FormModal';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../hooks/useAccount';
import { useToast } from '../../../hooks/useToast';
import { buildReservationUrl } from '../reservationUrl';
import { RepeatFields } from '../series/RepeatFields';
import { SeriesResultModal } from '../series/SeriesResultModal';
import { SeriesScopeField } from '../series/SeriesScopeField';
import { PartyFields } from './PartyFields';
import { RouteFields, WindowFields } from './TripFields';

function focusElement(element) {
  element?.focus();
}

function ConflictNotice({ conflict }) {
  const locale = useLocale();

  return (
    <Notice
      ref={focusElement}
      tabIndex={-1}
      title={locale.t('reservationConflict.title')}
      message={<span style={{ whiteSpace: 'pre-line' }}>{describeConflict(locale, conflict)}</span>}
    />
  );
}

function AssignModeField({ canAssign }) {
  const locale = useLocale();
  const assignMode = useWatch({ name: 'assignMode' });
  const options = listAssignModeOptions(locale, canAssign);

  return (
    <SegmentedField
      name="assignMode"
      label={locale.t('reservation.fields.assignMode')}
      description={options.find(({ value }) => value === assignMode).description}
      options={options}
    />
  );
}

/** Returns the function that tells the outcome of a save and opens the reservation. */
function useSaveOutcome(isNew) {
  const locale = useLocale();
  const { user } = useAccount();
  const { showSuccess, showWarning } = useToast();
  const navigate = useNavigate();
  const location = useLocation();

  return function showOutcome({ reservation, seriesResult }) {
    const { unassignedCause, assignMode, allowedActions } = reservation;
    const { title, detail } = seriesResult
      ? describeSeriesResult(locale, seriesResult, isNew)
      : describeSavedReservation(locale, reservation, isNew);
    const problem = unassignedCause && !user.clientId && describeUnassignedCause(locale, unassignedCause);
    if (problem) showWarning(joinDetails(title, problem.title), problem.detail);
    else showSuccess(title, detail);

    const isAssigning = isNew && assignMode === 'manual' && allowedActions.includes('assign');
    if (isNew) navigate(buildReservationUrl(location, reservation, { isAssigning }));
  };
}

function ReservationForm({ reservation, template, onSave, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const account = useAccount();
  const { user, hasPrivilege } = account;
  const canAssign = hasPrivilege('reservations.assign');
  const { schemaForm, saveValues, conflict, recurrence } = useReservationForm({
    reservation,
    template,
    userId: user.id,
    canBookForOthers: canAssign,
    canChooseClient: canChooseClient(account),
    createId,
  });
  const sourceReservation = conflict?.currentReservation ?? reservation ?? template;
  const submission = useFormSubmit(schemaForm, async (values) => {
    const outcome = await saveValues(values);
    if (outcome) onSave(outcome);
  });

  return (
    <FormModal
      title={
        reservation
          ? t('reservationForm.editTitle', { number: formatReservationNumber(reservation) })
          : t('reservationActions.create')
      }
      submission={submission}
      submitLabel={describeSubmitAction(locale, !reservation, recurrence)}
      onClose={onClose}
    >
      {conflict && <ConflictNotice key={conflict.currentReservation.version} conflict={conflict} />}
      <RouteFields />
      <WindowFields hasChosenEnd={Boolean(sourceReservation)} />
      {!reservation && <RepeatFields recurrence={recurrence} />}
      <PartyFields reservation={sourceReservation} />
      <FieldRow>
        <SegmentedField
          name="purpose"
          label={t('reservation.fields.purpose')}
          options={PURPOSE_VALUES.map((value) => ({ value, label: t(`purposes.${value}`) }))}
        />
        <CountField
          name="passengers"
          label={t('reservation.fields.passengers')}
          description={t('reservationForm.passengersHint')}
          min={1}
          max={LIMITS.maxSeats - 1}
        />
      </FieldRow>
      {!user.clientId && <AssignModeField canAssign={canAssign} />}
      <MultilineField
        name="notes"
        label={t('reservation.fields.notes')}
        placeholder={t('reservationForm.notesPlaceholder')}
        isOptional
      />
      {reservation?.seriesId && <SeriesScopeField action="edit" />}
    </FormModal>
  );
}

/** Edits `reservation`, books `template` again, or starts a new reservation. */
export function ReservationFormModal({ reservation, template, onClose }) {
  const isNew = !reservation;
  const showOutcome = useSaveOutcome(isNew);
  const [seriesResult, setSeriesResult] = useState(null);

  function handleSave(outcome) {
    if (outcome.seriesResult?.unassigned.length > 0) return setSeriesResult(outcome.seriesResult);
    onClose();
    return showOutcome(outcome);
  }

  if (seriesResult) return <SeriesResultModal seriesResult={seriesResult} isNew={isNew} onClose={onClose} />;
  return (
    <ReservationForm reservation={reservation} template={template} onSave={handleSave} onClose={onClose} />
  );
}
