import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** The signed-in member's `{ user, organization, privileges }` and `hasPrivilege(...anyOf)`. */
export function useAccount() {
  const account = useContext(AccountContext);
  const hasPrivilege = (...anyOf) => anyOf.some((privilege) => account.privileges.includes(privilege));
  return { ...account, hasPrivilege };
}
