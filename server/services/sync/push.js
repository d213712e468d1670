import { Problem } from '../../../rules/problems.js';
import { RECORD_SCHEMAS } from '../../../rules/records.js';
import { readMemberships } from '../orgs.js';
import { findJob } from './pushedJob.js';
import { readItem } from './readItem.js';
import { saveChild } from './saveChild.js';
import { saveJob } from './saveJob.js';
import { settleJob } from './settleJob.js';

const TABLES = Object.keys(RECORD_SCHEMAS);

const saveItem = async (batch, input) => {
  const { table, record, claimsCompletion } = readItem(input);
  // Only a seal completes a job, so `ok` to this would be `ok` to a completion that was dropped.
  if (claimsCompletion && (await findJob(batch, record.id))?.status !== 'completed') {
    throw new Problem('appTooOld');
  }
  await (table === 'jobs' ? saveJob(batch, record) : saveChild(batch, table, record));
  batch.changedJobIds.add(record.jobId ?? record.id);
};

/** Saves what it can, each row after those that it names. A refused item stops no other. */
export const push = async (sql, { userId, receiptFor }, items) => {
  await sql.run('SELECT begin_device_write()');
  const { membership } = await readMemberships(sql);
  const batch = {
    sql,
    userId,
    receiptFor,
    activeOrgId: membership?.status === 'active' ? membership.orgId : null,
    jobs: new Map(),
    rowCounts: new Map(),
    changedJobIds: new Set(),
    jobsWithNewNotes: new Set(),
  };
  const results = items.map((item) => ({
    recordId: typeof item?.recordId === 'string' ? item.recordId : null,
    status: 'ok',
  }));
  const turn = (index) => TABLES.indexOf(items[index]?.table);
  for (const index of [...items.keys()].sort((a, b) => turn(a) - turn(b))) {
    await saveItem(batch, items[index]).catch((error) => {
      if (!(error instanceof Problem)) throw error;
      const { code, message } = error;
      Object.assign(results[index], { status: 'rejected', error: { code, message } });
    });
  }
  for (const jobId of batch.changedJobIds) await settleJob(sql, jobId);
  for (const jobId of batch.jobsWithNewNotes) await sql.run('SELECT index_notes($1)', jobId);
  return { results };
};
