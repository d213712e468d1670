import { passwordForm, profileForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { readSetting, writeSetting } from '../database/settings';
import { saveMemberships } from './membership';

/** Null until somebody has signed in to this database. */
export const readProfile = (sql) => readSetting(sql, 'profile');

export const writeProfile = (sql, { email, displayName, hasPassword }) =>
  writeSetting(sql, 'profile', { email, displayName, hasPassword });

/** Keeps what a sign-in or any call to `/me` answers: the profile and the membership. */
export const saveAccount = async (workspace, { user, ...memberships }) => {
  await workspace.db.write((sql) => writeProfile(sql, user));
  await saveMemberships(workspace, memberships);
};

export const refreshAccount = async (workspace) =>
  saveAccount(workspace, await workspace.server.get('/me'));

export const setPassword = async (workspace, input) =>
  saveAccount(workspace, await workspace.server.put('/me/password', validate(passwordForm, input)));

export const setDisplayName = async (workspace, input) =>
  saveAccount(workspace, await workspace.server.patch('/me', validate(profileForm, input)));
