import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker } from 'react-router';
import { useConfirmation } from './useConfirmation';

/** Asks before the browser's Back or Forward discards a form's input. The router allows one guard at a time. */
export function useHistoryGuard(hasUnsavedInput) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const blocker = useBlocker(({ historyAction }) => hasUnsavedInput && historyAction === 'POP');

  const confirmLeaving = useEffectEvent(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    });
    if (isConfirmed) blocker.proceed();
    else blocker.reset();
  });

  useEffect(() => {
    if (blocker.state === 'blocked') confirmLeaving();
  }, [blocker.state]);
}
