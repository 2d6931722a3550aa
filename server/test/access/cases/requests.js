/** A `buildRequest` whose path id is that of the scenario's record named `recordName`. */
export function targetRecord(recordName, body) {
  return (scenario) => ({ params: { id: scenario[recordName].id }, body });
}
