import { sha256Hex } from '../../device/crypto';
import { reportContentOf } from '../../rules/reportContent';

/** A saved report whose `contentKey` differs from its job's is out of date. */
export const contentKeyOf = (view) => sha256Hex(new TextEncoder().encode(reportContentOf(view)));
