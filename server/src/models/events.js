import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';

export async function insertEvent(db, event) {
  await db.executeStatement(sql`INSERT INTO events ${buildInsertValues(event)}`, { prepare: true });
}
