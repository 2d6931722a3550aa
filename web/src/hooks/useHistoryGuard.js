import { useEffect, useEffectEvent, useRef } from 'react';
import { useBlocker } from 'react-router';

/**
 * Asks before the browser's Back or Forward discards a form's input. The router allows one guard at a time.
 *
 * @param {() => Promise<boolean>} confirmDiscarding
 * @param {() => void} onDiscard Called after the navigation if the form is still mounted, as one of the header is.
 */
export function useHistoryGuard(hasUnsavedInput, confirmDiscarding, onDiscard) {
  const blocker = useBlocker(({ historyAction }) => hasUnsavedInput && historyAction === 'POP');
  const isDiscardingRef = useRef(false);

  const confirmLeaving = useEffectEvent(async () => {
    isDiscardingRef.current = await confirmDiscarding();
    if (isDiscardingRef.current) blocker.proceed();
    else blocker.reset();
  });
  const discardInput = useEffectEvent(onDiscard);

  useEffect(() => {
    if (blocker.state === 'blocked') confirmLeaving();
    if (blocker.state === 'unblocked' && isDiscardingRef.current) discardInput();
  }, [blocker.state]);
}
