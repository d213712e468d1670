import { z } from 'zod';
import { id, validate } from '../../../rules/fields.js';
import { Problem } from '../../../rules/problems.js';
import { RECORD_SCHEMAS } from '../../../rules/records.js';
import { readMemberships } from '../orgs.js';
import { saveChild } from './saveChild.js';
import { saveJob } from './saveJob.js';

const itemSchema = z.object({
  table: z.enum(Object.keys(RECORD_SCHEMAS)),
  recordId: id,
  op: z.enum(['upsert', 'delete']),
  record: z.looseObject({}).nullish(),
});

/** A deletion may name only its record; the rest is then taken from the stored row. */
const asDeletion = async (sql, { table, recordId, record }) => {
  if (!['jobs', 'photos'].includes(table)) throw new Problem('onlyAdded');
  const stored = await sql.first(`SELECT record FROM ${table} WHERE id = $1`, recordId);
  if (!stored && !record) throw new Problem('recordNotFound');
  return { ...stored?.record, updatedAt: new Date().toISOString(), ...record, deleted: true };
};

const saveItem = async (batch, input) => {
  const item = validate(itemSchema, input);
  const fields = item.op === 'delete' ? await asDeletion(batch.sql, item) : item.record;
  const record = validate(RECORD_SCHEMAS[item.table], { id: item.recordId, ...fields });
  if (record.id !== item.recordId) {
    throw new Problem('invalid', { summary: 'recordId differs from the record’s id.' });
  }
  await (item.table === 'jobs' ? saveJob(batch, record) : saveChild(batch, item.table, record));
};

// Jobs come before what is in them, and deleted photos make room before new ones are counted.
const turn = (item) => {
  if (item?.table === 'jobs') return 0;
  return item?.op === 'delete' || item?.record?.deleted ? 1 : 2;
};

/** Saves what it can. An item is refused before it writes anything, so the rest go on. */
export const push = async (sql, userId, items) => {
  await sql.run('SELECT begin_device_write()');
  const { membership } = await readMemberships(sql);
  const batch = {
    sql,
    userId,
    activeOrgId: membership?.status === 'active' ? membership.orgId : null,
    jobStates: new Map(),
    rowCounts: new Map(),
    jobsWithNewNotes: new Set(),
  };
  const results = items.map((item) => ({
    recordId: typeof item?.recordId === 'string' ? item.recordId : null,
    status: 'ok',
  }));
  for (const index of [...items.keys()].sort((a, b) => turn(items[a]) - turn(items[b]))) {
    await saveItem(batch, items[index]).catch((error) => {
      if (!(error instanceof Problem)) throw error;
      const { code, message } = error;
      Object.assign(results[index], { status: 'rejected', error: { code, message } });
    });
  }
  for (const jobId of batch.jobsWithNewNotes) await sql.run('SELECT index_notes($1)', jobId);
  return { results };
};
