import sql from 'sql-template-tag';
import { buildMatchesSelect, listAttentionRules } from './reservationAlerts.js';
import { buildReservationScope, buildReservationSelect } from './reservations.js';

/** The `limit` most urgent reservations that need attention, and the count of all of them. */
export async function findAttentionReservations(context, limit) {
  const matchesSelect = buildMatchesSelect(
    context,
    buildReservationScope(context),
    listAttentionRules(context),
  );
  const matches = await context.db.queryRows(sql`
    SELECT id, count(*) OVER () AS total_count FROM (${matchesSelect}) AS matches
    GROUP BY id, start_at ORDER BY min(rule_index), start_at, id LIMIT ${limit}`);
  if (matches.length === 0) return { items: [], totalCount: 0 };

  const ids = matches.map((match) => match.id);
  const items = await context.db.queryRows(sql`
    ${buildReservationSelect(context)}
    WHERE reservations.id = ANY(${ids}) ORDER BY array_position(${ids}, reservations.id)`);
  return { items, totalCount: matches[0].totalCount };
}

/** The caller's trip in progress, or else their earliest assigned trip whose window has not passed. */
export function findNextTrip(context) {
  const source = sql`(
    SELECT * FROM reservations
    WHERE ${buildReservationScope(context)} AND driver_id = ${context.actor.userId}
      AND (status = 'in_progress' OR (status = 'assigned' AND end_at > ${context.now}))
    ORDER BY status = 'in_progress' DESC, start_at LIMIT 1)`;
  return context.db.queryRow(buildReservationSelect(context, source));
}
