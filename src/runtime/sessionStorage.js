import { z } from 'zod';
import { createEntryStorage } from '../sync/entryStorage';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

const storedAccountSchema = z.looseObject({
  user: z.looseObject({ id: z.string() }),
  privileges: z.array(z.string()),
});

/** The token goes to the keychain. The account is kept beside it, so that the app opens offline. */
export function createSessionStorage({ storage, secureStorage }) {
  const entryStorage = createEntryStorage(storage, 'session');
  const writeAccount = (account) => entryStorage.writeEntry(ACCOUNT_KEY, account);

  return {
    /** The iOS keychain outlives an uninstall, so a token without its account is no session. */
    async read() {
      const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
      const account = await entryStorage.readEntry(ACCOUNT_KEY, storedAccountSchema);
      return token && account ? { token, account } : null;
    },
    /** The previous token goes first, so that a failed write never pairs it with this account. */
    async write({ token, account }) {
      await secureStorage.removeItem(TOKEN_KEY);
      await writeAccount(account);
      await secureStorage.setItem(TOKEN_KEY, token);
    },
    writeAccount,
    /** Never rejects: either removal alone ends the stored session. */
    async clear() {
      await Promise.allSettled([secureStorage.removeItem(TOKEN_KEY), entryStorage.removeEntry(ACCOUNT_KEY)]);
    },
  };
}
