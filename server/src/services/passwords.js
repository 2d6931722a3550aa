import { hash, verify } from '@node-rs/argon2';

export function hashPassword(password) {
  return hash(password);
}

/** Takes as long without a hash as with one, so that the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
