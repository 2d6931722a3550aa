import { createContext, useContext } from 'react';

/**
 * Holds the signed-in user's `{ account, sync }`. A context and not the store, so that a screen never renders
 * without them: at sign-out it is unmounted together with its provider.
 */
export const SignedInContext = createContext(null);

/** The signed-in user's `{ user, organization, privileges }` and `hasPrivilege(...anyOf)`. */
export function useAccount() {
  const { account } = useContext(SignedInContext);
  const hasPrivilege = (...anyOf) => anyOf.some((privilege) => account.privileges.includes(privilege));
  return { ...account, hasPrivilege };
}

/** The signed-in user's queues: `{ trips, reports, reminders, syncStore, requestSync, syncNow }`. */
export function useSync() {
  return useContext(SignedInContext).sync;
}
