import { hash, randomBytes, randomInt } from 'node:crypto';
import { LIMITS } from '../schemas/limits.js';

const TOKEN_BYTE_COUNT = 32;
// Crockford's base 32: five bits a character, and no I, L or O to mistake for a digit.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** For random secrets only. A password needs a slow hash. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}

/** 80 random bits to type on a phone, such as 7K2M-QX9D-04TB-HW5R. */
export function generateCode() {
  const characters = Array.from(
    { length: LIMITS.codeLength },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** The same hash whatever the case, spaces, hyphens and look-alike letters of the typed code. */
export function hashCode(code) {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashSecret(characters.replace(/[IL]/g, '1').replaceAll('O', '0'));
}
