const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** 0 is A and 26 is AA, as a spreadsheet program names its columns. */
export function formatColumnLetter(columnIndex) {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : formatColumnLetter(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT));
}

export function parseColumnLetter(letters) {
  const addLetter = (sum, letter) => sum * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE + 1;
  return [...letters].reduce(addLetter, 0) - 1;
}
