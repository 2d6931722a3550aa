import { useState } from 'react';
import { useUpdateAccount } from '../queries/account';

/**
 * A field of the signed-in user that is saved as soon as it is chosen.
 * `pendingValue` is the value being saved until the account has been refreshed, and null otherwise.
 */
export function useAccountSetting(fieldName, { refreshAccount, showError }) {
  const updateMutation = useUpdateAccount();
  const [pendingValue, setPendingValue] = useState(null);

  async function saveValue(value) {
    setPendingValue(value);
    await updateMutation.mutateAsync({ [fieldName]: value }).then(refreshAccount, showError);
    setPendingValue(null);
  }

  return { pendingValue, saveValue };
}
