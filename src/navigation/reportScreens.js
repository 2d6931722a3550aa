export function renderReportScreens() {
  return null;
}
