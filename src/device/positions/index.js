export const positionAdapters = {};
