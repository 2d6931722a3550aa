import sql from 'sql-template-tag';

export async function pingDatabase(db) {
  await db.executeStatement(sql`SELECT 1`);
}
