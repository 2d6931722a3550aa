export const ADDRESS_ERRORS = {};
