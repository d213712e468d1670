import * as deletion from '../services/jobs/deleteJob';
import * as jobs from '../services/jobs/editJob';
import { listJobs } from '../services/jobs/jobIndex';
import { loadJob } from '../services/jobs/jobView';
import * as notes from '../services/jobs/notes';
import * as completion from '../services/signOff/completion';
import * as outcomes from '../services/signOff/outcomes';
import { inWorkspace, LOCAL, useJobPages, useWorkspaceQuery } from './queries';

export const jobKey = (jobId) => [LOCAL, 'job', jobId];

export const useJobList = (filters) =>
  useJobPages([LOCAL, 'jobs', filters], (workspace, cursor) =>
    listJobs(workspace, { ...filters, cursor }),
  );

export const useJob = (jobId) =>
  useWorkspaceQuery(jobKey(jobId), (workspace) => loadJob(workspace, jobId));

/** What the job form starts with, read afresh each time that it opens. */
export const useJobDraft = (jobId) =>
  useWorkspaceQuery(
    ['draft', jobId],
    async (workspace) =>
      jobId ? (await loadJob(workspace, jobId)).job : jobs.suggestJob(workspace),
    { gcTime: 0, staleTime: Infinity },
  );

export const createJob = inWorkspace(jobs.createJob);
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
