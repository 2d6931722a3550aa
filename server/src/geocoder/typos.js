const MIN_TYPO_WORD_LENGTH = 3;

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
