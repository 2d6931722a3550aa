-- A client, user or vehicle belongs to one organization. Without these statistics the planner multiplies the two
-- selectivities, expects almost no row, and reads an organization's whole history to sort it.
CREATE STATISTICS reservations_organization_statistics (dependencies)
  ON org_id, client_id, requester_id, driver_id, vehicle_id FROM reservations;
CREATE STATISTICS reports_organization_statistics (dependencies) ON org_id, author_id FROM reports;

CREATE INDEX absences_start_index ON absences (org_id, from_date, id);
