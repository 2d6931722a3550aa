import { addMinutes, subMinutes } from 'date-fns';
import { createRandom } from '../simulator/random.js';
import { getLocalTime, getRelativeDate } from '../simulator/timetable.js';

const CANCELLATION_PROBABILITY = 0.06;
const UNSERVED_PROBABILITY = 0.025;
const UNSHARED_POSITION_PROBABILITY = 0.03;
const CANCEL_REASONS = [
  'The meeting was moved online.',
  'The flight was rescheduled.',
  'Booked twice by mistake.',
  'The site is closed today.',
];

/**
 * What becomes of a past trip request, which is booked in office hours the day before.
 * Its `type` is `completed`, `cancelled` by its requester, or `unserved` and then cancelled by a dispatcher.
 */
export function drawOutcome({ key, fields: { startAt } }) {
  const random = createRandom(`${key}/outcome`);
  const createdAt = getLocalTime(getRelativeDate(startAt, -1), random.drawInteger(8 * 60, 18 * 60));
  const fraction = random.drawFraction();

  if (fraction < CANCELLATION_PROBABILITY) {
    const cancelledAt = subMinutes(startAt, random.drawInteger(30, 120));
    return { type: 'cancelled', createdAt, cancelledAt, reason: random.drawItem(CANCEL_REASONS) };
  }
  if (fraction < CANCELLATION_PROBABILITY + UNSERVED_PROBABILITY) {
    const cancelledAt = addMinutes(startAt, random.drawInteger(5, 15));
    return { type: 'unserved', createdAt, cancelledAt, reason: 'No vehicle could get there in time.' };
  }
  const positionShared = random.drawFraction() >= UNSHARED_POSITION_PROBABILITY;
  return { type: 'completed', createdAt, positionShared };
}
