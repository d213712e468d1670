import { validate } from '../../rules/fields';
import { reopeningForm } from '../../rules/forms';
import { localNow } from '../../utils/time';
import { keepCompanyJob } from '../sync/crewJobs';

const addNote = async (workspace, jobId, action, fields) => {
  const body = { ...fields, createdAt: localNow() };
  await keepCompanyJob(
    workspace,
    await workspace.server.post(`/org/jobs/${jobId}/${action}`, body),
  );
};

/** `input` is `{reason}`, which may be blank. */
export const reopenCompanyJob = async (workspace, jobId, input = {}) => {
  const fields = validate(reopeningForm, input);
  // The server cannot undo a completion of the admin's own that it has not heard of.
  await workspace.sync.run();
  await addNote(workspace, jobId, 'reopen', fields);
};

export const restoreCompanyJob = (workspace, jobId) => addNote(workspace, jobId, 'restore');
