export function formatReservationNumber(number) {
  return `R-${number}`;
}
