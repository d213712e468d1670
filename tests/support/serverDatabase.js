import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { setFlagsFromString } from 'node:v8';
import lockfile from 'proper-lockfile';
import { connect, openDatabase } from '../../server/database/openDatabase.js';

// A test file ends before the seconds spent optimising PGlite's WebAssembly pay off. A benchmark does not.
if (process.env.NODE_TEST_CONTEXT)
  setFlagsFromString('--no-wasm-dynamic-tiering --no-wasm-tier-up');

const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const CREATE_ROLE = `DO $$ BEGIN CREATE ROLE job_photo_user NOLOGIN;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL; END $$`;

const runScript = async (config, script) => {
  const driver = await connect(config);
  await driver.transaction((transaction) => transaction.exec(script)).finally(driver.close);
};

const WAIT_FOR_LOCK = {
  realpath: false,
  stale: 60_000,
  retries: { retries: 600, factor: 1, minTimeout: 200 },
};

// Creating a PGlite database takes seconds, so tests copy one that `fill` has made before.
const copyTemplate = async (name, fill, dataDir) => {
  const cache = inProject('node_modules/.cache/test-databases');
  const template = join(cache, name);
  await mkdir(cache, { recursive: true });
  // One process makes it while the others wait.
  const unlock = await lockfile.lock(template, WAIT_FOR_LOCK);
  if (!existsSync(template)) {
    const unfinished = await mkdtemp(`${template}-`);
    await fill(unfinished);
    await rename(unfinished, template);
  }
  await unlock();
  cpSync(template, dataDir, { recursive: true });
};

const copyEmpty = (dataDir) =>
  copyTemplate('empty', (folder) => runScript({ dataDir: folder }, CREATE_ROLE), dataDir);

const copyMigrated = (dataDir) => {
  const migrations = inProject('server/migrations');
  const hash = createHash('sha256');
  for (const name of readdirSync(migrations)) hash.update(readFileSync(join(migrations, name)));
  const migrate = async (folder) => {
    await copyEmpty(folder);
    await (await openDatabase({ dataDir: folder })).close();
  };
  return copyTemplate(hash.digest('hex').slice(0, 16), migrate, dataDir);
};

const asSuperuser = async (...statements) => {
  const driver = await connect({ databaseUrl: process.env.TEST_DATABASE_URL });
  try {
    for (const statement of statements) await driver.query(statement);
  } finally {
    await driver.close();
  }
};

/** An empty PostgreSQL database whose owner has no special rights, as an operator would set it up. */
export const createPostgresDatabase = async ({ withRole = true } = {}) => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const password = randomUUID();
  await asSuperuser(
    CREATE_ROLE,
    `CREATE ROLE ${name} LOGIN PASSWORD '${password}' ${withRole ? 'IN ROLE job_photo_user' : ''}`,
    `CREATE DATABASE ${name} OWNER ${name}`,
  );
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
    username: name,
    password,
    pathname: name,
  });
  return {
    env: { DATABASE_URL: url.href },
    drop: () => asSuperuser(`DROP DATABASE ${name} WITH (FORCE)`, `DROP ROLE ${name}`),
  };
};

/** The settings for a fresh database, and how to drop it. */
export const prepareDatabase = async (dataDir, dump) => {
  if (process.env.TEST_DATABASE_URL) {
    const database = await createPostgresDatabase();
    if (dump) await runScript({ databaseUrl: database.env.DATABASE_URL }, dump);
    return database;
  }
  await (dump ? copyEmpty : copyMigrated)(dataDir);
  if (dump) await runScript({ dataDir }, dump);
  return { env: {}, drop: async () => {} };
};
