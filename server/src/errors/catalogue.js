import { ACCOUNT_ERRORS } from './accountErrors.js';
import { ADDRESS_ERRORS } from './addressErrors.js';
import { DAY_PLAN_ERRORS } from './dayPlanErrors.js';
import { EXPORT_ERRORS } from './exportErrors.js';
import { GENERAL_ERRORS } from './generalErrors.js';
import { IMPORT_ERRORS } from './importErrors.js';
import { INTEGRATION_ERRORS } from './integrationErrors.js';
import { REPORT_ERRORS } from './reportErrors.js';
import { RESERVATION_ERRORS } from './reservationErrors.js';
import { SCHEDULE_ERRORS } from './scheduleErrors.js';
import { TRACKING_ERRORS } from './trackingErrors.js';
import { TRIP_ERRORS } from './tripErrors.js';

/**
 * Every `code` that the API answers, with its HTTP status.
 * An entry with `constraint` and `field` is also the answer to a violation of that database constraint.
 */
export const ERROR_CATALOGUE = {
  ...GENERAL_ERRORS,
  ...ACCOUNT_ERRORS,
  ...INTEGRATION_ERRORS,
  ...RESERVATION_ERRORS,
  ...DAY_PLAN_ERRORS,
  ...SCHEDULE_ERRORS,
  ...TRIP_ERRORS,
  ...TRACKING_ERRORS,
  ...REPORT_ERRORS,
  ...IMPORT_ERRORS,
  ...EXPORT_ERRORS,
  ...ADDRESS_ERRORS,
};
