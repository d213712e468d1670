import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import yazl from 'yazl';
import { safeFileName } from '../../rules/text.js';
import { listCompanyJobs } from './companyJobs.js';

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
};

// References repeat across a crew, so the name carries the job's id too.
const reportPath = ({ id, reference, latestReport }) =>
  `reports/${safeFileName(reference)}-v${latestReport.version}-${id}.pdf`;

/**
 * A ZIP of jobs.csv and each job's latest report, as a stream. Jobs are read a page at a time and
 * reports are opened one at a time, as fast as the receiver takes them.
 */
export const exportJobs = async ({ db, store }, userId, filters) => {
  const readPage = (cursor) =>
    db.asUser(userId, (sql) => listCompanyJobs(sql, { ...filters, cursor }));
  // Read before anything is sent, so a refusal is still an ordinary answer.
  const firstPage = await readPage(null);

  const zip = new yazl.ZipFile();
  const output = new PassThrough();
  const abort = (error) => output.destroy(error);
  zip.on('error', abort).outputStream.pipe(output);

  // A spreadsheet would run text that starts with = + - or @ as a formula.
  const csv = stringify({
    header: true,
    columns: COLUMNS,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  let source = csv;
  output.on('close', () => source.destroy());

  const addReport = (path, key) =>
    zip.addReadStreamLazy(path, { compress: false }, (give) =>
      store.read(key).then((stream) => {
        source = stream.on('error', abort);
        if (output.destroyed) stream.destroy();
        else give(null, stream);
      }, abort),
    );

  const rows = async function* () {
    for (let page = firstPage; page; page = page.cursor && (await readPage(page.cursor))) {
      for (const job of page.jobs) {
        const key = job.latestReport?.remoteKey;
        if (key) addReport(reportPath(job), key);
        yield { ...job, reportFile: key && reportPath(job) };
      }
    }
    zip.end();
  };

  zip.addReadStream(csv, 'jobs.csv');
  pipeline(rows, csv).catch(abort);
  return output;
};
