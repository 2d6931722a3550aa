import sql, { join } from 'sql-template-tag';
import { getDayBounds } from '../rules/calendar.js';
import { hasAnyPrivilege } from '../rules/privileges.js';
import { REPORT_READ_ALL_PRIVILEGES } from '../rules/reports.js';
import { parseReservationNumber } from '../rules/reservationNumbers.js';
import { buildPage, buildPageLimit, isCommonPageQuery } from './pages.js';
import {
  buildAssignments,
  buildContainsPattern,
  buildInsertValues,
  buildTextMatch,
  joinConditions,
} from './sqlFragments.js';

const SHORT_LATIN_WORD_PATTERN = /^[0-9a-zà-öø-ÿ]{1,2}$/i;
// The start of the text, white space or ASCII punctuation. The index cannot use \m or a named class.
const WORD_START_PATTERN = '(^|[\t\n -/:-@[-`{-~])';

const VERSIONED_COLUMNS = sql`
  version, editor_id, updated_at, reservation_id, title, type, body, started_at, ended_at,
  mileage_start_km, mileage_end_km, photo_ids, signature_name`;

/** The names and photos of a row of reports or report_versions, which is aliased `reports`. */
function buildRelatedColumns(reportIdColumn) {
  return sql`
    (SELECT display_name FROM users WHERE users.id = reports.editor_id) AS editor_name,
    (
      SELECT json_build_object('id', reservations.id, 'number', reservations.number, 'plate', vehicles.plate)
      FROM reservations LEFT JOIN vehicles ON vehicles.id = reservations.vehicle_id
      WHERE reservations.id = reports.reservation_id
    ) AS reservation,
    (
      SELECT coalesce(json_agg(json_build_object('id', photos.id, 'width', width, 'height', height)), '[]')
      FROM photos WHERE photos.report_id = ${reportIdColumn}
    ) AS uploaded_photos`;
}

const REPORT_COLUMNS = sql`
  id, org_id, author_id, created_at, approver_id, approved_at, approved_version, ${VERSIONED_COLUMNS},
  (SELECT display_name FROM users WHERE users.id = reports.author_id) AS author_name,
  (SELECT display_name FROM users WHERE users.id = reports.approver_id) AS approver_name,
  ${buildRelatedColumns(sql`reports.id`)}`;

/** The condition on `reports` that selects what the caller may read. */
export function buildReportScope({ actor, organization }) {
  return joinConditions([
    sql`reports.org_id = ${organization.id}`,
    !hasAnyPrivilege(actor, REPORT_READ_ALL_PRIVILEGES) && sql`reports.author_id = ${actor.userId}`,
    actor.clientId &&
      sql`EXISTS (
        SELECT FROM reservations
        WHERE reservations.id = reports.reservation_id AND reservations.client_id = ${actor.clientId}
      )`,
  ]);
}

/** The trigram index finds one or two characters only at the start of a word. */
function buildTextCondition(searchText) {
  return SHORT_LATIN_WORD_PATTERN.test(searchText)
    ? sql`reports.search_text ~ (${WORD_START_PATTERN} || normalize_search_text(${searchText}))`
    : sql`reports.search_text LIKE normalize_search_text(${buildContainsPattern(searchText)})`;
}

/**
 * Each alternative tests one indexed column of reports, so that PostgreSQL can combine the indexes. The authors and the
 * reservation are resolved first: from their ids the planner can tell a rare match from a frequent one.
 */
async function findSearchCondition({ db, organization }, searchText) {
  const reservationNumber = parseReservationNumber(searchText);
  const { authorIds, reservationId } = await db.queryRow(sql`
    SELECT
      ARRAY(
        SELECT id FROM users WHERE org_id = ${organization.id} AND ${buildTextMatch(sql`display_name`, searchText)}
      ) AS author_ids,
      (SELECT id FROM reservations WHERE org_id = ${organization.id} AND number = ${reservationNumber}) AS reservation_id`);
  const conditions = [
    buildTextCondition(searchText),
    authorIds.length > 0 && sql`reports.author_id = ANY(${authorIds})`,
    reservationId && sql`reports.reservation_id = ${reservationId}`,
  ];
  return join(conditions.filter(Boolean), ' OR ');
}

