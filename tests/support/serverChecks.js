import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { joinCompany, startTestServer } from './server.js';

/** One server for a test file. The object is filled in, and `prepare` run, before the first test. */
export const serverForFile = (options, prepare) => {
  const server = {};
  before(async () => {
    Object.assign(server, await startTestServer(options));
    await prepare?.();
  });
  after(() => server.close?.());
  return server;
};

export const assertRefused = ({ status, body }, expectedStatus, expectedCode) => {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  assert.match(body.message, /\w+ \w+/);
};

export const startCompany = async (server) => {
  const [admin, crew] = await Promise.all([server.signUp(), server.signUp()]);
  const { id: orgId } = await admin.ok('POST', '/orgs', { name: 'Sample Cleaning' });
  const membership = await joinCompany(admin, orgId, crew);
  const removeCrew = () => admin.ok('DELETE', `/orgs/${orgId}/members/${membership.id}`);
  return { admin, crew, orgId, membership, removeCrew };
};

export const isOnDisk = (server, key) =>
  existsSync(join(server.dataDir, 'media', key.slice(0, 2), key));

export const unfinishedUploads = (server) => readdirSync(join(server.dataDir, 'uploads'));

export const tableNames = async (server) =>
  (
    await server.db.system.all(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
    )
  ).map(({ tablename }) => tablename);

/** Every row of the database, as text. */
export const allRows = async (server, { except = [] } = {}) => {
  const selects = (await tableNames(server))
    .filter((table) => !except.includes(table))
    .map((table) => `SELECT '${table} ' || stored::text AS row FROM ${table} stored`);
  const rows = await server.db.system.all(`${selects.join(' UNION ALL ')} ORDER BY 1`);
  return rows.map(({ row }) => row).join('\n');
};
