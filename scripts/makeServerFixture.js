// Keeps what this release's server stores, for later releases to open:
//   scripts/ci/with-services.sh node scripts/makeServerFixture.js
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { joinCompany, startTestServer } from '../tests/support/server.js';
import { aJob, deleted, sampleFile, syncWholeJob } from '../tests/support/serverRecords.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const folder = fileURLToPath(new URL(`../tests/fixtures/server-${version}`, import.meta.url));

const fillWithSamples = async (server) => {
  const [admin, crew] = [await server.signUp('Sample Admin'), await server.signUp('Sample Crew')];
  const { id: orgId } = await admin.ok('POST', '/orgs', { name: 'Sample Cleaning' });
  await admin.upload('logo', orgId, sampleFile('logo'));
  await joinCompany(admin, orgId, crew);
  await crew.push(['jobs', deleted(aJob())], ['jobs', aJob({ reference: 'Personal' })]);
  await server.purgeDeleted();
  const { job } = await syncWholeJob(crew, { orgId, customerName: 'Élodie Sample' });
  await admin.ok('POST', `/org/jobs/${job.id}/reopen`);
  return { admin: admin.email, crew: crew.email, pulled: await crew.pull() };
};

// Plain statements, which PGlite can run too: no psql commands, and no settings that outlast them.
const dumpDatabase = (url) =>
  String(execFileSync('pg_dump', ['--no-owner', '--inserts', url]))
    .replace(/^(\\|--).*\n/gm, '')
    .replace(/^SET (\w+ = .*;)$/gm, 'SET LOCAL $1')
    .replace("'search_path', '', false", "'search_path', '', true")
    .replace(/\n{3,}/g, '\n\n');

if (!process.env.TEST_DATABASE_URL) throw new Error('Run this through with-services.sh.');
if (existsSync(folder)) throw new Error(`${folder} exists. A release's data is never rewritten.`);

const server = await startTestServer();
try {
  const expected = await fillWithSamples(server);
  await server.db.system.run('TRUNCATE sessions, tokens, rate_limits');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'database.sql'), dumpDatabase(server.settings.DATABASE_URL));
  writeFileSync(join(folder, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
  cpSync(join(server.dataDir, 'media'), join(folder, 'media'), { recursive: true });
} finally {
  await server.close();
}
