export function renderTripScreens() {
  return null;
}
