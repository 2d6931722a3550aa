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
import { summarizeReservation } from './initialFormState';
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

/** The state of the report form. `initialState` comes from initialFormState.js. */
export function useReportForm(reportId, initialState) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { reports } = useSync();
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const [reservation, setReservation] = useState(initialState.reservation);
  const schemaForm = useSchemaForm(createReportFormSchema, initialState.values);
  const { form } = schemaForm;
  const prefillMileage = useMileagePrefill(
    form,
    initialState.isNew ? initialState.values.mileageStartKm : '',
  );

  const buildInput = (values) => ({ values, reservation, baseReport: initialState.baseReport });
  const draft = useReportDraft({ form, reportId, savedValues: initialState.savedValues, buildInput });
  useUnstoredInputGuard(draft);

  const showRefusal = useEffectEvent(
    () => initialState.refusal && schemaForm.showFieldErrors(initialState.refusal),
  );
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
