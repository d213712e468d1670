import { loadReceipts } from '../services/receipts.js';
import { migrate } from './migrate.js';
import { statements } from './statements.js';

// Loaded on demand: the embedded database is large, and a real server never needs it.
export const connect = async ({ databaseUrl, dataDir }) =>
  databaseUrl
    ? (await import('./postgres.js')).connectPostgres(databaseUrl)
    : (await import('./embedded.js')).openEmbedded(dataDir);

/**
 * `asUser` runs a transaction under that user's row rules. `system` is outside them, and is only
 * for credentials, rate limits and housekeeping.
 */
export const openDatabase = async (config) => {
  const driver = await connect(config);
  await migrate(driver).catch(async (error) => {
    await driver.close();
    throw error;
  });
  const transaction = (work) => driver.transaction((connection) => work(statements(connection)));
  // One at a time for each user, so that no account can take all the connections.
  const turns = new Map();
  const asUser = (userId, work) => {
    const run = () =>
      transaction(async (sql) => {
        await sql.run(
          "SELECT set_config('role', 'job_photo_user', true), set_config('app.user_id', $1, true)",
          userId,
        );
        return work(sql);
      });
    const turn = (turns.get(userId) ?? Promise.resolve()).then(run, run);
    turns.set(userId, turn);
    return turn.finally(() => turns.get(userId) === turn && turns.delete(userId));
  };
  const system = { ...statements(driver), transaction };
  return { asUser, system, receiptFor: await loadReceipts(system), close: driver.close };
};
