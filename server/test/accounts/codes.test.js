import { describe, expect, it } from 'vitest';
import { generateCode, hashCode } from '../../src/rules/secrets.js';

describe('a code', () => {
  it('has four groups of four characters', () => {
    expect(generateCode()).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/);
  });

  it('uses 32 characters with distinct hashes, for 80 bits', () => {
    const characters = Array.from({ length: 500 }, generateCode).join('').replaceAll('-', '');

    expect(new Set([...characters].map((character) => hashCode(character).toString('hex'))).size).toBe(32);
  });

  it.each(['7k2m-qx9d-01tb-hw5r', ' 7K2M QX9D 01TB HW5R ', '7K2M–QX9D–OlTB–HW5R', '7K2MQX9DoITBHW5R'])(
    'is recognized when typed as "%s"',
    (typedCode) => {
      expect(hashCode(typedCode)).toEqual(hashCode('7K2M-QX9D-01TB-HW5R'));
    },
  );
});
