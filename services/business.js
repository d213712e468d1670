import { t } from '../data/i18n';
import { fileUri } from './files/paths';
import { readSetting } from './settings';

export const readDefaultAcknowledgement = async (sql) =>
  (await readSetting(sql, 'business'))?.defaultAckText ?? t('signOff.defaultAcknowledgement');

/** Whose name and logo stand on the sign-off screen and on the report. */
export const readLetterhead = async (sql, workspace) => {
  const profile = await readSetting(sql, 'profile');
  const business = await readSetting(sql, 'business');
  return {
    businessName: business?.reportName ?? null,
    logoUri: business?.logoPath ? fileUri(workspace, business.logoPath) : null,
    workerName: profile?.displayName ?? null,
  };
};
