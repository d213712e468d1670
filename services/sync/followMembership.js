import { isAdmin, readActiveMembership, readMemberships } from '../account/membership';
import { AMONG } from '../database/statements';
import { indexJobs } from '../jobs/jobIndex';
import { refreshCompanyLogo } from '../letterhead/companyLogo';
import { forgetCrewJobs } from './crewJobs';
import { clearFailures } from './retry';

const listMisplaced = async (sql) => {
  const { removedOrgIds } = await readMemberships(sql);
  return sql.all(
    `SELECT id, isHandingOver FROM jobs WHERE orgId ${AMONG} AND isHandingOver = 0
     UNION ALL SELECT id, isHandingOver FROM jobs
     WHERE isHandingOver AND (orgId IS NULL OR NOT orgId ${AMONG})`,
    removedOrgIds,
    removedOrgIds,
  );
};

/** Hides the jobs of a company that removed the user, and shows them again after a new invitation. */
export const hideFormerCompanies = async (workspace) => {
  if ((await workspace.db.read(listMisplaced)).length === 0) return;
  await workspace.db.write(async (sql) => {
    const jobs = await listMisplaced(sql);
    for (const { id, isHandingOver } of jobs) {
      await sql.update('jobs', id, { isHandingOver: !isHandingOver });
      if (isHandingOver) await clearFailures(sql, id);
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
