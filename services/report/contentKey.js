import { sha256Hex } from '../../device/crypto';
import { currentReportContents } from '../../rules/reportContent';

/** A saved report is out of date unless its `contentKey` is one of these. */
export const currentContentKeys = (view) =>
  Promise.all(currentReportContents(view).map((text) => sha256Hex(new TextEncoder().encode(text))));

/** The `contentKey` of a report that is made now. */
export const contentKeyOf = async (view) => (await currentContentKeys(view))[0];
