import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { listCompanyJobs, readJobChildren } from '../companyJobs.js';
import { planJobFolder } from './jobFolder.js';
import { openSpool } from './spool.js';
import { writeZip } from './zip.js';

const COLUMNS = {
  reference: 'Reference',
  day: 'Date',
  status: 'Status',
  serviceType: 'Service',
  workerName: 'Worker',
  customerName: 'Customer',
  customerPhone: 'Phone',
  customerEmail: 'Email',
  siteAddress: 'Site address',
  itemDescription: 'Item or vehicle',
  beforeCount: 'Before photos',
  afterCount: 'After photos',
  completedAt: 'Completed at',
  reportFile: 'Report',
  id: 'Job id',
  reportOutOfDate: 'Report out of date',
  folder: 'Folder',
  missingCount: 'Missing files',
};

// A spreadsheet would run text that starts with = + - or @ as a formula.
const CSV = {
  columns: COLUMNS,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

const entriesOfJob = async function* (store, rows, lists) {
  const { path, texts, files, reports } = planJobFolder(rows);
  for (const [name, content] of Object.entries(texts)) yield { path: `${path}/${name}`, content };
  const included = [];
  for (const file of files) {
    if (file.key && (await store.sizeOf(file.key)) !== null) {
      included.push(file);
      yield { path: `${path}/${file.name}`, content: () => store.read(file.key) };
    } else await lists.missing.add(`Not on the server: ${path}/${file.name}\n`);
  }
  const sums = included
    .filter(({ sha256 }) => sha256)
    .map((file) => `${file.sha256}  ${file.name}\n`);
  if (sums.length > 0) yield { path: `${path}/SHA256SUMS`, content: sums.join('') };

  const report = reports.find(({ file }) => included.some(({ name }) => name === file));
  const line = {
    ...rows.job,
    reportFile: report && `${path}/${report.file}`,
    reportOutOfDate: report && (report.isOutOfDate ? 'yes' : 'no'),
    folder: path,
    missingCount: files.length - included.length,
  };
  await lists.csv.add(stringify([line], CSV));
  return line.missingCount;
};

/**
 * A ZIP with a folder for each job, jobs.csv, and missing.txt if any file is, as a stream. One page
 * of jobs and one file are read at a time, as fast as the receiver takes them.
 */
export const exportJobs = async ({ db, store, uploadsDir }, userId, filters) => {
  const readPage = (cursor) =>
    db.asUser(userId, (sql) => listCompanyJobs(sql, { ...filters, cursor }));
  // Read before anything is sent, so a refusal is still an ordinary answer.
  const firstPage = await readPage(null);

  const entries = async function* (csv, missing) {
    await csv.add(stringify([], { ...CSV, header: true, bom: true }));
    let missingCount = 0;
    for (let page = firstPage; page; page = page.cursor && (await readPage(page.cursor))) {
      for (const job of page.jobs) {
        const children = await db.asUser(userId, (sql) => readJobChildren(sql, job.id));
        // A job that was purged since its page was read has no rows.
        if (children)
          missingCount += yield* entriesOfJob(store, { job, ...children }, { csv, missing });
      }
    }
    yield { path: 'jobs.csv', content: csv.read };
    if (missingCount > 0) yield { path: 'missing.txt', content: missing.read };
  };

  const bytes = async function* () {
    const spools = await Promise.all([1, 2, 3].map(() => openSpool(uploadsDir)));
    const [csv, missing, directory] = spools;
    try {
      yield* writeZip(entries(csv, missing), directory);
    } finally {
      await Promise.all(spools.map((spool) => spool.close()));
    }
  };
  return Readable.from(bytes(), { objectMode: false });
};
