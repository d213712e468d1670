import pg from 'pg';
import { SetupError } from '../config.js';

export const connectPostgres = async (connectionString) => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails the query that is using it, and the pool replaces it. Without
  // listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('SELECT 1').catch(async (error) => {
    await pool.end();
    throw new SetupError(`DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });

  const transaction = async (work) => {
    const client = await pool.connect();
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await work({
        query: (text, values) => client.query(text, values),
        exec: (script) => client.query(script),
      });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  };

  return {
    query: (text, values) => pool.query(text, values),
    transaction,
    close: () => pool.end(),
  };
};
