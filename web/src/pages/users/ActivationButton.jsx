import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { DestructiveButton } from '../../components/DetailPanel';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';

/**
 * Deactivates a user or a client after a question that names the `consequence`, and reactivates a deactivated one.
 *
 * @param {object} props.mutation Takes `{ active }`; `onSaved` gets its result.
 */
export function ActivationButton({ name, isActive, consequence, mutation, onSaved }) {
  const { t } = useLocale();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();

  function confirmDeactivation() {
    return requestConfirmation({
      title: t('userDetail.deactivateTitle', { name }),
      message: consequence,
      confirmLabel: t('userDetail.deactivate'),
    });
  }

  async function toggleActivation() {
    if (isActive && !(await confirmDeactivation())) return;
    await mutation.mutateAsync({ active: !isActive }).then(onSaved, showError);
  }

  return (
    <DestructiveButton
      {...(!isActive && { variant: 'default', px: 'md', ml: 0 })}
      loading={mutation.isPending}
      onClick={toggleActivation}
    >
      {t(isActive ? 'userDetail.deactivate' : 'userDetail.reactivate')}
    </DestructiveButton>
  );
}
