export const EXPORT_ERRORS = {
  export_too_large: { status: 422 },
  statement_too_large: { status: 422 },
};
