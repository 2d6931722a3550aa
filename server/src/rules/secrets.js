import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** For random secrets only. A password needs a slow hash. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}
