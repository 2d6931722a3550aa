import sql from 'sql-template-tag';
import { buildReportScope } from './reports.js';
import { buildInsertValues } from './sqlFragments.js';

/** What an upload is checked against. Null when the report is outside the caller's scope. */
export function findPhotoUploadState(context, reportId, photoId) {
  return context.db.queryRow(
    sql`
      SELECT
        reports.author_id, photos.upload_hash, photos.width, photos.height,
        EXISTS (
          SELECT FROM report_versions
          WHERE report_versions.report_id = reports.id AND ${photoId} = ANY (report_versions.photo_ids)
        ) AS is_listed
      FROM reports LEFT JOIN photos ON photos.report_id = reports.id AND photos.id = ${photoId}
      WHERE ${buildReportScope(context)} AND reports.id = ${reportId}`,
    { prepare: true },
  );
}

/** Returns false when a concurrent upload has stored the photo first. */
export async function insertPhoto(db, values) {
  const rowCount = await db.executeStatement(
    sql`INSERT INTO photos ${buildInsertValues(values)} ON CONFLICT DO NOTHING`,
    { prepare: true },
  );
  return rowCount === 1;
}

/** Returns the thumbnail when it is requested and exists, else the full image. */
export function findVisiblePhotoContent(context, reportId, photoId, isThumbnailRequested) {
  return context.db.queryRow(
    sql`
      SELECT coalesce(thumbnails.content, photos.content) AS content, thumbnails.photo_id IS NOT NULL AS is_thumbnail
      FROM photos
      JOIN reports ON reports.id = photos.report_id
      LEFT JOIN photo_thumbnails AS thumbnails
        ON ${isThumbnailRequested} AND thumbnails.report_id = photos.report_id AND thumbnails.photo_id = photos.id
      WHERE ${buildReportScope(context)} AND photos.report_id = ${reportId} AND photos.id = ${photoId}`,
    { prepare: true },
  );
}

/** The uploaded ones among `photoIds`, in that order. */
export function findPhotos(db, reportId, photoIds) {
  return db.queryRows(
    sql`
      SELECT width, height, content FROM photos
      WHERE report_id = ${reportId} AND id = ANY (${photoIds})
      ORDER BY array_position(${photoIds}, id)`,
    { prepare: true },
  );
}

export async function insertPhotoThumbnail(db, values) {
  await db.executeStatement(
    sql`INSERT INTO photo_thumbnails ${buildInsertValues(values)} ON CONFLICT DO NOTHING`,
    { prepare: true },
  );
}
