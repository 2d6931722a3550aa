import { listAllowedReportActions } from '../rules/reports.js';

/** `dimensions` is undefined for a photo that is listed but not uploaded yet. */
export function presentPhoto({ config }, reportId, photoId, dimensions) {
  return {
    id: photoId,
    reportId,
    isUploaded: Boolean(dimensions),
    width: dimensions?.width ?? null,
    height: dimensions?.height ?? null,
    remoteUrl: dimensions ? `${config.publicUrl}/api/reports/${reportId}/photos/${photoId}` : null,
  };
}

export function presentReportVersion(context, reportId, { uploadedPhotos, ...reportVersion }) {
  const photos = reportVersion.photoIds.map((photoId) => {
    const uploadedPhoto = uploadedPhotos.find((photo) => photo.id === photoId);
    return presentPhoto(context, reportId, photoId, uploadedPhoto);
  });
  return { ...reportVersion, photos };
}

export function presentReport(context, storedReport) {
  const { approverId, approverName, approvedAt, approvedVersion, ...fields } = storedReport;
  const report = presentReportVersion(context, storedReport.id, fields);
  const hasAllPhotos = report.photos.every((photo) => photo.isUploaded);
  return {
    ...report,
    syncState: hasAllPhotos ? 'synced' : 'pending',
    approval: approvedAt && { approverId, approverName, approvedAt, version: approvedVersion },
    allowedActions: listAllowedReportActions(context.actor, storedReport, hasAllPhotos),
  };
}
