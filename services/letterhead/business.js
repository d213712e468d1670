// The name, logo and acknowledgement that a user's jobs start from.
import { removePath } from '../../device/files';
import { companyForm, contactLineForm, letterheadForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { defaultAcknowledgementForm } from '../../rules/forms';
import { companyPath, isAdmin, readActiveMembership } from '../account/membership';
import { readProfile, refreshAccount } from '../account/profile';
import { readSetting, writeSetting } from '../database/settings';
import { fileUri } from '../files/paths';
import { readCompanyLogoPath, setCompanyLogo } from './companyLogo';
import { replaceLogo, withLogoFrom } from './logos';

// What crew choose for the company's jobs is kept apart from what heads their personal ones.
const settingFor = (membership) => (membership ? `business:${membership.orgId}` : 'business');

const amend = (workspace, name, changes) =>
  workspace.db.write(async (sql) =>
    writeSetting(sql, name, { ...(await readSetting(sql, name)), ...changes }),
  );

/** The user's own wording for every service, or null. */
export const readDefaultAcknowledgement = async (sql) =>
  (await readSetting(sql, 'business'))?.defaultAckText ?? null;

export const setDefaultAcknowledgement = async (workspace, input) =>
  amend(workspace, 'business', {
    defaultAckText: validate(defaultAcknowledgementForm, input).ackText,
  });

/** What heads the jobs of a membership, or with null the personal ones. */
export const readBusiness = async (sql, workspace, membership) => {
  const own = isAdmin(membership) ? null : await readSetting(sql, settingFor(membership));
  const logoPath = own?.logoPath ?? (membership && (await readCompanyLogoPath(sql, membership)));
  return {
    businessName: own?.reportName ?? membership?.org.name ?? null,
    contactLine: own?.contactLine ?? membership?.org.contactLine ?? null,
    logoUri: logoPath ? fileUri(workspace, logoPath) : null,
    canRemoveLogo: Boolean(isAdmin(membership) ? logoPath : own?.logoPath),
  };
};

/** Whose name and logo stand on the sign-off screen and on the report. */
export const readLetterhead = async (sql, workspace, job) => {
  const membership = job.orgId ? await readActiveMembership(sql) : null;
  const { businessName, contactLine, logoUri } = await readBusiness(sql, workspace, membership);
  const profile = await readProfile(sql);
  return { businessName, contactLine, logoUri, workerName: profile?.displayName ?? null };
};

/** An admin renames the company. For anyone else, a blank name or the company's follows the default. */
export const setBusinessName = async (workspace, input) => {
  const membership = await workspace.db.read(readActiveMembership);
  if (isAdmin(membership)) {
    await workspace.server.patch(await companyPath(workspace), validate(companyForm, input));
    await refreshAccount(workspace);
  } else {
    const { name } = validate(letterheadForm, input);
    const reportName = name === membership?.org.name ? null : name;
    await amend(workspace, settingFor(membership), { reportName });
  }
};

/** An admin sets the company's. Crew who leave theirs blank, or as the company's, follow that. */
export const setContactLine = async (workspace, input) => {
  const { contactLine } = validate(contactLineForm, input);
  const membership = await workspace.db.read(readActiveMembership);
  if (isAdmin(membership)) {
    await workspace.server.put(`${await companyPath(workspace)}/contact-line`, { contactLine });
    await refreshAccount(workspace);
  } else {
    const own = contactLine === membership?.org.contactLine ? null : contactLine;
    await amend(workspace, settingFor(membership), { contactLine: own });
  }
};

const saveLogo = async (workspace, uri) => {
  const membership = await workspace.db.read(readActiveMembership);
  if (isAdmin(membership)) await setCompanyLogo(workspace, uri);
  else await replaceLogo(workspace, settingFor(membership), uri);
};

/** Takes the picker's copy of a picture, and removes it. */
export const setLogo = (workspace, pictureUri) =>
  withLogoFrom(workspace, pictureUri, (uri) => saveLogo(workspace, uri)).finally(() =>
    removePath(pictureUri),
  );

/** A new company starts with its owner's logo and contact line. Their personal jobs keep both. */
export const giveLetterheadToCompany = async (workspace) => {
  const { logoUri, contactLine } = await workspace.db.read((sql) =>
    readBusiness(sql, workspace, null),
  );
  if (contactLine) await setContactLine(workspace, { contactLine });
  if (logoUri) await withLogoFrom(workspace, logoUri, (uri) => setCompanyLogo(workspace, uri));
};

export const removeLogo = (workspace) => saveLogo(workspace, null);
