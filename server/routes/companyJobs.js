import { z } from 'zod';
import { day, id, line, validate } from '../../rules/fields.js';
import { listCompanyJobs, readCompanyJob, reopenJob } from '../services/companyJobs.js';
import { exportJobs } from '../services/exportJobs.js';

const CURSOR_SEPARATOR = '_';

const unlessBlank = (field) => z.preprocess((text) => text || undefined, field.optional());

const cursor = z
  .string()
  .transform((text) => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([z.iso.date(), z.coerce.number(), id]));

const filters = z.object({
  member: unlessBlank(id),
  from: day,
  to: day,
  status: unlessBlank(z.enum(['open', 'completed'])),
  q: line(200),
  cursor: unlessBlank(cursor),
});

const jobPath = z.object({ jobId: id });

export const companyJobRoutes = async (app, { context }) => {
  const onJob = (work) => (request) => {
    const { jobId } = validate(jobPath, request.params);
    return request.asUser((sql) => work(sql, jobId));
  };

  app.get('/org/jobs', async (request) => {
    const query = validate(filters, request.query);
    const page = await request.asUser((sql) => listCompanyJobs(sql, query));
    return { jobs: page.jobs, cursor: page.cursor?.join(CURSOR_SEPARATOR) ?? null };
  });

  app.get('/org/jobs/:jobId', onJob(readCompanyJob));

  app.post('/org/jobs/:jobId/reopen', onJob(reopenJob));

  app.get('/org/export', async (request, reply) => {
    const zip = await exportJobs(context, request.session.userId, validate(filters, request.query));
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="company-jobs.zip"')
      .send(zip);
  });
};
