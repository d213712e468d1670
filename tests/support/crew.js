import * as workMode from '../../services/account/workMode.js';
import { invite, removeMember } from '../../services/company/crew.js';
import { createHandset, newWorker } from './handset.js';
import { joinCompany } from './server.js';

/** A worker's phones, each after its first sync. `account` calls the API as that worker. */
export const phonesOf = async (account, count) => {
  const phones = [];
  while (phones.length < count) {
    phones.push(await createHandset().signIn(account.email));
    await phones.at(-1).sync();
  }
  return phones;
};

/** A company whose admin and one crew member each have a phone. */
export const hire = async () => {
  const [admin, crew] = [await newWorker(), await newWorker()];
  await admin.act(workMode.createCompany, { name: 'Sample Company' });
  const invitation = await admin.act(invite);
  await crew.act(workMode.joinCompany, invitation);
  return { admin, crew, remove: () => admin.act(removeMember, invitation.id) };
};

/** A company whose admin works through the API, and whose crew have real phones. */
export const startCompany = async (server) => {
  const [admin, account] = [await server.signUp(), await server.signUp()];
  const { id: orgId } = await admin.ok('POST', '/orgs', { name: 'Sample Cleaning' });
  let membership = await joinCompany(admin, orgId, account);
  return {
    admin,
    account,
    remove: () => admin.ok('DELETE', `/orgs/${orgId}/members/${membership.id}`),
    inviteBack: async () => (membership = await joinCompany(admin, orgId, account)),
    dissolve: () => admin.ok('DELETE', `/orgs/${orgId}`),
    read: (job) => admin.ok('GET', `/org/jobs/${job.id}`),
    reopen: (job) => admin.call('POST', `/org/jobs/${job.id}/reopen`),
  };
};
