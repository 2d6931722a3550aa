export function renderAddressScreens() {
  return null;
}
