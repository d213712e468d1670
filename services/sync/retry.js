import { FAILURES_BEFORE_BADGE } from '../database/outbox';

/** Lets the next sync try one job's rows and files, or every job's, whatever held them back. */
export const clearFailures = async (sql, jobId = null) => {
  const ofJob = 'jobId = coalesce(?, jobId)';
  await sql.run(`UPDATE outbox SET rejected = 0 WHERE rejected AND ${ofJob}`, jobId);
  // A photo's red badge stays until the file is sent.
  await sql.run(
    `UPDATE uploads SET attempts = max(attempts, rejected * ${FAILURES_BEFORE_BADGE}),
       rejected = 0, retryAtMs = 0
     WHERE attempts AND ${ofJob}`,
    jobId,
  );
};
