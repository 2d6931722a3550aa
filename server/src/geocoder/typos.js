const MIN_TYPO_WORD_LENGTH = 2;
const MAX_CORRECTED_LENGTH = 40;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіє',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** Every string at one edit from `token`. Looking them all up is exact, whereas trigrams miss short words. */
export function listEdits(token) {
  if (token.length > MAX_CORRECTED_LENGTH || /[^\0-\uffff]/u.test(token)) return [];
  const alphabet = ALPHABETS.find((letters) => letters.includes(token[0])) ?? '';

  const edits = new Set();
  for (let index = 0; index <= token.length; index += 1) {
    const [head, tail] = [token.slice(0, index), token.slice(index)];
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet) edits.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  return [...edits].filter((edit) => edit !== token && edit.length >= MIN_TYPO_WORD_LENGTH);
}

/** True when one insertion, deletion, substitution or transposition turns `token` into `word`. */
export function isTypoOf(token, word) {
  if (word.length < MIN_TYPO_WORD_LENGTH || Math.abs(token.length - word.length) > 1) return false;

  let index = 0;
  while (index < token.length && token[index] === word[index]) index += 1;
  if (token.length > word.length) return token.slice(index + 1) === word.slice(index);
  if (token.length < word.length) return token.slice(index) === word.slice(index + 1);

  const isTransposition = token[index] === word[index + 1] && token[index + 1] === word[index];
  const suffixIndex = index + (isTransposition ? 2 : 1);
  return token.slice(suffixIndex) === word.slice(suffixIndex);
}

export function isTypoOfPrefix(token, word) {
  return [-1, 0, 1].some((lengthChange) => isTypoOf(token, word.slice(0, token.length + lengthChange)));
}
