export const photoAdapters = {};
