import * as deletion from '../services/jobs/deleteJob';
import * as jobs from '../services/jobs/editJob';
import { listJobs } from '../services/jobs/jobIndex';
import { loadJob } from '../services/jobs/jobView';
import * as notes from '../services/jobs/notes';
import { currentContentKeys } from '../services/report/contentKey';
import * as completion from '../services/signOff/completion';
import * as outcomes from '../services/signOff/outcomes';
import { inWorkspace, LOCAL, useJobPages, useWorkspaceQuery } from './queries';

export const jobKey = (jobId) => [LOCAL, 'job', jobId];

export const useJobList = (filters) =>
  useJobPages([LOCAL, 'jobs', filters], (workspace, cursor) =>
    listJobs(workspace, { ...filters, cursor }),
  );

const hasCurrentReport = async (view) => {
  if (view.job.status !== 'completed' || view.reports.length === 0) return false;
  const keys = await currentContentKeys(view);
  return view.reports.some((report) => keys.includes(report.contentKey));
};

export const useJob = (jobId) =>
  useWorkspaceQuery(jobKey(jobId), async (workspace) => {
    const view = await loadJob(workspace, jobId);
    return { ...view, hasCurrentReport: await hasCurrentReport(view) };
  });

/** What the job form starts with, read afresh each time that it opens. */
export const useStartingJob = ({ jobId, repeatsJobId }) =>
  useWorkspaceQuery(
    ['startingJob', jobId, repeatsJobId],
    async (workspace) => {
      if (jobId) return (await loadJob(workspace, jobId)).job;
      return repeatsJobId
        ? jobs.suggestRepeatJob(workspace, repeatsJobId)
        : jobs.suggestJob(workspace);
    },
    { gcTime: 0, staleTime: Infinity },
  );

const creationListeners = new Set();

/** Calls `listener` whenever the user makes a job. The result stops that. */
export const onJobCreated = (listener) => {
  creationListeners.add(listener);
  return () => void creationListeners.delete(listener);
};

export const createJob = inWorkspace(async (workspace, input) => {
  const job = await jobs.createJob(workspace, input);
  creationListeners.forEach((listener) => listener());
  return job;
});
export const updateJob = inWorkspace(jobs.updateJob);
export const setAcknowledgement = inWorkspace(jobs.setAcknowledgement);
export const completeJob = inWorkspace(completion.completeJob);
export const reopenPersonalJob = inWorkspace(completion.reopenPersonalJob);
export const deleteJob = inWorkspace(deletion.deleteJob);
export const addNote = inWorkspace(notes.addNote);
export const editNote = inWorkspace(notes.editNote);
export const deleteNote = inWorkspace(notes.deleteNote);
export const setNoteInReport = inWorkspace(notes.setNoteInReport);
export const recordSignature = inWorkspace(outcomes.recordSignature);
export const recordRefusal = inWorkspace(outcomes.recordRefusal);
