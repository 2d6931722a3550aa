import sql from 'sql-template-tag';

export async function deleteExpiredRateLimits(db, now) {
  await db.executeStatement(sql`DELETE FROM rate_limits WHERE expire < ${now.getTime()}`);
}
