/** @import { Absence, AbsencePage, CreateAbsence, operations } from './generated/schema' */

/**
 * @param {operations['listAbsences']['parameters']['query']} query
 * @returns {Promise<AbsencePage>}
 */
export function listAbsences(client, query) {
  return client.get('/absences', { params: query });
}

/**
 * @param {CreateAbsence} values
 * @returns {Promise<Absence>}
 */
export function createAbsence(client, values) {
  return client.post('/absences', values);
}

/** @returns {Promise<void>} */
export function deleteAbsence(client, absenceId) {
  return client.delete(`/absences/${absenceId}`);
}
