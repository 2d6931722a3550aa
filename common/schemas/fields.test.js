import { createTranslator } from '../locales/translator';
import { createIntegerSchema, createOptionalIntegerSchema } from './fields';

const t = createTranslator('en');
const RANGE = { min: 0, max: 100_000 };

describe('an integer field', () => {
  it.each(['12500', ' 12 500 ', '12\u202f500', '12,500', '12.500'])('reads "%s" as 12500', (text) => {
    expect(createIntegerSchema(t, RANGE).parse(text)).toBe(12_500);
  });

  it.each([
    ['', 'Required'],
    ['12.5', 'Enter a whole number'],
    ['100001', 'Must be from 0 to 100000'],
  ])('refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(createIntegerSchema(t, RANGE).safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });

  it('is null when it is optional and empty', () => {
    expect(createOptionalIntegerSchema(t, RANGE).parse(' ')).toBeNull();
  });
});
