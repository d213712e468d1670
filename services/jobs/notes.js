import { newId } from '../../device/crypto';
import { validate } from '../../rules/fields';
import { noteForm } from '../../rules/forms';
import { LIMITS } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { localNow } from '../../utils/time';
import { addRecord } from '../database/outbox';
import { requireOwnJob } from './guards';
import { indexJobs } from './jobIndex';

export const insertNote = (sql, workspace, jobId, text, fields) =>
  addRecord(sql, 'notes', {
    id: newId(),
    jobId,
    text,
    authorId: workspace.userId,
    createdAt: localNow(),
    ...fields,
  });

export const addNote = (workspace, jobId, input) =>
  workspace.db.write(async (sql) => {
    const { text } = validate(noteForm, input);
    await requireOwnJob(sql, workspace, jobId);
    const { count } = await sql.first('SELECT count(*) AS count FROM notes WHERE jobId = ?', jobId);
    if (count >= LIMITS.notesPerJob)
      throw new Problem('tooManyNotes', { limit: LIMITS.notesPerJob });
    await insertNote(sql, workspace, jobId, text);
    await indexJobs(sql, workspace, [jobId]);
  });
