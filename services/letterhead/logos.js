import { newId } from '../../device/crypto';
import { moveFile } from '../../device/files';
import { saveCopies } from '../../device/images';
import { Problem } from '../../rules/problems';
import { readSetting, writeSetting } from '../database/settings';
import {
  adoptFile,
  explainFullDisk,
  discard,
  removeDiscarded,
  withScratchFile,
} from '../files/storage';

const LOGO = { longSide: 600, format: 'png' };

/** Runs `task` with the URI of a logo made from any picture. */
export const withLogoFrom = (workspace, pictureUri, task) =>
  withScratchFile(workspace, async (uri) => {
    await saveCopies(pictureUri, [LOGO], (saved) => moveFile(saved.uri, uri)).catch(
      async (cause) => {
        throw await explainFullDisk(new Problem('photoUnreadable', {}, { cause }));
      },
    );
    return task(uri);
  });

/** Makes the file at `fromUri`, or none, the logo of a setting, and removes the one before it. */
export const replaceLogo = async (workspace, settingName, fromUri, details) => {
  // A new name each time, or the old picture would be shown from memory.
  const path = fromUri && `logos/${newId()}.png`;
  const record = async (sql) => {
    const setting = await readSetting(sql, settingName);
    const replaced = setting?.logoPath ? [setting.logoPath] : [];
    await writeSetting(sql, settingName, { ...setting, ...details, logoPath: path });
    await discard(sql, replaced);
    return replaced;
  };
  const replaced = await (path
    ? adoptFile(workspace, { fromUri, path }, record)
    : workspace.db.write(record));
  await removeDiscarded(workspace, replaced);
};
