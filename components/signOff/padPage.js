// What the app adds to react-native-signature-canvas's page. A change of style would reload the
// page and erase the ink, so these are constants.
import { FOLLOW_ONE_FINGER } from './oneFinger';
import { PEN } from './pen';

export const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--body canvas { box-shadow: none; touch-action: none; }
  .m-signature-pad--footer { display: none; }`;

// The library's canvas loses its white ground when it is first sized, so one goes under the ink.
const KEEP_WHITE_GROUND = `signaturePad.toDataURL = function (type) {
  const context = canvas.getContext('2d');
  context.save();
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = '${PEN.backgroundColor}';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.restore();
  return canvas.toDataURL(type);
};`;

export const PAGE_SCRIPT = `${FOLLOW_ONE_FINGER} ${KEEP_WHITE_GROUND} true;`;
