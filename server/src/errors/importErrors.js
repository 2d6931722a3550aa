export const IMPORT_ERRORS = {
  import_unreadable: { status: 400 },
  import_not_utf8: { status: 400 },
  import_unclosed_quote: { status: 400 },
  import_too_many_rows: { status: 413 },
  import_too_large: { status: 413 },
  import_cell_too_far: { status: 413 },
  import_empty: { status: 422 },
  import_key_column_missing: { status: 422 },
};
