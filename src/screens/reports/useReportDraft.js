import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useSync } from '../../hooks/useAccount';

const AUTOSAVE_DELAY_MS = 400;
const MAX_AUTOSAVE_DELAY_MS = 2000;

/**
 * Keeps the form's input stored as the report's draft: shortly after each change, when the app goes to the
 * background, and when the form closes. Input that equals `savedValues` leaves no draft.
 *
 * @param {object | null} options.savedValues The form's values without a draft; null when there are none.
 * @param {(values: object) => object} options.buildInput Builds the queue's ReportInput.
 */
export function useReportDraft({ form, reportId, savedValues, buildInput }) {
  const { reports } = useSync();
  const [hasFailed, setHasFailed] = useState(false);
  const isClosedRef = useRef(false);

  function isUnchanged() {
    return JSON.stringify(form.getValues()) === JSON.stringify(savedValues);
  }

  /** Never rejects: `hasFailed` reports a failed write. `isForced` stores unchanged input too. */
  async function storeDraft({ isForced = false } = {}) {
    if (isClosedRef.current) return;
    const write =
      isUnchanged() && !isForced
        ? reports.discardDraft(reportId)
        : reports.saveDraft(reportId, buildInput(form.getValues()));
    const [{ status }] = await Promise.allSettled([write]);
    setHasFailed(status === 'rejected');
  }

  const scheduleAutosave = useDebouncedCallback(() => storeDraft(), AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => scheduleAutosave(),
    });
    const appStateSubscription = AppState.addEventListener('change', () => scheduleAutosave.flush());
    return () => {
      scheduleAutosave.flush();
      unsubscribeFromForm();
      appStateSubscription.remove();
    };
  }, [form, scheduleAutosave]);

  /** Runs the save or discard that ends the draft. No autosave follows it, unless it rejects. */
  async function closeDraft(writeEntry) {
    isClosedRef.current = true;
    try {
      await writeEntry();
    } catch (error) {
      isClosedRef.current = false;
      scheduleAutosave();
      throw error;
    }
  }

  return { hasFailed, isClosedRef, storeDraft, closeDraft };
}
