import { addHours } from 'date-fns/addHours';
import { insertPasswordCode } from '../models/passwordCodes.js';
import { generateCode, hashCode } from '../rules/secrets.js';

const LIFETIME_HOURS = { invite: 7 * 24, reset: 1 };

/**
 * Returns the only plain copy of a new code. Hold the user's lock (`lockCredentials`).
 *
 * @param {'invite' | 'reset'} purpose
 */
export async function issuePasswordCode({ db, now, config }, userId, purpose) {
  const code = generateCode();
  const expiresAt = addHours(now, LIFETIME_HOURS[purpose]);
  await insertPasswordCode(db, { codeHash: hashCode(code), userId, expiresAt });
  // A browser sends no fragment to a server, so the code reaches no access log.
  return { code, url: `${config.publicUrl}/set-password#code=${code}`, expiresAt };
}
