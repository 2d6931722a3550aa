export const mapAdapters = {};
