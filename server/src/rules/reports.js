import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../errors/ApiError.js';
import { hasPrivilege } from './privileges.js';

export const REPORT_EDIT_PRIVILEGES = ['reports.write', 'reports.review'];
export const REPORT_READ_ALL_PRIVILEGES = ['reports.viewAll', 'reports.review'];

/** A larger increase is taken for a typing error and leaves the vehicle's mileage as it is. */
export const MAX_MILEAGE_INCREASE_KM = 2000;

function canEditReport(actor, { authorId }) {
  const isWritingAuthor = authorId === actor.userId && hasPrivilege(actor, 'reports.write');
  return isWritingAuthor || hasPrivilege(actor, 'reports.review');
}

export function assertCanEditReport(actor, report) {
  if (canEditReport(actor, report)) return;
  throw new ApiError(
    'missing_privilege',
    "Expected the report's author with reports.write, or reports.review",
  );
}

export function listAllowedReportActions(actor, report, hasAllPhotos) {
  const canApprove = hasPrivilege(actor, 'reports.review') && hasAllPhotos && !report.approvedAt;
  return [canEditReport(actor, report) && 'edit', canApprove && 'approve'].filter(Boolean);
}

export function hasSameContent(report, content) {
  return Object.entries(content).every(([field, value]) => isDeepStrictEqual(report[field], value));
}

/** A reviewer's correction keeps the approval, unless it adds a photo, which no reviewer has approved. */
export function isApprovalClearedByEdit(actor, report, content) {
  const isPhotoAdded = content.photoIds.some((photoId) => !report.photoIds.includes(photoId));
  return actor.userId === report.authorId || isPhotoAdded;
}
