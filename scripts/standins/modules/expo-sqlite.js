import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { diskStep, phone, phoneFolder } from '../phone.js';

const pathOf = (name) => join(phoneFolder('documents', 'SQLite'), name);

// A test can kill the app, but not cut the power, so it need not wait for the disk. A benchmark does.
const withoutWaiting = (sql) =>
  process.env.NODE_TEST_CONTEXT ? sql.replace('synchronous = FULL', 'synchronous = OFF') : sql;

export const openDatabaseAsync = async (name) => {
  const database = new Database(pathOf(name));
  // Tests repeat a few statements very often. A benchmark prepares each anew, as a phone does.
  const prepared = new Map();
  const prepare = (sql) => {
    if (!process.env.NODE_TEST_CONTEXT) return database.prepare(sql);
    if (!prepared.has(sql)) prepared.set(sql, database.prepare(sql));
    return prepared.get(sql);
  };
  const commit = () => {
    if (phone.isDiskFull) {
      database.exec('ROLLBACK');
      throw new Error('database or disk is full');
    }
    database.exec('COMMIT');
  };
  return {
    execAsync: async (sql) =>
      void (sql === 'COMMIT' ? diskStep('commit', commit) : database.exec(withoutWaiting(sql))),
    runAsync: async (sql, values = []) => prepare(sql).run(values),
    getAllAsync: async (sql, values = []) => prepare(sql).all(values),
    closeAsync: async () => void database.close(),
  };
};

export const deleteDatabaseAsync = async (name) => rmSync(pathOf(name));
