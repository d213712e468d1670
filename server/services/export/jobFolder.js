import { createHash } from 'node:crypto';
import { arrangeJob, notesInReport, signOffsOf } from '../../../rules/arrangeJob.js';
import { CHILD_TABLES, toRecord } from '../../../rules/records.js';
import { currentReportContents } from '../../../rules/reportContent.js';
import { byNewestReport } from '../../../rules/reports.js';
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

// If the latest version never left its phone, the latest that did is better than none.
const latestReports = (reports) => {
  const newestFirst = [...reports].sort(byNewestReport);
  const uploaded = newestFirst.find(({ remoteKey }) => remoteKey);
  const missing = newestFirst.find(({ version }) => version > (uploaded?.version ?? 0));
  return [missing, uploaded].filter(Boolean);
};

/**
 * One job's folder: its `path`, the `texts` to write by name, and the stored `files`, each
 * `{name, key, sha256}`. Each of `reports` has its `file`, and whether it `isOutOfDate`.
 */
export const planJobFolder = (rows) => {
  const view = arrangeJob(withDefaults(rows));
  const { job } = view;
  // References repeat across a crew, so the name carries the job's id too.
  const path = `jobs/${safeFileName(job.reference)}-${job.id}`;
  const photos = view.photos.map((photo) => ({ ...photo, file: `photos/${photo.number}.jpg` }));
  const signOffs = signOffsOf(view).map((signOff, index) => ({
    ...signOff,
    isReplaced: Boolean(signOff.isReplaced),
    file: signOff.type === 'signed' ? `signatures/${index + 1}.png` : null,
  }));
  const keys = currentReportContents(view).map((text) =>
    createHash('sha256').update(text).digest('hex'),
  );
  const reports = latestReports(rows.reports).map((report) => ({
    ...report,
    file: `report-v${report.version}.pdf`,
    isOutOfDate: !keys.includes(report.contentKey),
  }));

  const record = { job, photos, signOffs, notes: notesInReport(view.notes), reports };
  const privateNotes = privateNotesOf(view);
  return {
    path,
    reports,
    texts: {
      'job.json': asJson({ ...record, completions: rows.seals }),
      ...(privateNotes && { 'private-notes.txt': privateNotes }),
    },
    files: [...photos, ...signOffs, ...reports]
      .filter(({ file }) => file)
      .map(({ file, sha256, remoteKey, signatureKey }) => ({
        name: file,
        key: remoteKey ?? signatureKey,
        sha256,
      })),
  };
};
