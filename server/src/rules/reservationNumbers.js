const NUMBER_PATTERN = /^(?:R[-\s]?)?(\d{1,9})$/i;

export function formatReservationNumber(number) {
  return `R-${number}`;
}

/** The digits of a search text such as R-1048, r 1048 or 1048. Null for any other text. */
export function parseReservationNumber(text) {
  return NUMBER_PATTERN.exec(text)?.[1] ?? null;
}
