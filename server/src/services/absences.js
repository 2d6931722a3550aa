import { InvalidFieldError, NotFoundError } from '../errors/ApiError.js';
import { deleteAbsence, findAbsence, findAbsencePage, insertAbsence } from '../models/absences.js';
import { recordEvent } from './events.js';

export function listAbsences(context, query) {
  return findAbsencePage(context, query);
}

export async function createAbsence(context, values) {
  const absence = await insertAbsence(context, values);
  if (!absence)
    throw new InvalidFieldError('driverId', 'unknown_driver', `No driver with id ${values.driverId}`);
  recordEvent(context, 'absence.created', { newValues: absence });
  return absence;
}

export async function removeAbsence(context, absenceId) {
  const absence = await findAbsence(context, absenceId);
  if (!absence) throw new NotFoundError('absence', absenceId);
  await deleteAbsence(context.db, absenceId);
  recordEvent(context, 'absence.deleted', { previousValues: absence });
}
