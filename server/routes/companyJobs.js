import { z } from 'zod';
import { day, id, moment, unlessBlank, validate } from '../../rules/fields.js';
import { reopeningForm } from '../../rules/forms.js';
import { reopenJob, restoreJob } from '../services/adminNotes.js';
import { countDeletedJobs, listCompanyJobs, readCompanyJob } from '../services/companyJobs.js';
import { exportJobs } from '../services/export/exportJobs.js';

const CURSOR_SEPARATOR = '_';

const cursor = z
  .string()
  .transform((text) => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([z.iso.date(), z.coerce.number(), id]));

const filters = z.object({
  member: unlessBlank(id),
  from: day,
  to: day,
  status: unlessBlank(z.enum(['open', 'completed', 'deleted'])),
  q: z.string().optional(),
  cursor: unlessBlank(cursor),
});

const jobPath = z.object({ jobId: id });

// The admin's phone gives the time, so that the note has their UTC offset.
const noteBody = reopeningForm.extend({
  createdAt: moment.default(() => new Date().toISOString()),
});

export const companyJobRoutes = async (app, { context }) => {
  const addingNote = (work) => (request) => {
    const { receiptFor } = context.db;
    const input = {
      ...validate(jobPath, request.params),
      ...validate(noteBody, request.body ?? {}),
    };
    return request.asUser((sql) => work(sql, { ...input, receiptFor }));
  };

  app.get('/org/jobs', (request) => {
    const query = validate(filters, request.query);
    return request.asUser(async (sql) => {
      const page = await listCompanyJobs(sql, query);
      return {
        jobs: page.jobs,
        cursor: page.cursor?.join(CURSOR_SEPARATOR) ?? null,
        deletedCount: await countDeletedJobs(sql),
      };
    });
  });

  app.get('/org/jobs/:jobId', (request) => {
    const { jobId } = validate(jobPath, request.params);
    return request.asUser((sql) => readCompanyJob(sql, jobId));
  });

  app.post('/org/jobs/:jobId/reopen', addingNote(reopenJob));

  app.post('/org/jobs/:jobId/restore', addingNote(restoreJob));

  app.get('/org/export', async (request, reply) => {
    const zip = await exportJobs(context, request.session.userId, validate(filters, request.query));
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="company-jobs.zip"')
      .send(zip);
  });
};
