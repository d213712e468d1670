import { isDeepStrictEqual } from 'node:util';
import { clampToNow, EDITABLE_FIELDS } from '../../../rules/conflicts.js';
import { ROWS_PER_JOB } from '../../../rules/limits.js';
import { Problem } from '../../../rules/problems.js';
import { RECORD_SCHEMAS } from '../../../rules/records.js';
import { foldForSearch } from '../../../rules/text.js';
import { editNote } from './editNote.js';
import { applyEdit, findJob, isPurged } from './pushedJob.js';
import { receiveSeal } from './receiveSeal.js';

const USERS_WORDS = { outcomes: 'sign-offs', seals: 'completions' };

// A job's rows are counted once a push.
const ifJobHasRoom = async ({ sql, rowCounts }, table, jobId, add) => {
  const key = `${table} ${jobId}`;
  const counting = `SELECT count(*)::int FROM ${table} WHERE job_id = $1`;
  if (!rowCounts.has(key)) rowCounts.set(key, (await sql.first(counting, jobId)).count);
  const limit = ROWS_PER_JOB[table];
  if (rowCounts.get(key) >= limit)
    throw new Problem('tooManyRows', { limit, things: USERS_WORDS[table] ?? table });
  await add();
  rowCounts.set(key, rowCounts.get(key) + 1);
};

// A worker reopens their personal jobs. An admin's note comes from a phone only after a restore.
const noteColumns = ({ userId, receiptFor }, job, note) => {
  const isAdmins = note.receipt === receiptFor('notes', note);
  if (note.reopenCount && job.orgId && !isAdmins) throw new Problem('adminOnly');
  return { author_id: isAdmins ? null : userId, search_text: foldForSearch(note.text) };
};

const toRow = async (batch, job, table, pushed) => {
  if (table === 'seals') return { record: await receiveSeal(batch, pushed) };
  const record = clampToNow(pushed, null, Date.now());
  if (table === 'photos') return { record: { ...record, deleted: false } };
  return { record, ...(table === 'notes' && noteColumns(batch, job, record)) };
};

const addChild = async (batch, job, table, pushed) => {
  const row = {
    id: pushed.id,
    job_id: pushed.jobId,
    owner_id: batch.userId,
    ...(await toRow(batch, job, table, pushed)),
  };
  const columns = Object.keys(row);
  const added = await batch.sql.first(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map((_, index) => `$${index + 1}`)})
     ON CONFLICT DO NOTHING RETURNING id`,
    ...Object.values(row),
  );
  if (!added) throw new Problem('recordTaken');
  if (table === 'notes') batch.jobsWithNewNotes.add(pushed.jobId);
};

const isSameContent = (table, ...records) => {
  const [kept, pushed] = records.map((record) => {
    const { receivedAt, receipt, ...content } = RECORD_SCHEMAS[table].parse(record);
    return content;
  });
  return isDeepStrictEqual(kept, pushed);
};

/** Saves a photo, note, outcome, report or seal. */
export const saveChild = async (batch, table, { authorId, ...pushed }) => {
  const { sql } = batch;
  const { id, jobId } = pushed;
  const job = await findJob(batch, jobId);
  if (!job) throw new Problem((await isPurged(batch, jobId)) ? 'jobPurged' : 'jobNotFound');

  const kept = (await sql.first(`SELECT record FROM ${table} WHERE id = $1`, id))?.record;
  if (!kept) return ifJobHasRoom(batch, table, jobId, () => addChild(batch, job, table, pushed));
  if (kept.jobId !== jobId) throw new Problem('recordTaken');

  if (table === 'notes') return editNote(batch, job, kept, pushed);

  // Written even if nothing changed, because a phone waits for the pull to bring its row back.
  if (EDITABLE_FIELDS[table]) {
    const record = applyEdit(batch, job, table, kept, pushed);
    return sql.run(`UPDATE ${table} SET record = $2 WHERE id = $1`, id, record);
  }
  await sql.run(`UPDATE ${table} SET changed_at = now() WHERE id = $1`, id);
  if (!isSameContent(table, kept, pushed)) throw new Problem('notChanged');
};
