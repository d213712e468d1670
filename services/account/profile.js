import { passwordForm, profileForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { writeSetting } from '../settings';
import { saveStanding } from '../sync/standing';

export const writeProfile = (sql, { email, displayName, hasPassword }) =>
  writeSetting(sql, 'profile', { email, displayName, hasPassword });

/** Keeps what any call to `/me` answers: the profile and the membership. */
export const saveAccount = async (workspace, { user, ...standing }) => {
  await workspace.db.write((sql) => writeProfile(sql, user));
  await saveStanding(workspace, standing);
};

export const setPassword = async (workspace, input) =>
  saveAccount(workspace, await workspace.server.put('/me/password', validate(passwordForm, input)));

export const setDisplayName = async (workspace, input) =>
  saveAccount(workspace, await workspace.server.patch('/me', validate(profileForm, input)));
