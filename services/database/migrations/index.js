import { createTables } from './001';
import { sealCompletions } from './002';

/** Migration n takes `user_version` from n - 1 to n. A released migration never changes. */
export const MIGRATIONS = [createTables, sealCompletions];
