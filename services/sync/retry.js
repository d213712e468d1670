/** Lets the next sync try one job's rows and files, or every job's, whatever held them back. */
export const clearFailures = async (sql, jobId = null) => {
  const ofJob = 'jobId = coalesce(?, jobId)';
  await sql.run(`UPDATE outbox SET rejected = 0 WHERE rejected AND ${ofJob}`, jobId);
  await sql.run(
    `UPDATE uploads SET rejected = 0, attempts = 0, retryAtMs = 0 WHERE attempts AND ${ofJob}`,
    jobId,
  );
};
