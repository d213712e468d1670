// A report names a file that no phone has uploaded in its place, since it may never come. Any other
// file that is not here is an error, because the report would be whole after another try.
import { sha256Hex } from '../../device/crypto';
import { signOffsOf } from '../../rules/arrangeJob';
import { Problem } from '../../rules/problems';

/** Takes a photo or a signed sign-off. */
export const isNotUploaded = (record) =>
  record.fileState === 'remote' && !record.remoteKey && !record.signatureKey;

/** The key of a report that lacks files differs from the job's, so it goes out of date when they come. */
export const keyWithGaps = async (contentKey, view) => {
  const signed = signOffsOf(view).filter(({ type }) => type === 'signed');
  const ids = [...view.photos, ...signed].filter(isNotUploaded).map(({ id }) => id);
  return ids.length > 0 ? sha256Hex(new TextEncoder().encode(contentKey + ids)) : contentKey;
};

/** A sync may bring a seal before the rows that it names. */
export const requireSealedRows = (view) => {
  if (!view.seal) return;
  const { photos, outcomeIds } = view.seal.snapshot;
  const here = new Set([...view.photos, ...signOffsOf(view)].map(({ id }) => id));
  const named = [...photos.map(({ id }) => id), ...outcomeIds];
  if (!named.every((id) => here.has(id))) throw new Problem('jobNotWhole');
};
