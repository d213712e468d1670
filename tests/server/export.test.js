import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { serverForFile, startCompany, unfinishedUploads } from '../support/serverChecks.js';
import { aNote, aReport, measure, sampleFile, syncWholeJob } from '../support/serverRecords.js';
import { unzip } from '../support/zip.js';

const server = serverForFile();

test('each filtered job has a folder with its whole record, and text stays text', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job, files } = await syncWholeJob(crew, {
    orgId,
    reference: '../INV/2027:04 É',
    customerName: '=1+1',
    customerPhone: '+44 20 7946 0000',
    siteAddress: 'Flat "A",\nÉcole',
    privateNote: 'Key safe 4471',
  });
  const [latest, bytes] = [aReport(job, { version: 2 }), sampleFile('report', 300_000)];
  await crew.push(
    ['reports', latest],
    ['notes', aNote(job, { text: 'Alarm 9902', inReport: false })],
  );
  await crew.upload('report', latest.id, bytes);
  await syncWholeJob(admin, { orgId });

  const zipBytes = await admin.ok('GET', `/org/export?member=${crew.id}`);
  const zip = await unzip(zipBytes);
  const folder = `jobs/INV-2027-04 É-${job.id}`;
  const names = [
    'job.json',
    'private-notes.txt',
    'photos/B1.jpg',
    'signatures/1.png',
    'report-v2.pdf',
    'SHA256SUMS',
  ];
  assert.deepEqual(Object.keys(zip), [
    ...names.map((name) => `${folder}/${name}`),
    'jobs.csv',
    'missing.txt',
  ]);
  const [json, privateNotes, photo, signature, report, sums] = Object.values(zip);
  assert.deepEqual([photo, signature, report], [files.photo, files.signature, bytes]);
  assert.ok(zipBytes.includes(Buffer.from(Uint32Array.of(crc32(bytes), bytes.length).buffer)));
  assert.equal(String(sums), `${measure(files.photo).sha256}  photos/B1.jpg\n`);

  const record = JSON.parse(json);
  assert.deepEqual(
    [
      record.job.status,
      record.notes.map(({ text }) => text),
      record.signOffs[0].signerName,
      record.photos.length,
    ],
    ['completed', ['Sample note'], 'Sample Customer', 2],
  );
  assert.match(String(privateNotes), /4471.*9902/s);
  assert.doesNotMatch(`${json}${zip['jobs.csv']}`, /Key safe|Alarm/);
  assert.match(String(zip['jobs.csv']), /"'=1\+1","'\+44 20 7946 0000",,"Flat ""A"",\nÉcole"/);
  assert.match(String(zip['jobs.csv']), /report-v2.pdf",".*","yes",".*",1\r\n$/);
  assert.deepEqual(unfinishedUploads(server), []);
});

test('a file that is lost or was never uploaded is listed, and the ZIP is whole', async () => {
  const { admin, orgId } = await startCompany(server);
  const { job, keys, files } = await syncWholeJob(admin, { orgId });
  await admin.push(['reports', aReport(job, { version: 2 })]);
  rmSync(join(server.dataDir, 'media', keys.signature.slice(0, 2), keys.signature));
  const zip = await unzip(await admin.ok('GET', '/org/export'));
  const folder = `jobs/${job.reference}-${job.id}`;
  assert.deepEqual(zip[`${folder}/photos/B1.jpg`], files.photo);
  assert.deepEqual(zip[`${folder}/report-v1.pdf`], files.report);
  assert.match(String(zip['jobs.csv']), /report-v1\.pdf/);
  assert.deepEqual(
    String(zip['missing.txt']).trim().split('\n'),
    ['photos/A1.jpg', 'signatures/1.png', 'report-v2.pdf'].map(
      (name) => `Not on the server: ${folder}/${name}`,
    ),
  );
});
