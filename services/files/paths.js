// A file's place follows from its record's ids, within the user's folder. No path is stored with
// a record, so nothing breaks when the system moves that folder.
import { joinUri } from '../../device/files';
import { PHOTO_COPIES } from '../../rules/limits';
import { safeFileName } from '../../rules/text';

export const CAMERA_FOLDER = 'camera';
export const SCRATCH_FOLDER = 'scratch';
export const EXPORT_PATH = `${SCRATCH_FOLDER}/company-jobs.zip`;

export const fileUri = (workspace, path) => joinUri(workspace.folderUri, path);

export const jobFolder = (jobId) => `jobs/${jobId}`;

export const cameraFilePath = (photo) => `${CAMERA_FOLDER}/${photo.id}.jpg`;

/** `copy` is 'original', 'print' or 'small'. */
export const photoPath = (photo, copy) => `${jobFolder(photo.jobId)}/${photo.id}-${copy}.jpg`;

export const allPhotoPaths = (photo) => [
  cameraFilePath(photo),
  ...Object.keys(PHOTO_COPIES).map((copy) => photoPath(photo, copy)),
];

export const signaturePath = (outcome) => `${jobFolder(outcome.jobId)}/${outcome.id}.png`;

/** Each report has a folder, so the file can carry the name that its reader sees. */
export const reportFolder = (report) => `${jobFolder(report.jobId)}/${report.id}`;

export const reportPath = (report) =>
  `${reportFolder(report)}/${safeFileName((report.fileName ?? 'Report').replace(/\.pdf$/i, ''))}.pdf`;
