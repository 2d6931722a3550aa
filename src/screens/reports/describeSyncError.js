import { describeError, describeFieldError } from '@redlane/common/format/errors';
import { getReportFieldLabel, REPORT_CONTENT_FIELDS } from '@redlane/common/format/reportDifferences';
import { joinDetails } from '@redlane/common/format/names';

/** Why a merged report cannot sync, naming the first field that the server refused. */
export function describeSyncError(t, report) {
  const { fieldErrors } = report.syncError;
  const field = REPORT_CONTENT_FIELDS.find((name) => name in fieldErrors);
  if (!field) return describeError(t, report.syncError);
  return joinDetails(getReportFieldLabel(t, field, report), describeFieldError(t, fieldErrors[field]));
}
