import sql, { join } from 'sql-template-tag';
import { parseReservationNumber } from '../rules/reservationNumbers.js';
import { buildTextMatch } from './sqlFragments.js';
import { buildPlateMatch } from './vehicles.js';

function findMatchingIds({ db, organization }, searchText) {
  return db.queryRow(sql`
    SELECT
      ARRAY(
        SELECT id FROM clients WHERE org_id = ${organization.id} AND ${buildTextMatch(sql`name`, searchText)}
      ) AS client_ids,
      ARRAY(
        SELECT id FROM users
        WHERE org_id = ${organization.id} AND ${buildTextMatch(sql`display_name`, searchText)}
      ) AS user_ids,
      ARRAY(SELECT id FROM vehicles WHERE org_id = ${organization.id} AND ${buildPlateMatch(searchText)}) AS vehicle_ids`);
}

/**
 * The condition that finds `searchText` in a reservation's number, addresses, client, driver or plate.
 * Names and plates are resolved first: from their ids the planner can tell a rare match from a frequent one.
 */
export async function findSearchCondition(context, searchText) {
  const { clientIds, userIds, vehicleIds } = await findMatchingIds(context, searchText);
  const number = parseReservationNumber(searchText);

  const conditions = [
    sql`reservations.search_words @@ build_search_query(${searchText})`,
    number && sql`reservations.number = ${number}`,
    clientIds.length > 0 && sql`reservations.client_id = ANY(${clientIds})`,
    userIds.length > 0 && sql`reservations.driver_id = ANY(${userIds})`,
    vehicleIds.length > 0 && sql`reservations.vehicle_id = ANY(${vehicleIds})`,
  ];
  return join(conditions.filter(Boolean), ' OR ');
}
