import { t } from '../../../data/i18n';
import { ringOn } from '../../../rules/damage';
import { isNotUploaded } from '../../../rules/reportContent';
import { html, raw, typed } from './html';
import { percent } from './measure';

// Sizes are shares of the page's width, which unlike lengths are the same in every engine.

const rings = (photo) =>
  photo.marks.map((mark, index, { length }) => {
    const { x, y, radius } = ringOn(mark, photo);
    const [across, down] = [photo.width, photo.height].map((side) => (at) => percent(at / side));
    const box = `left:${across(x - radius)};top:${down(y - radius)};width:${across(2 * radius)};height:${down(2 * radius)}`;
    // The number stands on the side of the ring that faces the middle, so it is on the picture.
    const [left, top] = [across(x + (mark.x > 0.5 ? -radius : radius)), down(y)];
    return html`<div class="ring halo" style="${box}"></div>
      <div class="ring" style="${box}"></div>
      ${length > 1 && html`<div class="badge" style="left:${left};top:${top}">${index + 1}</div>`}`;
  });

const content = (picture, frame, srcOf) => {
  if (isNotUploaded(picture)) {
    const cause = picture.reopenCountAtDeletion === null ? 'notUploaded' : 'deleted';
    return html`<div class="missing flag">
      ${t(`pdf.photos.missing.${cause}`, { number: picture.number })}
    </div>`;
  }
  const { width, height } = picture.closeUpOf ?? picture;
  const share = percent(Math.min(1, (frame.height * width) / height / frame.width));
  const image = (size) =>
    html`<img
      alt=""
      style="width:${size};aspect-ratio:${width}/${height}"
      src="${raw(srcOf(picture))}"
    />`;
  return picture.marks?.length > 0
    ? html`<div class="ringed" style="width:${share}">${image('100%')}${rings(picture)}</div>`
    : image(share);
};

/** Returns `figure(picture, frame, lines, srcOf)`: a photo or close-up between its label and `lines`. */
export const createFigure = ({ clock }) => {
  const phaseNames = { before: t('common.phase.before'), after: t('common.phase.after') };
  const labelOf = ({ closeUpOf, ring, phase, number, isDamage, takenAt }) =>
    closeUpOf
      ? [
          'closeUp',
          t('pdf.photos.closeUp', { number: closeUpOf.number }),
          t('pdf.photos.ring', { ring }),
        ]
      : [
          phase,
          `${phaseNames[phase]} ${number}${isDamage ? ` · ${t('pdf.photos.isDamage')}` : ''}`,
          clock.exactTime(takenAt),
        ];

  return (picture, frame, { caption, flag }, srcOf) => {
    const [kind, name, detail] = labelOf(picture);
    const below = [typed(caption), flag && html`<div class="flag">${flag}</div>`];
    return html`<div>
      <div class="label ${kind}">
        <div class="strong">${name}</div>
        <div>${detail}</div>
      </div>
      <div class="frame" style="aspect-ratio:${(frame.width / frame.height).toFixed(4)}">
        ${content(picture, frame, srcOf)}
      </div>
      ${below.some(Boolean) && html`<div class="caption">${below}</div>`}
    </div>`;
  };
};
