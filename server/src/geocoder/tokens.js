// PostgreSQL limits a lexeme to 2,046 bytes, and decomposition can lengthen a text many times over.
const MAX_KEY_LENGTH = 100;
const TOKEN_PATTERN = new RegExp(`\\p{L}{1,${MAX_KEY_LENGTH}}|\\d{1,${MAX_KEY_LENGTH}}`, 'gu');

// Letters that Unicode decomposition leaves as they are.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Splits text into runs of letters and runs of digits, in lower case and without accents: `12B Rue d’Été` has 5. */
export function splitIntoTokens(text) {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[\u02b9-\u02bf]/g, ' ')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

export function joinIntoKey(tokens) {
  return tokens.join('').slice(0, MAX_KEY_LENGTH).toWellFormed();
}

/** The same for every spelling that differs only in case, accents, spaces and punctuation. */
export function buildCompactKey(text) {
  return joinIntoKey(splitIntoTokens(text));
}

export function isNumber(token) {
  return token[0] <= '9';
}

/** Null for a word, and for a number too large for a PostgreSQL integer. */
export function parseInteger(token) {
  return /^\d{1,9}$/.test(token) ? Number(token) : null;
}
