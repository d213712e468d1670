// npm run report -- JOB.json OUT.pdf [--compact] [--letter]
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { fileUri, reportPath } from '../../services/files/paths.js';
import { generateReport } from '../../services/report/generateReport.js';
import { closeWorkspace, openWorkspace } from '../../services/workspace.js';
import { locale } from '../standins/modules/expo-localization.js';
import { closePrinter, openPrinter } from '../standins/modules/expo-print.js';
import { switchToNewPhone } from '../standins/phone.js';
import { importJob } from './importJob.js';
import { readJobFile } from './jobFile.js';

const USAGE = 'Usage: npm run report -- JOB.json OUT.pdf [--compact] [--letter]';

const readArguments = () => {
  const { values, positionals } = parseArgs({
    options: { compact: { type: 'boolean' }, letter: { type: 'boolean' } },
    allowPositionals: true,
  });
  // npm runs a script in the project's folder, whichever one it was called from.
  const [jobPath, outPath] = positionals.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  if (positionals.length !== 2 || jobPath === outPath) throw new Error(USAGE);
  return { ...values, jobPath, outPath };
};

const main = async () => {
  const { jobPath, outPath, compact, letter } = readArguments();
  const content = readJobFile(jobPath);
  locale.regionCode = letter ? 'US' : 'GB';
  switchToNewPhone();
  const workspace = await openWorkspace(randomUUID());
  const [jobId] = await Promise.all([importJob(workspace, content), openPrinter()]);
  const report = await generateReport(workspace, jobId, { format: compact ? 'compact' : 'full' });
  mkdirSync(dirname(outPath), { recursive: true });
  copyFileSync(new URL(fileUri(workspace, reportPath(report))), outPath);
  await closeWorkspace(workspace);
  const size = `${(report.byteSize / 1e6).toFixed(2)} MB`;
  console.log(`${outPath}: photos ${report.photoCount}, pages ${report.pageCount}, ${size}`);
};

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await closePrinter();
}
