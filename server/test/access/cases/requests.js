/** A `buildRequest` whose path id is that of the scenario's record named `recordName`. */
export function buildRecordRequest(recordName, body) {
  return (scenario) => ({ params: { id: scenario[recordName].id }, body });
}
