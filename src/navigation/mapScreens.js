export function renderMapScreens() {
  return null;
}
