import { ApiError, NotFoundError } from '../errors/ApiError.js';
import {
  findReport,
  findReportPage,
  findReportVersionPage,
  insertReport,
  lockReport,
  updateReportApproval,
  updateReportContent,
} from '../models/reports.js';
import { assertAnyPrivilege } from '../rules/privileges.js';
import { assertCanEditReport, hasSameContent, isApprovalClearedByEdit } from '../rules/reports.js';
import { recordEvent } from './events.js';
import { presentReport, presentReportVersion } from './reportPresentation.js';
import { assertReservationLinkable, raiseVehicleMileage } from './reportReservations.js';

const NO_APPROVAL = { approverId: null, approvedAt: null, approvedVersion: null };

async function getVisibleReport(context, reportId) {
  const report = await findReport(context, reportId);
  if (!report) throw new NotFoundError('report', reportId);
  return report;
}

async function lockVisibleReport(context, reportId) {
  if (!(await lockReport(context, reportId))) throw new NotFoundError('report', reportId);
  return findReport(context, reportId);
}

function assertReportVersionMatches(context, report, version) {
  if (report.version === version) return;
  throw new ApiError('version_conflict', `Expected version ${report.version}, received ${version}`, {
    currentReport: presentReport(context, report),
  });
}

export async function listReports(context, query) {
  const page = await findReportPage(context, query);
  return { ...page, items: page.items.map((report) => presentReport(context, report)) };
}

export async function getReport(context, reportId) {
  return presentReport(context, await getVisibleReport(context, reportId));
}

export async function listReportVersions(context, reportId, query) {
  await getVisibleReport(context, reportId);
  const page = await findReportVersionPage(context.db, reportId, query);
  return { ...page, items: page.items.map((item) => presentReportVersion(context, reportId, item)) };
}

/** Returns null when the id is taken. */
async function createReport(context, reportId, content) {
  const { db, actor, organization, now } = context;
  const report = await insertReport(db, {
    ...content,
    id: reportId,
    orgId: organization.id,
    authorId: actor.userId,
    editorId: actor.userId,
    createdAt: now,
    updatedAt: now,
  });
  if (!report) return null;

  // These rules apply only to a new report, which the insert has just established. A refusal rolls it back.
  assertAnyPrivilege(actor, ['reports.write']);
  await assertReservationLinkable(context, content.reservationId, actor.userId);

  recordEvent(context, 'report.created', { newValues: report });
  await raiseVehicleMileage(context, report);
  return report;
}

async function editReport(context, reportId, version, content) {
  const { db, actor, now } = context;
  const report = await lockVisibleReport(context, reportId);
  assertCanEditReport(actor, report);
  // Checked before the version, so that a retry after a lost response is not a conflict.
  if (hasSameContent(report, content)) return report;
  assertReportVersionMatches(context, report, version);

  const isReservationChanged = content.reservationId !== report.reservationId;
  if (isReservationChanged) await assertReservationLinkable(context, content.reservationId, report.authorId);

  const updatedReport = await updateReportContent(db, reportId, {
    ...content,
    ...(isApprovalClearedByEdit(actor, report, content) && NO_APPROVAL),
    editorId: actor.userId,
    updatedAt: now,
  });
  recordEvent(context, 'report.updated', { previousValues: report, newValues: updatedReport });
  // Applying an unchanged reading again would undo a later correction of the vehicle.
  if (isReservationChanged || content.mileageEndKm !== report.mileageEndKm) {
    await raiseVehicleMileage(context, updatedReport);
  }
  return updatedReport;
}

/** An unknown id is created whatever its `version`: after a database restore, the device has the only copy. */
export async function saveReport(context, reportId, { version, ...content }) {
  const createdReport = await createReport(context, reportId, content);
  return presentReport(context, createdReport ?? (await editReport(context, reportId, version, content)));
}

export async function approveReport(context, reportId, { version }) {
  const report = await lockVisibleReport(context, reportId);
  assertReportVersionMatches(context, report, version);

  const presentedReport = presentReport(context, report);
  if (presentedReport.approval) return presentedReport;
  const missingPhotoIds = presentedReport.photos.filter((photo) => !photo.isUploaded).map(({ id }) => id);
  if (missingPhotoIds.length > 0) {
    throw new ApiError('photos_missing', `Photos ${missingPhotoIds.join(', ')} are not uploaded`);
  }

  const approvedReport = await updateReportApproval(context.db, reportId, {
    approverId: context.actor.userId,
    approvedAt: context.now,
  });
  recordEvent(context, 'report.approved', { previousValues: report, newValues: approvedReport });
  return presentReport(context, approvedReport);
}
