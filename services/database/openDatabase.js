import { openSqlite } from '../../device/sqlite';
import { Problem } from '../../rules/problems';
import { createSerialQueue } from '../../utils/serialQueue';
import { MIGRATIONS } from './migrations';
import { createStatements } from './statements';

// Ids are random, so a pulled page touches every part of each index.
const CACHE_KILOBYTES = 16_000;

const inTransaction = async (connection, task) => {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do so twice.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};

const migrate = async (connection, sql) => {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new Problem('dataFromNewerApp');
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await inTransaction(connection, async () => {
      await MIGRATIONS[next](sql);
      await sql.script(`PRAGMA user_version = ${next + 1}`);
    });
  }
};

/**
 * One connection behind one queue, because expo-sqlite lets overlapping transactions mix.
 * `read` and `write` give their task the statements; a task must not call either again.
 */
export const openDatabase = async (name) => {
  const connection = await openSqlite(name);
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;
     PRAGMA secure_delete = ON; PRAGMA cache_size = -${CACHE_KILOBYTES};`,
  );
  const sql = createStatements(connection);
  await migrate(connection, sql);

  const enqueue = createSerialQueue();
  const listeners = new Set();
  const announceChange = () => listeners.forEach((listener) => listener());

  return {
    read: (task) => enqueue(() => task(sql)),
    write: async (task) => {
      const result = await enqueue(() => inTransaction(connection, () => task(sql)));
      announceChange();
      return result;
    },
    /** Empties SQLite's log, which holds the pages of text that has been deleted or replaced. */
    eraseOldPages: () => enqueue(() => sql.script('PRAGMA wal_checkpoint(TRUNCATE)')),
    announceChange,
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.closeAsync()),
  };
};
