export function createPositionAdapters() {
  return {};
}
