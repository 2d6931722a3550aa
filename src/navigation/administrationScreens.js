export function renderAdministrationScreens() {
  return null;
}
