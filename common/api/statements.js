/** @import { Statement, operations } from './generated/schema' */
import { downloadBlob } from './files';

function getStatementPath({ clientId, month }) {
  return `/clients/${clientId}/statements/${month}`;
}

/** @returns {Promise<Statement>} */
export function getStatement(client, clientId, month) {
  return client.get(getStatementPath({ clientId, month }));
}

/**
 * @param {Statement} statement
 * @param {operations['getStatementFile']['parameters']['query']} query
 * @param {object} transfer As for downloadBlob.
 */
export function downloadStatement(client, statement, query, transfer) {
  return downloadBlob(client, `${getStatementPath(statement)}/file`, query, transfer);
}
