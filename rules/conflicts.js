// Server and device merge with the same functions. The order in which versions meet makes no
// difference to the result, so every device ends with the same record.
import { editJobForm } from './forms.js';

/** The fields that an edit can change. A record's `editedAt` has the time of each one's last edit. */
export const EDITABLE_FIELDS = {
  jobs: [...Object.keys(editJobForm.shape), 'ackText', 'isDeleteRequested'],
  photos: ['caption', 'phase', 'pairedWith', 'isDamage', 'marks'],
  notes: ['text', 'editId', 'inReport'],
};

const union = (a, b) => [...new Set([...a, ...b])].sort();

// What deletions knew adds up, whichever came last.
const GROWING_FIELDS = {
  jobs: { deletionCovers: union },
  photos: { reopenCountAtDeletion: Math.max },
};

const toMs = (moment) => (moment ? Date.parse(moment) : 0);

// A field that was never edited has no time, so no clock can make it outrank an edit.
const editTime = (record, field) => record.editedAt?.[field] ?? 0;

const asText = (value) => JSON.stringify(value ?? null);

/** Those of `values` that differ from the record's. */
export const changedValues = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => asText(value) !== asText(record[field])),
  );

/** The `updatedAt` and `editedAt` of a record once these fields have been edited at `updatedAt`. */
export const stampEdit = (table, record, fields, updatedAt) => {
  const edited = EDITABLE_FIELDS[table].filter((field) => fields.includes(field));
  const times = Object.fromEntries(edited.map((field) => [field, toMs(updatedAt)]));
  return { updatedAt, editedAt: { ...record.editedAt, ...times } };
};

/** The later edit of each field wins. A record that is only ever added stays as it was kept. */
export const mergeRecord = (table, kept, incoming) => {
  if (!EDITABLE_FIELDS[table]) return kept;
  const updatedMs = Math.max(toMs(kept.updatedAt), toMs(incoming.updatedAt));
  const merged = { ...kept, updatedAt: new Date(updatedMs).toISOString(), editedAt: {} };
  for (const field of EDITABLE_FIELDS[table]) {
    const lead = editTime(incoming, field) - editTime(kept, field);
    // A dead heat goes by content, which both sides can see.
    const isLater = lead > 0 || (lead === 0 && asText(incoming[field]) > asText(kept[field]));
    const winner = isLater ? incoming : kept;
    merged[field] = winner[field] ?? null;
    if (editTime(winner, field)) merged.editedAt[field] = editTime(winner, field);
  }
  for (const [field, combine] of Object.entries(GROWING_FIELDS[table] ?? {})) {
    const [a = null, b = null] = [kept[field], incoming[field]];
    merged[field] = a === null || b === null ? (a ?? b) : combine(a, b);
  }
  return merged;
};

/** Whether `incoming` would change what `kept` says, as opposed to when it was said. */
export const addsTo = (table, kept, incoming) => {
  const { updatedAt, editedAt, ...changes } = changedValues(
    kept,
    mergeRecord(table, kept, incoming),
  );
  return Object.keys(changes).length > 0;
};

/** An edit from a clock that runs ahead counts as made now, or it would outrank every later edit. */
export const clampToNow = (incoming, kept, nowMs) => {
  if (!incoming.editedAt) return incoming;
  const latestMs = Math.max(nowMs, toMs(kept?.updatedAt) + 1);
  const times = Object.entries(incoming.editedAt).map(([field, ms]) => [
    field,
    Math.min(ms, latestMs),
  ]);
  return {
    ...incoming,
    updatedAt:
      toMs(incoming.updatedAt) > latestMs ? new Date(latestMs).toISOString() : incoming.updatedAt,
    editedAt: Object.fromEntries(times),
  };
};
