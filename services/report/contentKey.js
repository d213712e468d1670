import { sha256Hex } from '../../device/crypto';
import { takeSnapshot } from '../../rules/signOff';

/**
 * A digest of what a report of the job says. It is the same on every device, so it leaves out
 * files, sync state and the letterhead. An id stands for whatever about its record never changes.
 */
export const contentKeyOf = ({ job, photos, notes, outcome, replacedOutcomes }) => {
  const content = [
    takeSnapshot(job, []),
    job.status,
    job.completedAt && Date.parse(job.completedAt),
    photos.map(({ id, phase, caption, partnerId, late }) => [id, phase, caption, partnerId, late]),
    notes.map((note) => note.id).sort(),
    [outcome, ...replacedOutcomes].map((each) => each && [each.id, each.late]),
  ];
  return sha256Hex(new TextEncoder().encode(JSON.stringify(content)));
};
