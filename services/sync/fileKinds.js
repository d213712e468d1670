import { photoPath, reportPath, signaturePath } from '../files/paths';

/** For each kind of file: its record's table, the field that takes its key, and where it is kept. */
export const FILE_KINDS = {
  photo: {
    table: 'photos',
    keyField: 'remoteKey',
    pathOf: (photo) => photoPath(photo, 'original'),
  },
  signature: { table: 'outcomes', keyField: 'signatureKey', pathOf: signaturePath },
  report: { table: 'reports', keyField: 'remoteKey', pathOf: reportPath },
};
