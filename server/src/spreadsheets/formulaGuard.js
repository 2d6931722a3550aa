// OWASP's list of characters that start a formula, with their full-width forms. Apostrophes before one are guarded
// too, which makes the guard reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Makes a spreadsheet program read a CSV field as text. XLSX needs no guard, because its cells are typed. */
export function addFormulaGuard(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of addFormulaGuard, for the fields of an imported CSV file. */
export function removeFormulaGuard(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
