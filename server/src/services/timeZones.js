import { tzOffset } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { InvalidFieldError } from '../errors/ApiError.js';
import { findTimeZoneName, findUtcOffsets } from '../models/timeZones.js';

const COMPARED_DAY_COUNT = 366;

function createTimeZoneError(message) {
  return new InvalidFieldError('timeZone', 'unsupported_time_zone', message);
}

/** Node and PostgreSQL each ship their own release of the time zone database. */
async function assertOffsetsMatch({ db, now }, timeZone) {
  const instants = Array.from({ length: COMPARED_DAY_COUNT }, (_, dayIndex) => addHours(now, 24 * dayIndex));
  const offsets = await findUtcOffsets(db, timeZone, instants);
  const differingInstant = instants.find((instant, index) => tzOffset(timeZone, instant) !== offsets[index]);
  if (!differingInstant) return;
  throw createTimeZoneError(
    `PostgreSQL and Node give "${timeZone}" different offsets at ${differingInstant.toISOString()}`,
  );
}

/** Returns the spelling of `name` that PostgreSQL and Intl read alike, or refuses it. */
export async function resolveTimeZone(context, name) {
  // PostgreSQL reads a name without an area, such as CET, as an abbreviation with a fixed offset.
  if (!name.includes('/') && name.toUpperCase() !== 'UTC') {
    throw createTimeZoneError(`Expected UTC or a name with an area such as Europe/Paris, received "${name}"`);
  }
  // PostgreSQL may know a renamed zone, such as Europe/Kyiv, under its other name only.
  const intlName = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  const timeZone = await findTimeZoneName(context.db, [name, intlName]);
  if (!timeZone) throw createTimeZoneError(`PostgreSQL has no time zone "${name}"`);

  await assertOffsetsMatch(context, timeZone);
  return timeZone;
}
