export function createMapAdapters() {
  return {};
}
