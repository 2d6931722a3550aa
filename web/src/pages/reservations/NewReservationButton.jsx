export function NewReservationButton() {
  return null;
}
