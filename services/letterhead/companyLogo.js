// The company's logo is kept on each member's device, so that reports carry it offline.
import { fileSize } from '../../device/files';
import { companyPath, readActiveMembership } from '../account/membership';
import { refreshAccount } from '../account/profile';
import { readSetting } from '../database/settings';
import { fileUri } from '../files/paths';
import { withScratchFile } from '../files/storage';
import { replaceLogo, withLogoFrom } from './logos';

const SETTING = 'companyLogo';

export const readCompanyLogoPath = async (sql, { org }) => {
  const kept = await readSetting(sql, SETTING);
  return kept?.key === org.logoKey ? kept.logoPath : null;
};

/** Fetches the logo if it is new or its file is lost, and drops one that no longer applies. */
export const refreshCompanyLogo = async (workspace) => {
  const key = (await workspace.db.read(readActiveMembership))?.org.logoKey ?? null;
  const kept = await workspace.db.read((sql) => readSetting(sql, SETTING));
  if (!key) {
    if (kept?.key) await replaceLogo(workspace, SETTING, null, { key });
    return;
  }
  if (kept?.key === key && (await fileSize(fileUri(workspace, kept.logoPath)))) return;
  await withScratchFile(workspace, async (downloadUri) => {
    await workspace.server.download(`/media/${key}`, downloadUri);
    await withLogoFrom(workspace, downloadUri, (uri) =>
      replaceLogo(workspace, SETTING, uri, { key }),
    );
  });
};

/** Takes the URI of a logo, or null for none. */
export const setCompanyLogo = async (workspace, uri) => {
  const { server } = workspace;
  const { orgId } = await workspace.db.read(readActiveMembership);
  const { remoteKey = null } = await (uri
    ? server.upload(uri, { kind: 'logo', recordId: orgId })
    : server.delete(`${await companyPath(workspace)}/logo`));
  await replaceLogo(workspace, SETTING, uri, { key: remoteKey });
  await refreshAccount(workspace);
};
