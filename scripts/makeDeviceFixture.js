// Writes tests/fixtures/device-VERSION: one user's database and files as this release stores them.
// Run it once for each release that changes them:
// node --import ./scripts/standins/register.js scripts/makeDeviceFixture.js
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeProfile } from '../services/account/profile.js';
import { setMarks } from '../services/photos/editPhoto.js';
import { generateReport } from '../services/report/generateReport.js';
import { completeJob, reopenPersonalJob } from '../services/signOff/completion.js';
import { recordRefusal } from '../services/signOff/outcomes.js';
import { closeWorkspace } from '../services/workspace.js';
import { holdPhotoQueue, openNewPhone, shoot, sign, startJob } from '../tests/support/worker.js';
import { phone } from './standins/phone.js';

const workspace = await openNewPhone('00000000-0000-4000-8000-000000000001');
await workspace.db.write((sql) =>
  writeProfile(sql, { email: 'worker@example.com', displayName: 'Sample Worker' }),
);

const done = await startJob(workspace, {
  reference: 'SAMPLE-1',
  customerName: 'Élodie Sample',
  notes: 'Sample note',
  privateNote: 'Sample code',
});
const before = await shoot(workspace, done, 'before', {
  caption: 'Kitchen',
  takenAt: '2027-01-06T09:02:11.000+01:00',
});
await setMarks(workspace, before.id, [{ x: 0.25, y: 0.5, radius: 0.1 }]);
await sign(workspace, done, { stage: 'beforeWork' });
await shoot(workspace, done, 'after', { caption: 'Kitchen', pairedWith: before.id });
await recordRefusal(workspace, done.id, {
  signerName: 'Élodie Sample',
  refusalReason: 'Customer left',
});
await sign(workspace, done, { replace: true });
await completeJob(workspace, done.id);
await reopenPersonalJob(workspace, done.id, { reason: 'Sample reason' });
await completeJob(workspace, done.id);
await generateReport(workspace, done.id);

// A shot that was still in the queue when the app was updated.
const release = holdPhotoQueue();
await shoot(workspace, await startJob(workspace, { reference: 'SAMPLE-2' }), 'before');
await workspace.drafts.write({ name: 'newJob' }, { customerName: 'Half typed' });
await workspace.db.read((sql) => sql.all('PRAGMA wal_checkpoint(TRUNCATE)'));

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
cpSync(join(phone.root, 'documents'), `tests/fixtures/device-${version}`, {
  recursive: true,
  force: false,
  errorOnExist: true,
  filter: (path) => !/-(wal|shm)$/.test(path),
});
release();
await closeWorkspace(workspace);
