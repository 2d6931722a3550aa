import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createReportFormSchema } from '@redlane/common/schemas/reports';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSync } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { summarizeReservation } from './getFormStart';
import { useReportDraft } from './useReportDraft';

/** Leaving loses nothing while the draft is stored, so this asks only after a failed write. */
function useUnstoredInputGuard({ hasFailed, isClosedRef }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const navigation = useNavigation();

  function confirmLeaving() {
    return dialogs.requestConfirmation({
      title: t('reportForm.unstoredTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasFailed, async ({ data }) => {
    if (isClosedRef.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });
}

/** The state of the report form. `start` comes from getFormStart. */
export function useReportForm(reportId, start) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { reports } = useSync();
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const [reservation, setReservation] = useState(start.reservation);
  const prefilledMileageRef = useRef(start.isNew ? start.values.mileageStartKm : '');
  const schemaForm = useSchemaForm(createReportFormSchema, start.values);
  const { form } = schemaForm;

  const buildInput = (values) => ({ values, reservation, baseReport: start.baseReport });
  const draft = useReportDraft({ form, reportId, savedValues: start.savedValues, buildInput });
  useUnstoredInputGuard(draft);

  const showRefusal = useEffectEvent(() => start.refusal && schemaForm.showFieldErrors(start.refusal));
  useEffect(() => {
    showRefusal();
  }, []);

  const submission = useFormSubmit(schemaForm, async (values) => {
    await draft.closeDraft(() => reports.saveReport(reportId, buildInput(values)));
    showSuccess(t('reportForm.saved'), isOffline ? t('reportForm.savedOffline') : undefined);
    navigation.goBack();
  });

  /** Prefills the start mileage from the vehicle, unless the user has typed one. */
  function selectReservation(selectedReservation) {
    setReservation(selectedReservation && summarizeReservation(selectedReservation));
    if (!['', prefilledMileageRef.current].includes(form.getValues('mileageStartKm'))) return;
    prefilledMileageRef.current = String(selectedReservation?.vehicle?.mileageKm ?? '');
    form.setValue('mileageStartKm', prefilledMileageRef.current);
  }

  return { submission, draft, selectReservation };
}