function buildDateCondition(date, timeZone) {
  const { startAt, endAt } = getDayBounds(date, timeZone);
  return sql`reports.started_at >= ${startAt} AND reports.started_at < ${endAt}`;
}

export async function findReportPage(context, query) {
  const { q, type, authorId, reservationId, date, approved, cursor, limit } = query;
  const conditions = joinConditions([
    buildReportScope(context),
    q && (await findSearchCondition(context, q)),
    type && sql`reports.type = ${type}`,
    authorId && sql`reports.author_id = ${authorId}`,
    reservationId && sql`reports.reservation_id = ${reservationId}`,
    date && buildDateCondition(date, context.organization.timeZone),
    approved === true && sql`reports.approved_at IS NOT NULL`,
    approved === false && sql`reports.approved_at IS NULL`,
    cursor && sql`(reports.started_at, reports.id) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const rows = await context.db.queryRows(
    sql`
      SELECT ${REPORT_COLUMNS} FROM reports WHERE ${conditions}
      ORDER BY reports.started_at DESC, reports.id DESC LIMIT ${buildPageLimit(limit)}`,
    { prepare: isCommonPageQuery(query) && hasAnyPrivilege(context.actor, REPORT_READ_ALL_PRIVILEGES) },
  );
  return buildPage(rows, limit, (report) => [report.startedAt, report.id]);
}

export function findReport(context, reportId) {
  return context.db.queryRow(
    sql`SELECT ${REPORT_COLUMNS} FROM reports WHERE ${buildReportScope(context)} AND reports.id = ${reportId}`,
    { prepare: true },
  );
}

/** Locks the report until the transaction ends. Returns false when the caller's scope has no such report. */
export async function lockReport(context, reportId) {
  const rowCount = await context.db.executeStatement(
    sql`SELECT FROM reports WHERE ${buildReportScope(context)} AND reports.id = ${reportId} FOR NO KEY UPDATE`,
    { prepare: true },
  );
  return rowCount === 1;
}

/** Runs an INSERT or UPDATE of one report, copies the result to report_versions and returns it. */
function writeReportVersion(db, writeStatement) {
  return db.queryRow(
    sql`
      WITH
        saved_reports AS (${writeStatement} RETURNING *),
        saved_versions AS (
          INSERT INTO report_versions (report_id, ${VERSIONED_COLUMNS})
          SELECT id, ${VERSIONED_COLUMNS} FROM saved_reports
        )
      SELECT ${REPORT_COLUMNS} FROM saved_reports AS reports`,
    { prepare: true },
  );
}

/** Returns null when the id is taken. Waits for a concurrent transaction that inserts the same id. */
export function insertReport(db, values) {
  return writeReportVersion(db, sql`INSERT INTO reports ${buildInsertValues(values)} ON CONFLICT DO NOTHING`);
}

export function updateReportContent(db, reportId, changes) {
  return writeReportVersion(
    db,
    sql`UPDATE reports SET ${buildAssignments(changes)}, version = version + 1 WHERE id = ${reportId}`,
  );
}

export function updateReportApproval(db, reportId, { approverId, approvedAt }) {
  return db.queryRow(sql`
    UPDATE reports SET approver_id = ${approverId}, approved_at = ${approvedAt}, approved_version = version
    WHERE id = ${reportId}
    RETURNING ${REPORT_COLUMNS}`);
}

export async function findReportVersionPage(db, reportId, { cursor, limit }) {
  const conditions = joinConditions([sql`report_id = ${reportId}`, cursor && sql`version < ${cursor[0]}`]);
  const rows = await db.queryRows(sql`
    SELECT ${VERSIONED_COLUMNS}, ${buildRelatedColumns(sql`reports.report_id`)}
    FROM report_versions AS reports WHERE ${conditions} ORDER BY version DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (reportVersion) => [reportVersion.version]);
}
