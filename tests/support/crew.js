// A company whose admin works through the API, and whose crew have real phones.
import { createHandset } from './handset.js';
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
