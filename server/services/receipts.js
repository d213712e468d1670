// After a restore from a backup, phones send back two things that only the server may decide: when
// a seal arrived, and that an admin reopened a job. A receipt shows that the server did decide them.
import { createHmac } from 'node:crypto';

const PROVED_FIELDS = {
  seals: [
    'id',
    'jobId',
    'reopenCount',
    'completedAt',
    'outcomeId',
    'acknowledgementId',
    'snapshot',
    'receivedAt',
  ],
  notes: ['id', 'jobId', 'reopenCount', 'text', 'createdAt'],
};

// Keys are sorted and empty values left out, so that neither the database's own order nor a field
// that a later release adds changes the text.
const inOneOrder = (_, value) =>
  value?.constructor === Object
    ? Object.entries(value)
        .filter(([, inner]) => inner && inner.length !== 0)
        .sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

/** Gives `receiptFor(table, record)`. */
export const loadReceipts = async (sql) => {
  const { key } = await sql.first('SELECT key FROM receipt_key');
  return (table, record) => {
    const values = PROVED_FIELDS[table].map((field) => record[field] ?? null);
    return createHmac('sha256', key).update(JSON.stringify(values, inOneOrder)).digest('hex');
  };
};
