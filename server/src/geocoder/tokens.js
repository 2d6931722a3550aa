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
  return normalizedText.match(/\p{L}+|\d+/gu) ?? [];
}

/** The same for every spelling that differs only in case, accents, spaces and punctuation. */
export function buildCompactKey(text) {
  return splitIntoTokens(text).join('');
}

export function isNumber(token) {
  return token[0] <= '9';
}
