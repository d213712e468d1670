import { arrangeJob } from '../../rules/arrangeJob';
import { Problem } from '../../rules/problems';
import { byNewestReport } from '../../rules/reports';
import { isAdmin, readActiveMembership } from '../account/membership';
import { readJobRows } from '../database/jobRows';
import { SYNC_STATE_COLUMNS, UPLOAD_STATE_COLUMN } from '../database/outbox';
import { cameraFilePath, fileUri, jobFolder, photoPath, signaturePath } from '../files/paths';
import { readLetterhead } from '../letterhead/business';
import { readCrewDetails } from './crewCopies';

const withFiles = (workspace, jobId) => {
  // Joined once a job: URL parsing for each of 300 files would show on a phone.
  const folder = jobFolder(jobId);
  const folderUri = fileUri(workspace, folder);
  return (photo) => {
    const uriOf = (copy) => folderUri + photoPath(photo, copy).slice(folder.length);
    return {
      ...photo,
      failure: workspace.photoQueue.failureOf(photo),
      // The shot as the camera gave it, to show until its copies are made.
      cameraUri: photo.fileState === 'captured' ? fileUri(workspace, cameraFilePath(photo)) : null,
      thumbnailUri: photo.fileState === 'ready' || photo.hasThumbnail ? uriOf('small') : null,
      uris:
        photo.fileState === 'ready'
          ? { original: uriOf('original'), print: uriOf('print'), small: uriOf('small') }
          : null,
    };
  };
};

const withSignature = (workspace) => (outcome) => ({
  ...outcome,
  signatureUri:
    outcome.type === 'signed' && outcome.fileState === 'ready'
      ? fileUri(workspace, signaturePath(outcome))
      : null,
});

const COLUMNS = { jobs: `*, ${SYNC_STATE_COLUMNS}`, photos: `*, ${UPLOAD_STATE_COLUMN}` };

const canReopen = async (sql, job, isOwn) =>
  job.status === 'completed' && (job.orgId ? isAdmin(await readActiveMembership(sql)) : isOwn);

/** A job with all that belongs to it, as the screens and the report show it. */
export const readJob = async (sql, workspace, jobId) => {
  const [rows] = await readJobRows(sql, [jobId], COLUMNS);
  if (!rows || rows.job.deleted || rows.job.isHandingOver) throw new Problem('jobNotFound');
  const outcomes = rows.outcomes.map(withSignature(workspace));
  const { job, photos, ...view } = arrangeJob({ ...rows, outcomes });
  const isOwn = job.ownerId === workspace.userId;
  return {
    ...view,
    job: isOwn ? job : { ...job, ...(await readCrewDetails(sql, jobId)) },
    isOwn,
    canReopen: await canReopen(sql, job, isOwn),
    letterhead: await readLetterhead(sql, workspace, job),
    photos: photos.map(withFiles(workspace, jobId)),
    reports: rows.reports.sort(byNewestReport),
  };
};

export const loadJob = (workspace, jobId) =>
  workspace.db.read((sql) => readJob(sql, workspace, jobId));
