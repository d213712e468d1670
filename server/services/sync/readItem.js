import { z } from 'zod';
import { EDITABLE_FIELDS, stampEdit } from '../../../rules/conflicts.js';
import { id, validate } from '../../../rules/fields.js';
import { Problem } from '../../../rules/problems.js';
import { RECORD_SCHEMAS } from '../../../rules/records.js';

const itemSchema = z.object({
  table: z.enum(Object.keys(RECORD_SCHEMAS)),
  recordId: id,
  op: z.enum(['upsert', 'delete']),
  record: z.looseObject({}).nullish(),
});

const withDeletion = (table, record) => {
  if (table === 'photos')
    return { ...record, reopenCountAtDeletion: record.reopenCountAtDeletion ?? 0 };
  if (table === 'notes') return { ...record, text: '' };
  if (table !== 'jobs') throw new Problem('onlyAdded');
  // A deletion that does not say what it knew could take another phone's work with it.
  if (!record.deletionCovers) throw new Problem('appTooOld');
  return record;
};

/** A pushed item as its `table` and checked `record`, and whether it `claimsCompletion`. */
export const readItem = (input) => {
  const { table, recordId, op, record: given } = validate(itemSchema, input);
  const sent = { id: recordId, ...given };
  const isDeletion = op === 'delete' || sent.deleted === true;
  const record = validate(RECORD_SCHEMAS[table], isDeletion ? withDeletion(table, sent) : sent);
  if (record.id !== recordId) {
    throw new Problem('invalid', { summary: 'recordId differs from the record’s id.' });
  }
  // A record that does not say when each field was edited has edited all that it carries.
  if (EDITABLE_FIELDS[table] && !sent.editedAt) {
    const fields = [...Object.keys(sent), 'isDeleteRequested'];
    Object.assign(record, stampEdit(table, record, fields, record.updatedAt));
  }
  return { table, record, claimsCompletion: sent.status === 'completed' };
};
