export function renderReservationScreens() {
  return null;
}
