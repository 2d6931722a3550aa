/** The entries of `values` that differ from `record`'s. It compares primitives, as a PATCH body holds. */
export function selectChangedValues(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([fieldName, value]) => value !== record[fieldName]),
  );
}
