import { useConfirmedAction as useCommonConfirmedAction } from '@redlane/common/forms/useConfirmedAction';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** The shared useConfirmedAction, with the phone's dialog and toasts. */
export function useConfirmedAction(reservation, action, mutation) {
  const { requestConfirmation } = useDevice().dialogs;
  return useCommonConfirmedAction(reservation, action, mutation, { ...useToast(), requestConfirmation });
}
