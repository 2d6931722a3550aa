import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMileagePrefill } from '@redlane/common/forms/useMileagePrefill';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createReportFormSchema } from '@redlane/common/schemas/reports';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSync } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { summarizeReservation } from './getFormStart';
import { useReportDraft } from './useReportDraft';

/** Leaving loses nothing while the draft is stored, so this asks only after a failed write. */
function useUnstoredInputGuard({ hasFailed, isClosedRef }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasFailed, async ({ data }) => {
    if (isClosedRef.current || (await confirmDiscard(t('reportForm.unstoredTitle'))))
      navigation.dispatch(data.action);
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
  const schemaForm = useSchemaForm(createReportFormSchema, start.values);
  const { form } = schemaForm;
  const prefillMileage = useMileagePrefill(form, start.isNew ? start.values.mileageStartKm : '');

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

  function selectReservation(selectedReservation) {
    setReservation(selectedReservation && summarizeReservation(selectedReservation));
    prefillMileage(selectedReservation);
  }

  return { submission, draft, selectReservation };
}
