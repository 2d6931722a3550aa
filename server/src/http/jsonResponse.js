function formatDates(record) {
  const formattedRecord = { ...record };
  for (const field in record) {
    if (record[field] instanceof Date) formattedRecord[field] = record[field].toISOString();
  }
  return formattedRecord;
}

function serializeResult(result) {
  if (!result.items) return JSON.stringify(result);
  // JSON.stringify takes twice as long over a Date as toISOString does, and a page holds hundreds.
  return JSON.stringify({ ...result, items: result.items.map(formatDates) });
}

/** `result` is an object, or the JSON text of one. */
export function sendJson(response, result) {
  response.type('json').send(typeof result === 'string' ? result : serializeResult(result));
}
