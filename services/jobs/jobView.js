import { arrangePhotos } from '../../rules/photoOrder';
import { Problem } from '../../rules/problems';
import { arrangeOutcomes } from '../../rules/signOff';
import { isAdmin, readActiveMembership } from '../account/membership';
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

/** A job with all that belongs to it, as the screens and the report show it. */
export const readJob = async (sql, workspace, jobId) => {
  const job = await sql.first(`SELECT *, ${SYNC_STATE_COLUMNS} FROM jobs WHERE id = ?`, jobId);
  if (!job || job.deleted || job.isWithheld) throw new Problem('jobNotFound');
  const rowsOf = (table, columns = '*') =>
    sql.all(`SELECT ${columns} FROM ${table} WHERE jobId = ? ORDER BY rowid`, jobId);

  const photos = arrangePhotos(await rowsOf('photos', `*, ${UPLOAD_STATE_COLUMN}`));
  const notes = await rowsOf('notes');
  const outcomes = await rowsOf('outcomes');
  const reports = await rowsOf('reports');
  const isOwn = job.ownerId === workspace.userId;
  const isClosedInCompany = Boolean(job.orgId) && job.status === 'completed';
  return {
    job: isOwn ? job : { ...job, ...(await readCrewDetails(sql, jobId)) },
    isOwn,
    canReopen: isClosedInCompany && isAdmin(await readActiveMembership(sql)),
    letterhead: await readLetterhead(sql, workspace, job),
    photos: photos.map(withFiles(workspace, jobId)),
    notes: notes.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    ...arrangeOutcomes(outcomes.map(withSignature(workspace))),
    reports: reports.sort((a, b) => b.version - a.version),
  };
};

export const loadJob = (workspace, jobId) =>
  workspace.db.read((sql) => readJob(sql, workspace, jobId));
