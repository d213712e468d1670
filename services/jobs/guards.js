import { Problem } from '../../rules/problems';

export const requireOwnJob = async (sql, workspace, jobId) => {
  const job = await sql.find('jobs', jobId);
  if (!job || job.deleted || job.isHandingOver) throw new Problem('jobNotFound');
  if (job.ownerId !== workspace.userId) throw new Problem('jobReadOnly');
  return job;
};

export const requireOpenJob = async (sql, workspace, jobId) => {
  const job = await requireOwnJob(sql, workspace, jobId);
  if (job.status !== 'open') throw new Problem('jobLocked');
  return job;
};
