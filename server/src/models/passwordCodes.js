import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';

export async function insertPasswordCode(db, values) {
  await db.executeStatement(sql`INSERT INTO password_codes ${buildInsertValues(values)}`);
}

export function findUnexpiredPasswordCode(db, codeHash, now) {
  return db.queryRow(
    sql`SELECT user_id FROM password_codes WHERE code_hash = ${codeHash} AND expires_at > ${now}`,
  );
}

/** Returns false when the code is already gone. */
export async function deletePasswordCode(db, codeHash) {
  return (await db.executeStatement(sql`DELETE FROM password_codes WHERE code_hash = ${codeHash}`)) === 1;
}

export async function deleteUserPasswordCodes(db, userIds) {
  await db.executeStatement(sql`DELETE FROM password_codes WHERE user_id = ANY(${userIds})`);
}

export async function deleteExpiredPasswordCodes(db, now) {
  await db.executeStatement(sql`DELETE FROM password_codes WHERE expires_at <= ${now}`);
}
