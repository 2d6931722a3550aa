export function renderSettingsScreens() {
  return null;
}
