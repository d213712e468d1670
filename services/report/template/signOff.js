import { t } from '../../../data/i18n';
import { isBeforeWork, outcomeKindOf } from '../../../rules/arrangeJob';
import { inPhase } from '../../../rules/photoOrder';
import { isSamePerson } from '../../../rules/text';
import { eventOf } from './disclosures';
import { html, raw, typed, typedInline } from './html';
import { sum, textHeight } from './measure';
import { notice, section, stack } from './parts';
import { NOTE_GAP, SIGNATURE_HEIGHT, TYPE } from './styles';

const MARK_SHARE = 0.42;
const LONGEST_IN_BODY_TYPE = 900;
const TALLEST_BESIDE_MARK = 130;

const small = (text) => text && html`<div class="small">${text}</div>`;

const statement = (signOff, { view }, width) => {
  const { snapshot, stage = 'afterWork' } = signOff ?? {};
  const text = snapshot?.ackText ?? view.job.ackText;
  const count = (phase) => inPhase(snapshot.photos, phase).length;
  const remark = snapshot
    ? t(`pdf.signOff.shown.${stage}`, { before: count('before'), after: count('after') })
    : signOff && t('pdf.signOff.noSnapshot');
  // Smaller type keeps the longest wording and its signature together on page one.
  const [type, size] =
    text.length > LONGEST_IN_BODY_TYPE ? [TYPE.caption, 'fine'] : [TYPE.body, ''];
  const isSigned = signOff?.type === 'signed';
  const label = isSigned
    ? t('pdf.signOff.acknowledgement')
    : html`<span class="emphasis">${t('pdf.signOff.notSigned')}</span>`;
  const stageName =
    view.acknowledgement &&
    html`<span class="emphasis">${t(`pdf.signOff.stage.${stage}`)}</span> · `;
  return {
    markup: html`<div class="statement ${!isSigned && 'unsigned'}">
      ${small([stageName, label])}${typed(text, size)}${small(remark)}
    </div>`,
    height: 18 + textHeight(text, type, width) + textHeight(remark, TYPE.small, width),
  };
};

const signer = (signOff, { view, clock }, width) => {
  const { signerName, type, snapshot, recordedAt } = signOff;
  const { customerName } = snapshot?.job ?? view.job;
  const isOnBehalf = type === 'signed' && !isSamePerson(signerName, customerName);
  const behalf =
    isOnBehalf &&
    html`<div class="fine">${t('pdf.signOff.onBehalf')} ${typedInline(customerName)}</div>`;
  const when = t(`pdf.signOff.at.${outcomeKindOf(signOff)}`, { time: clock.exactTime(recordedAt) });
  const behalfHeight =
    behalf && textHeight(t('pdf.signOff.onBehalf') + customerName, TYPE.caption, width);
  return {
    markup: html`<div class="signer">${typed(signerName, 'strong')}${behalf}${small(when)}</div>`,
    height: 7.5 + textHeight(signerName, TYPE.body, width) + behalfHeight + TYPE.small.line,
  };
};

const signature = ({ id }, { artwork }) => ({
  markup: artwork.signatures.has(id)
    ? html`<img alt="" src="${raw(artwork.signatures.get(id).src)}" />`
    : html`<div class="flag fine">${t('pdf.signOff.notUploaded')}</div>`,
  height: SIGNATURE_HEIGHT,
});

const noSignature = (signOff, width) => ({
  markup: html`<div class="strong">${t(`pdf.signOff.unsigned.${outcomeKindOf(signOff)}`)}</div>
    ${small(t('pdf.signOff.workersRecord'))}${typed(signOff.refusalReason, 'reason')}`,
  height:
    6 + TYPE.body.line + TYPE.small.line + textHeight(signOff.refusalReason, TYPE.body, width),
});

/** The signature, or why there is none, in its box. In a wide one, the name stands beside it. */
const mark = (signOff, context, isWide) => {
  const width = context.paper.textWidth * (isWide ? 0.5 : MARK_SHARE) - 22;
  const parts = signOff
    ? [
        signOff.type === 'signed' ? signature(signOff, context) : noSignature(signOff, width),
        signer(signOff, context, width),
      ]
    : [{ markup: t('pdf.signOff.none'), height: 2 * TYPE.body.line }];
  const heights = parts.map((part) => part.height);
  return {
    markup: html`<div class="mark ${outcomeKindOf(signOff)} ${isWide && 'wide row'}">
      ${parts.map((part) => html`<div>${part.markup}</div>`)}
    </div>`,
    height: 10.5 + (isWide ? NOTE_GAP + Math.max(...heights) : sum(heights)),
  };
};

/** The wording with its signature or refusal beside it, or below it if either is long. */
export const signOffBlock = (signOff, context) => {
  const { textWidth } = context.paper;
  const sides = [
    statement(signOff, context, textWidth * (1 - MARK_SHARE) - 15),
    mark(signOff, context, false),
  ];
  const height = Math.max(...sides.map((side) => side.height));
  const block =
    height <= TALLEST_BESIDE_MARK
      ? { markup: html`<div class="row">${stack(sides).markup}</div>`, height }
      : stack([statement(signOff, context, textWidth), mark(signOff, context, true)]);
  return {
    markup: html`<div class="note">${block.markup}</div>`,
    height: NOTE_GAP + block.height,
  };
};

/** The signature before work and the outcome, each with a notice of any changes since it. */
export const signOffs = (context) => {
  const entries = context.signOffs.map((signOff) => {
    const count = context.changesAfter(signOff).length;
    return stack([
      signOffBlock(signOff, context),
      count > 0 && notice(t('pdf.notices.changes', { count, event: eventOf(signOff) }), context),
    ]);
  });
  const pending = context.signOffs.every(isBeforeWork) ? [signOffBlock(null, context)] : [];
  return section(t('pdf.signOff.title'), null, [...entries, ...pending]);
};
