/** Resolves to the first record of the API's `listPath` that satisfies `isMatch`. */
export async function findRecord(api, listPath, isMatch = () => true) {
  const record = (await api.get(listPath)).items.find(isMatch);
  if (!record) throw new Error(`Expected a matching record in ${listPath}`);
  return record;
}

/** Returns a scene's `getParams`, which passes that record's id as `paramName`. */
export function createIdGetter(paramName, listPath, isMatch) {
  return async ({ api }) => ({ [paramName]: (await findRecord(api, listPath, isMatch)).id });
}

export function createTripIdGetter(status, order = 'asc') {
  return createIdGetter('reservationId', `/reservations?status=${status}&order=${order}`);
}
