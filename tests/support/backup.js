// A backup and restore of a running test server, on PGlite and PostgreSQL alike: every row of every
// table, and the media store.
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

// In the order of their creation, so each comes after those that it refers to.
const TABLES = `
  SELECT relname AS name,
         (SELECT string_agg(quote_ident(attname), ',') FROM pg_attribute
          WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns,
         EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) AS "hasTriggers"
  FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY oid`;

export const backUp = async ({ db, dataDir }) => {
  const tables = await db.system.all(TABLES);
  const dumps = tables.map(
    ({ name }) => `(SELECT jsonb_agg(${name})::text FROM ${name}) AS ${name}`,
  );
  const rows = await db.system.first(`SELECT ${dumps}`);
  const media = await mkdtemp(join(dataDir, 'backup-'));
  await mkdir(join(dataDir, 'media'), { recursive: true });
  await cp(join(dataDir, 'media'), media, { recursive: true });
  return { tables, rows, media };
};

/** Ends with the housekeeping that a server does when it starts. */
export const restore = async ({ db, dataDir, keepHouse }, { tables, rows, media }) => {
  await db.system.transaction(async (sql) => {
    const setTriggers = async (state) => {
      for (const { name } of tables.filter((table) => table.hasTriggers)) {
        await sql.run(`ALTER TABLE ${name} ${state} TRIGGER USER`);
      }
    };
    await setTriggers('DISABLE');
    for (const { name } of tables.toReversed()) await sql.run(`DELETE FROM ${name}`);
    for (const { name, columns } of tables.filter((table) => rows[table.name])) {
      await sql.run(
        `INSERT INTO ${name} (${columns})
         SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, $1::text::jsonb)`,
        rows[name],
      );
    }
    await setTriggers('ENABLE');
  });
  await rm(join(dataDir, 'media'), { recursive: true, force: true });
  await cp(media, join(dataDir, 'media'), { recursive: true });
  await keepHouse();
};
