import { newId } from '../../device/crypto';
import { moveFile, openWriter, readBytes } from '../../device/files';
import { saveCopies } from '../../device/images';
import { Problem } from '../../rules/problems';
import { pngCodec } from '../../utils/pdfLibrary.cjs';
import { readSetting, writeSetting } from '../database/settings';
import {
  adoptFile,
  explainFullDisk,
  discard,
  removeDiscarded,
  withScratchFile,
} from '../files/storage';
import { makeLegible } from './legibleLogo';

const LONG_SIDE = 600;
// Its margins are cut from a larger copy, so that what is left is still sharp.
const LONG_SIDE_WITH_MARGINS = 1000;
// Three channels of colour and one of opacity, with eight bits to each.
const RGBA_8_BIT = [3, 1, 8];

const savePng = (fromUri, toUri, longSide) =>
  saveCopies(fromUri, [{ longSide, format: 'png' }], (saved) => moveFile(saved.uri, toUri));

const saveLogo = async (pictureUri, uri) => {
  await savePng(pictureUri, uri, LONG_SIDE_WITH_MARGINS);
  const { decode, encodeLL, toRGBA8 } = pngCodec();
  const png = decode((await readBytes(uri)).slice().buffer);
  const pixels = new Uint8Array(toRGBA8(png)[0]);
  const logo = makeLegible({ pixels, width: png.width, height: png.height });
  if (logo.pixels !== pixels) {
    // This encoder hardly compresses, which is quick. The last step does that natively.
    const file = encodeLL([logo.pixels.buffer], logo.width, logo.height, ...RGBA_8_BIT);
    const writer = await openWriter(uri);
    await writer.write(new Uint8Array(file)).finally(writer.close);
  }
  await savePng(uri, uri, LONG_SIDE);
};

/** Runs `task` with the URI of a logo made from any picture. */
export const withLogoFrom = (workspace, pictureUri, task) =>
  withScratchFile(workspace, async (uri) => {
    await saveLogo(pictureUri, uri).catch(async (cause) => {
      throw await explainFullDisk(new Problem('photoUnreadable', {}, { cause }));
    });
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
