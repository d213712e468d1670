import { isAdmin, readActiveMembership, readMemberships } from '../account/membership';
import { indexJobs } from '../jobs/jobIndex';
import { refreshCompanyLogo } from '../letterhead/companyLogo';
import { forgetCrewJobs } from './crewJobs';
import { clearFailures } from './retry';

const listMisplaced = async (sql) =>
  sql.all(
    `SELECT id, isWithheld FROM jobs
     WHERE isWithheld <> (orgId IN (SELECT value FROM json_each(?))) AND orgId IS NOT NULL`,
    (await readMemberships(sql)).removedOrgIds,
  );

/** Hides the jobs of a company that removed the user, and shows them again after a new invitation. */
export const hideFormerCompanies = async (workspace) => {
  if ((await workspace.db.read(listMisplaced)).length === 0) return;
  await workspace.db.write(async (sql) => {
    const jobs = await listMisplaced(sql);
    for (const { id, isWithheld } of jobs) {
      await sql.update('jobs', id, { isWithheld: !isWithheld });
      if (isWithheld) await clearFailures(sql, id);
    }
    await indexJobs(
      sql,
      workspace,
      jobs.map(({ id }) => id),
    );
  });
};

/** Brings what the device holds of a company into line with the user's place in it. */
export const followMembership = async (workspace) => {
  if (!isAdmin(await workspace.db.read(readActiveMembership))) await forgetCrewJobs(workspace);
  // A logo is no reason to hold up evidence. The next sync tries again.
  await refreshCompanyLogo(workspace).catch(() => {});
};
