import { ACCOUNT_CASES } from './accounts.js';
import { ADDRESS_CASES } from './addresses.js';
import { CONSOLE_CASES } from './console.js';
import { DAY_PLAN_CASES } from './dayPlans.js';
import { EXPORT_CASES } from './exports.js';
import { FLEET_CASES } from './fleet.js';
import { IMPORT_CASES } from './imports.js';
import { NOTIFICATION_CASES } from './notifications.js';
import { INTEGRATION_CASES } from './integrations.js';
import { PEOPLE_CASES } from './people.js';
import { REPORT_CASES } from './reports.js';
import { RESERVATION_CASES } from './reservations.js';
import { SERIES_CASES } from './series.js';
import { SCHEDULE_CASES } from './schedule.js';
import { TRACKING_CASES } from './tracking.js';
import { TRIP_CASES } from './trips.js';

/**
 * How the access walk calls one operation.
 *
 * @typedef {object} AccessCase
 * @property {'public' | 'account' | 'member' | string[]} access The rule that the route must declare.
 * @property {(scenario: object) => { params?, query?, body? }} [buildRequest] A valid request for the scenario's records.
 * @property {string} [caller] The scenario's user for whom it succeeds; `administrator` by default.
 * @property {object} [outsiderBody] What a successful answer to an outsider must contain, such as counts of zero.
 * @property {string[]} [exemptIdFields] Ids in the body for which a foreign value gets no 422. Say why in a comment.
 */

/** @type {Record<string, AccessCase>} By operationId. */
export const ACCESS_CASES = {
  ...ACCOUNT_CASES,
  ...PEOPLE_CASES,
  ...NOTIFICATION_CASES,
  ...INTEGRATION_CASES,
  ...FLEET_CASES,
  ...IMPORT_CASES,
  ...RESERVATION_CASES,
  ...SERIES_CASES,
  ...DAY_PLAN_CASES,
  ...SCHEDULE_CASES,
  ...TRIP_CASES,
  ...TRACKING_CASES,
  ...REPORT_CASES,
  ...EXPORT_CASES,
  ...ADDRESS_CASES,
  ...CONSOLE_CASES,
};
