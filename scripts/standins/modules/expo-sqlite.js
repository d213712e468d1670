import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { diskStep, phone, phoneFolder } from '../phone.js';

const pathOf = (name) => join(phoneFolder('documents', 'SQLite'), name);

export const openDatabaseAsync = async (name) => {
  const database = new Database(pathOf(name));
  const commit = () => {
    if (phone.isDiskFull) {
      database.exec('ROLLBACK');
      throw new Error('database or disk is full');
    }
    database.exec('COMMIT');
  };
  return {
    execAsync: async (sql) =>
      void (sql === 'COMMIT' ? diskStep('commit', commit) : database.exec(sql)),
    runAsync: async (sql, values = []) => database.prepare(sql).run(values),
    getAllAsync: async (sql, values = []) => database.prepare(sql).all(values),
    closeAsync: async () => void database.close(),
  };
};

export const deleteDatabaseAsync = async (name) => rmSync(pathOf(name));
