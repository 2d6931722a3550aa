import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { getFileDatabase } from '../support/testDatabase.js';

/** A table of distinct numbers that no other test uses. */
async function createNumberTable() {
  const db = createDatabase((await getFileDatabase()).pool);
  const table = raw(`"${randomUUID()}"`);
  await db.executeStatement(sql`CREATE TABLE ${table} (value integer PRIMARY KEY)`);

  async function listValues(reader = db) {
    const rows = await reader.queryRows(sql`SELECT value FROM ${table} ORDER BY value`);
    return rows.map(({ value }) => value);
  }
  const buildInsert = (values) => sql`INSERT INTO ${table} SELECT unnest(${values}::integer[])`;
  return { db, buildInsert, listValues };
}

describe('deferred rows', () => {
  it('are inserted with the commit', async () => {
    const { db, buildInsert, listValues } = await createNumberTable();

    await db.runTransaction((transaction) => {
      transaction.deferInsert(buildInsert, [1]);
      transaction.deferInsert(buildInsert, [2, 3]);
    });

    expect(await listValues()).toEqual([1, 2, 3]);
  });

  it('roll the whole transaction back when one is refused', async () => {
    const { db, buildInsert, listValues } = await createNumberTable();

    const commitPromise = db.runTransaction(async (transaction) => {
      await transaction.executeStatement(buildInsert([1, 2]));
      transaction.deferInsert(buildInsert, [2]);
    });

    await expect(commitPromise).rejects.toThrow('duplicate key');
    expect(await listValues()).toEqual([]);
  });
});

describe('a transaction that fails', () => {
  it('calls no commit listener', async () => {
    const { db } = await createNumberTable();
    const listener = vi.fn();

    const commitPromise = db.runTransaction((transaction) => {
      transaction.onCommit(listener);
      throw new Error('Refused');
    });

    await expect(commitPromise).rejects.toThrow('Refused');
    expect(listener).not.toHaveBeenCalled();
  });

  it('refuses the statements of a call that is still running', async () => {
    const { db, buildInsert, listValues } = await createNumberTable();
    const rollback = Promise.withResolvers();
    let lateInsertPromise;

    await db
      .runTransaction((transaction) => {
        lateInsertPromise = rollback.promise.then(() => transaction.executeStatement(buildInsert([1])));
        throw new Error('Refused');
      })
      .catch(rollback.resolve);

    await expect(lateInsertPromise).rejects.toThrow('The transaction has ended');
    expect(await listValues()).toEqual([]);
  });
});

describe("a transaction's batches", () => {
  it('each read what the previous one wrote', async () => {
    const { db, buildInsert, listValues } = await createNumberTable();
    const expectedValues = Array.from({ length: 100 }, (_, index) => index);

    async function appendValues(transaction, items) {
      const { length: storedCount } = await listValues(transaction);
      const values = items.map((_, index) => storedCount + index);
      await transaction.executeStatement(buildInsert(values));
      return values;
    }
    const values = await db.runTransaction((transaction) =>
      Promise.all(expectedValues.map(() => transaction.addToBatch(appendValues, {}))),
    );

    expect(values).toEqual(expectedValues);
  });
});
