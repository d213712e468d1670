import { createHash } from 'node:crypto';
import { arrangeJob, notesInReport, signOffsOf } from '../../../rules/arrangeJob.js';
import { CHILD_TABLES, toRecord } from '../../../rules/records.js';
import { currentReportContents } from '../../../rules/reportContent.js';
import { safeFileName } from '../../../rules/text.js';

// What only sync needs. A private note has a file of its own.
const LEFT_OUT = new Set([
  ...['editedAt', 'editId', 'receipt', 'isDeleteRequested', 'deletionCovers', 'latestReport'],
  ...['reopenCountAtDeletion', 'remoteKey', 'signatureKey', 'fileState', 'privateNote'],
]);

const asJson = (value) =>
  JSON.stringify(value, (key, inner) => (LEFT_OUT.has(key) ? undefined : inner), 2);

// A record of an earlier release lacks the later fields. The export has no file but the server's.
const withDefaults = ({ job, ...children }) => {
  const fill = (table) => (record) => ({
    ...record,
    ...toRecord(table, record),
    fileState: 'remote',
  });
  return {
    job: fill('jobs')(job),
    ...Object.fromEntries(CHILD_TABLES.map((table) => [table, children[table].map(fill(table))])),
  };
};

const privateNotesOf = ({ job, notes }) => {
  const printed = notesInReport(notes);
  const unprinted = notes.filter((note) => !printed.includes(note));
  return [job.privateNote, ...unprinted.map((note) => `${note.createdAt}\n${note.text}`)]
    .filter(Boolean)
    .join('\n\n');
};

/**
 * One job's folder: its `path`, the `texts` to write by name, and the stored `files`, each
 * `{name, key, sha256}`. `report` is the latest one's file, with whether it `isOutOfDate`.
 */
export const planJobFolder = (rows) => {
  const view = arrangeJob(withDefaults(rows));
  const { job } = view;
  // References repeat across a crew, so the name carries the job's id too.
  const path = `jobs/${safeFileName(job.reference)}-${job.id}`;
  const photos = view.photos.map((photo) => ({ ...photo, file: `photos/${photo.number}.jpg` }));
  const signOffs = signOffsOf(view).map((signOff, index) => ({
    ...signOff,
    isReplaced: view.otherOutcomes.includes(signOff) && !signOff.isExtra,
    file: signOff.type === 'signed' ? `signatures/${index + 1}.png` : null,
  }));
  const latest = job.latestReport;
  const keys = currentReportContents(view).map((text) =>
    createHash('sha256').update(text).digest('hex'),
  );
  const report = latest && {
    ...latest,
    file: `report-v${latest.version}.pdf`,
    isOutOfDate: !keys.includes(latest.contentKey),
  };

  const record = { job, photos, signOffs, notes: notesInReport(view.notes), report };
  const privateNotes = privateNotesOf(view);
  return {
    path,
    report,
    texts: {
      'job.json': asJson({ ...record, completions: rows.seals }),
      ...(privateNotes && { 'private-notes.txt': privateNotes }),
    },
    files: [...photos, ...signOffs, report]
      .filter((each) => each?.file)
      .map(({ file, sha256, remoteKey, signatureKey }) => ({
        name: file,
        key: remoteKey ?? signatureKey,
        sha256,
      })),
  };
};
