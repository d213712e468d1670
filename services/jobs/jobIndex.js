import { arrangeOutcomes, outcomeKindOf } from '../../rules/arrangeJob';
import { jobDay } from '../../rules/completion';
import { changedValues } from '../../rules/conflicts';
import { isPhotoDeleted, jobStateOf } from '../../rules/jobState';
import { countPhotos } from '../../rules/photoOrder';
import { searchEntryOf, searchTerms } from '../../rules/search';
import { foldForSearch } from '../../rules/text';
import { readJobRows } from '../database/jobRows';
import { SYNC_STATE_COLUMNS } from '../database/outbox';
import { readSetting, writeSetting } from '../database/settings';
import { AMONG } from '../database/statements';

const PAGE_SIZE = 30;
const JOBS_AT_ONCE = 200;

const STATE_COLUMNS = ['status', 'completedAt', 'reopenCount', 'deleted'];
const ENTRY_COLUMNS = [
  'createdMs',
  'jobId',
  'status',
  'day',
  'searchText',
  'searchCodes',
  'notesText',
  'outcomeKind',
  'sealedCounts',
];
const NEEDED_COLUMNS = {
  photos: 'id, jobId, caption, deleted, reopenCountAtDeletion',
  outcomes: 'id, jobId, signerName, type, stage, refusalKind, position, reopenCount, recordedAt',
  reports: 'id, jobId',
};

const entryOf = ({ job, photos, notes, outcomes, seals }, { status, seal }) => ({
  createdMs: Date.parse(job.createdAt ?? job.updatedAt),
  jobId: job.id,
  status,
  day: jobDay(job),
  ...searchEntryOf({ job, photos, outcomes }, seal),
  notesText: foldForSearch(notes.map((note) => note.text).join(' ')),
  outcomeKind: outcomeKindOf(arrangeOutcomes({ outcomes, seals }, seal).outcome),
  sealedCounts: seal && countPhotos(seal.snapshot.photos),
});

/**
 * Stores what follows from these jobs' rows: whether each is completed or deleted, which of its
 * photos are deleted, and its list and search entry. Call it whenever any of that may change.
 */
export const indexJobs = async (sql, workspace, jobIds) => {
  const [jobs, photos, entries] = [[], [], []];
  for (const rows of await readJobRows(sql, jobIds, NEEDED_COLUMNS)) {
    const { job } = rows;
    const { seal, ...state } = jobStateOf(rows);
    if (Object.keys(changedValues(job, state)).length > 0) jobs.push({ ...state, id: job.id });
    for (const photo of rows.photos) {
      const deleted = isPhotoDeleted(photo, rows);
      if (deleted !== photo.deleted) photos.push(Object.assign(photo, { deleted }));
    }
    const isListed = job.ownerId === workspace.userId && !state.deleted && !job.isHandingOver;
    if (isListed) entries.push(entryOf(rows, { ...state, seal }));
  }
  await sql.updateAll('jobs', STATE_COLUMNS, jobs);
  await sql.updateAll('photos', ['deleted'], photos);
  await sql.run(`DELETE FROM jobIndex WHERE jobId ${AMONG}`, jobIds);
  await sql.saveAll('jobIndex', ENTRY_COLUMNS, entries);
};

/** Makes a new note searchable, without reading the job's hundreds of others. */
export const indexNote = (sql, jobId, text) =>
  sql.run(
    "UPDATE jobIndex SET notesText = notesText || ' ' || ? WHERE jobId = ?",
    foldForSearch(text),
    jobId,
  );

/** Indexes every job again if a migration has asked for it. */
export const renewStaleIndex = async (workspace) => {
  if (!(await workspace.db.read((sql) => readSetting(sql, 'isIndexStale')))) return;
  await workspace.db.write(async (sql) => {
    const jobIds = (await sql.all('SELECT id FROM jobs')).map(({ id }) => id);
    while (jobIds.length > 0) await indexJobs(sql, workspace, jobIds.splice(0, JOBS_AT_ONCE));
    await writeSetting(sql, 'isIndexStale', false);
  });
};

const countOf = (kind, condition = `phase = '${kind}'`) => `coalesce(sealedCounts ->> '${kind}',
  (SELECT count(*) FROM photos WHERE jobId = jobs.id AND deleted = 0 AND (${condition})))`;

const MATCHES_TERM = '(instr(searchText, ?) OR instr(notesText, ?) OR instr(searchCodes, ?))';

/** One page of the user's jobs, newest first. Every filter is optional; `from` and `to` are days. */
export const listJobs = async (workspace, { text = '', status, from, to, cursor } = {}) => {
  const conditions = [
    ['1'],
    status && ['status = ?', status],
    from && ['day >= ?', from],
    to && ['day <= ?', to],
    cursor && ['(createdMs, jobId) < (?, ?)', ...cursor],
    ...searchTerms(text).map((term) => [MATCHES_TERM, term.text, term.text, term.code]),
  ].filter(Boolean);

  const jobs = await workspace.db.read((sql) =>
    sql.all(
      `SELECT jobs.*, createdMs, outcomeKind, ${SYNC_STATE_COLUMNS},
              ${countOf('before')} AS beforeCount, ${countOf('after')} AS afterCount,
              ${countOf('damage', "isDamage OR marks <> '[]'")} AS damageCount,
              (SELECT max(version) FROM reports WHERE jobId = jobs.id) AS reportVersion
       FROM (SELECT createdMs, jobId, outcomeKind, sealedCounts FROM jobIndex
             WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
             ORDER BY createdMs DESC, jobId DESC LIMIT ${PAGE_SIZE}) AS page
       JOIN jobs ON jobs.id = page.jobId
       ORDER BY createdMs DESC, page.jobId DESC`,
      ...conditions.flatMap(([, ...values]) => values),
    ),
  );
  const last = jobs[PAGE_SIZE - 1];
  return { jobs, cursor: last ? [last.createdMs, last.id] : null };
};
