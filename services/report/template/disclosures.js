import { t } from '../../../data/i18n';
import { isBeforeWork, outcomeKindOf, signOffsOf } from '../../../rules/arrangeJob';
import { changesSince, changesSinceSignOff, noteChangesSince } from '../../../rules/signOff';

/** What a sign-off is called in "Added after …". */
export const eventOf = (signOff) =>
  t(`pdf.event.${isBeforeWork(signOff) ? 'beforeWork' : outcomeKindOf(signOff)}`);

const isAdded = ({ kind }) => kind === 'photoAdded' || kind === 'noteAdded';

/** For each record's id, the latest event after which it was added, and the latest after which it changed. */
const collectFlags = (events) => {
  const flags = new Map();
  for (const { event, changes } of events) {
    for (const change of changes) {
      const id = (change.photo ?? change.note)?.id;
      const key = isAdded(change) ? 'addedAfter' : 'changedAfter';
      if (id) flags.set(id, { ...flags.get(id), [key]: event });
    }
  }
  return flags;
};

/** All that happened to the job after a sign-off or its completion, which the report must say. */
export const findDisclosures = (view) => {
  const { job, seal, acknowledgement, outcome } = view;
  // A correction to a completed job is listed once, and not again under each sign-off.
  const asSealed = { ...view, job: { ...job, ...seal?.snapshot.job } };
  const changes = new Map(
    signOffsOf(view).map((each) => [
      each,
      changesSinceSignOff(each, each.isExtra ? view : asSealed),
    ]),
  );
  const signOffs = [acknowledgement, outcome]
    .filter(Boolean)
    .sort((a, b) => a.reopenCount - b.reopenCount || a.position - b.position);
  const noteChanges = (since) =>
    noteChangesSince(since, view).filter(({ note }) => !note.reopenCount);
  const flags = collectFlags(
    [
      ...signOffs.map((each) => ({ event: eventOf(each), changes: changes.get(each) })),
      outcome && { event: eventOf(outcome), changes: noteChanges(outcome) },
      seal && {
        event: t('pdf.event.completion'),
        changes: noteChanges({ snapshot: seal.snapshot, recordedAt: seal.completedAt }),
      },
    ].filter(Boolean),
  );

  return {
    /** The sign-offs of page one, in the order in which they were given. */
    signOffs,
    changesAfter: (signOff) => changes.get(signOff),
    corrections: seal ? changesSince({ ...seal.snapshot, photos: [] }, job, []) : [],
    /** `{addedAfter, changedAfter}` for a photo or note, each an event's name or undefined. */
    flagsOf: ({ id }) => flags.get(id) ?? {},
    flagTextOf: ({ id }) =>
      Object.entries(flags.get(id) ?? {})
        .map(([key, event]) => t(`pdf.${key}`, { event }))
        .join('. '),
  };
};
