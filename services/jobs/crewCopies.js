// An admin reads another worker's job from a copy on the device, kept until a launch or sign-out.
// This setting lists the copies by id, with what only the server knows about each.
import { readSetting, writeSetting } from '../database/settings';

export const readCrewCopies = async (sql) => (await readSetting(sql, 'crewJobs')) ?? {};

export const writeCrewCopies = (sql, copies) => writeSetting(sql, 'crewJobs', copies);

/** `{workerName, fetchedAt}` if the job is such a copy, else null. */
export const readCrewDetails = async (sql, jobId) => (await readCrewCopies(sql))[jobId] ?? null;
