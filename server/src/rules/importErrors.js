import { LIMITS } from '../schemas/limits.js';

/** The technical message of each code that a row can get. */
const MESSAGE_BUILDERS = {
  required: () => 'Expected a value',
  missing_column: ({ field }) => `A new record needs this field. Add its column, or pass default.${field}`,
  duplicate_key: ({ details }) => `Repeats row ${details.firstRow}. Keep one of the two rows`,
  extra_cells: () =>
    'The row has more cells than the header. Put quotes around a value that holds the delimiter',
  invalid_text: () => 'Expected letters or digits, without control characters',
  too_long: ({ details }) => `Expected at most ${details.max} characters`,
  invalid_number: () => 'Expected a whole number',
  out_of_range: ({ details }) => `Expected a number from ${details.min} to ${details.max}`,
  invalid_date: () => 'Expected a date from 1900 to 2199, such as 2027-03-25',
  ambiguous_date: () =>
    'The order of day and month is ambiguous. Write YYYY-MM-DD, or pass dateOrder=dayFirst or dateOrder=monthFirst',
  unknown_choice: ({ details }) => `Expected one of ${details.choices.join(', ')}`,
  invalid_email: () => 'Expected one e-mail address',
  invalid_phone: () => 'Expected digits, with an optional + and separators',
  unknown_profile: () => 'No profile has this name',
  unknown_client: () => 'No client has this name',
  client_deactivated: () => 'The client is deactivated',
  client_user_cannot_drive: () => "A client's user cannot be a driver",
  privilege_not_held: () => "The user's current or new profile holds privileges that the caller lacks",
  session_required: () => "An API key cannot change its creator's user",
  email_taken: () => 'An account outside the organization has this address',
  last_administrator: () => 'The change would leave no active user who holds every privilege',
};

export const ROW_ERROR_CODES = Object.keys(MESSAGE_BUILDERS);

function presentRowError(rowNumber, error, headersByField) {
  const { field, code, value = null, details = {} } = error;
  const column = headersByField[field] ?? field;
  const location = [`Row ${rowNumber}`, column && `column ${column}`, value && `value "${value}"`];
  const message = `${location.filter(Boolean).join(', ')}: ${MESSAGE_BUILDERS[code](error)}`;
  return { row: rowNumber, column, field, code, value, details, message };
}

/** The first errors of the rejected rows, by row, and the count of all of them. */
export function presentRowErrors(rejectedRows, headersByField) {
  const entries = rejectedRows.flatMap(({ number, errors }) => errors.map((error) => [number, error]));
  return {
    errorCount: entries.length,
    errors: entries
      .slice(0, LIMITS.maxImportErrors)
      .map(([rowNumber, error]) => presentRowError(rowNumber, error, headersByField)),
  };
}
