import { joinCompany } from './server.js';
import { startCompany } from './serverChecks.js';
import { sampleFile, syncWholeJob } from './serverRecords.js';

/** A company in which `owner` has a whole job, and each kind of caller who might reach for it. */
export const castCallers = async (server) => {
  const { admin, crew: removed, orgId, removeCrew } = await startCompany(server);
  const [owner, fellow, otherAdmin] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const ownerMembership = await joinCompany(admin, orgId, owner);
  await joinCompany(admin, orgId, fellow);
  await otherAdmin.ok('POST', '/orgs', { name: 'Other Company' });
  const leftBehind = await syncWholeJob(removed, { orgId });
  await removeCrew();
  const logo = sampleFile('logo');
  return {
    callers: { owner, fellow, admin, otherAdmin, removed, nobody: server.nobody },
    orgId,
    ownerMembership,
    leftBehind,
    logo,
    logoKey: (await admin.upload('logo', orgId, logo)).body.remoteKey,
    personal: await syncWholeJob(owner),
    ...(await syncWholeJob(owner, { orgId })),
  };
};
