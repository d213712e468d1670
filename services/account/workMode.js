import { companyForm, inviteForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { readSetting, writeSetting } from '../database/settings';
import { refreshAccount } from './profile';

export const isOnboarding = (sql) => readSetting(sql, 'isOnboarding');

export const startOnboarding = (sql) => writeSetting(sql, 'isOnboarding', true);

export const finishOnboarding = (workspace) =>
  workspace.db.write((sql) => writeSetting(sql, 'isOnboarding', false));

// The very next job must belong to the company, so this does not wait for a sync.
const enterCompany = async (workspace) => {
  await refreshAccount(workspace);
  await finishOnboarding(workspace);
  // A job of this company may have been refused while the user was not a member.
  workspace.sync.retry();
};

export const createCompany = async (workspace, input) => {
  const { name } = validate(companyForm, input);
  await workspace.server.post('/orgs', { name }).catch(async (error) => {
    if (error.code !== 'alreadyInCompany') throw error;
    // An earlier try may have made this very company, and its answer been lost.
    const { membership } = await workspace.server.get('/me');
    if (membership.org.name !== name || membership.org.ownerId !== workspace.userId) throw error;
  });
  await enterCompany(workspace);
};

export const joinCompany = async (workspace, input) => {
  await workspace.server.post('/invites/accept', validate(inviteForm, input));
  await enterCompany(workspace);
};
