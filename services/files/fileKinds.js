import { allPhotoPaths, photoPath, reportFolder, reportPath, signaturePath } from './paths';

/**
 * For each kind in the `files` view: its record's table, the field that takes its key, where the
 * file that is uploaded is kept, and every path that belongs to it.
 */
export const FILE_KINDS = {
  photo: {
    table: 'photos',
    keyField: 'remoteKey',
    pathOf: (photo) => photoPath(photo, 'original'),
    allPathsOf: allPhotoPaths,
  },
  signature: {
    table: 'outcomes',
    keyField: 'signatureKey',
    pathOf: signaturePath,
    allPathsOf: (outcome) => [signaturePath(outcome)],
  },
  report: {
    table: 'reports',
    keyField: 'remoteKey',
    pathOf: reportPath,
    allPathsOf: (report) => [reportFolder(report)],
  },
};
