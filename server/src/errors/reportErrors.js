export const REPORT_ERRORS = {};
