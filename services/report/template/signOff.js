import { t } from '../../../data/i18n';
import { inPhase } from '../../../rules/photoOrder';
import { html, raw, typed, typedInline } from './html';
import { sum, textHeight } from './measure';
import { section, stack } from './parts';
import { GAP, SIGNATURE_HEIGHT, TYPE } from './styles';

const MARK_SHARE = 0.42;
const LONGEST_IN_BODY_TYPE = 900;
const TALLEST_BESIDE_MARK = 130;

const small = (text) => text && html`<div class="small">${text}</div>`;

const statement = (outcome, { view }, width) => {
  const { snapshot } = outcome ?? {};
  const text = snapshot?.ackText ?? view.job.ackText;
  const count = (phase) => inPhase(snapshot.photos, phase).length;
  const remark = snapshot
    ? t('pdf.signOff.shown', { before: count('before'), after: count('after') })
    : outcome && t('pdf.signOff.noSnapshot');
  // Smaller type keeps the longest wording and its signature together on page one.
  const [type, className] =
    text.length > LONGEST_IN_BODY_TYPE ? [TYPE.caption, 'fine'] : [TYPE.body];
  const label = outcome?.type === 'signed' ? 'acknowledgement' : 'unsignedAcknowledgement';
  return {
    markup: html`<div class="statement">
      ${small(t(`pdf.signOff.${label}`))}${typed(text, className)}${small(remark)}
    </div>`,
    height: 15 + textHeight(text, type, width) + textHeight(remark, TYPE.small, width),
  };
};

const signer = (outcome, { clock }, width) => ({
  markup: html`<div class="signer">
    ${typedInline(outcome.signerName, 'strong')}
    ${small(t(`pdf.signOff.at.${outcome.type}`, { time: clock.exactTime(outcome.recordedAt) }))}
  </div>`,
  height: 7.5 + textHeight(outcome.signerName, TYPE.body, width) + TYPE.small.line,
});

const signature = ({ id }, { artwork }) => ({
  markup: html`<img alt="" src="${raw(artwork.signatures.get(id).src)}" />`,
  height: SIGNATURE_HEIGHT,
});

const refusal = ({ refusalReason }, width) => ({
  markup: html`<div class="strong">${t('pdf.signOff.refusal')}</div>
    ${small(t('pdf.signOff.workersRecord'))}${typed(refusalReason, 'reason')}`,
  height: 6 + TYPE.body.line + TYPE.small.line + textHeight(refusalReason, TYPE.body, width),
});

/** The signature or refusal in its box. In a wide one, the name stands beside it. */
const mark = (outcome, context, isWide) => {
  const width = context.paper.textWidth * (isWide ? 0.5 : MARK_SHARE) - 22;
  const parts = outcome
    ? [
        outcome.type === 'signed' ? signature(outcome, context) : refusal(outcome, width),
        signer(outcome, context, width),
      ]
    : [{ markup: t('pdf.signOff.none'), height: 2 * TYPE.body.line }];
  const heights = parts.map((part) => part.height);
  return {
    markup: html`<div class="mark ${outcome?.type} ${isWide && 'wide row spaced'}">
      ${parts.map((part) => html`<div>${part.markup}</div>`)}
    </div>`,
    height: 14 + (isWide ? GAP + Math.max(...heights) : sum(heights)),
  };
};

/** The acknowledgement with the signature or refusal beside it, or below it if either is long. */
const outcomeBlock = (outcome, context) => {
  const { textWidth } = context.paper;
  const sides = [
    statement(outcome, context, textWidth * (1 - MARK_SHARE) - 15),
    mark(outcome, context, false),
  ];
  const height = Math.max(...sides.map((side) => side.height));
  if (height <= TALLEST_BESIDE_MARK) {
    return { markup: html`<div class="row">${stack(sides).markup}</div>`, height: height + 4.5 };
  }
  return stack([
    statement(outcome, context, textWidth),
    mark(outcome, context, true),
    { height: 4.5 },
  ]);
};

const notice = (text) => ({
  markup: html`<div class="notice spaced">${text}</div>`,
  height: GAP + 9 + TYPE.caption.line,
});

/** The job's outcome, and a warning of whatever a reader of page one alone would miss. */
export const signOff = (context) => {
  const { view, changes, event } = context;
  const others = view.otherOutcomes.length;
  return section(t('pdf.signOff.title'), null, [
    outcomeBlock(view.outcome, context),
    ...[
      changes.length > 0 && t('pdf.changes.notice', { count: changes.length, event }),
      others > 0 && t('pdf.history.notice', { count: others }),
    ]
      .filter(Boolean)
      .map(notice),
  ]);
};

export const otherOutcomes = (context) =>
  section(
    t('pdf.history.title'),
    null,
    context.view.otherOutcomes.map((outcome) => {
      const whyListed = t(outcome.isExtra ? 'pdf.history.extra' : 'pdf.history.replaced');
      const { markup, height } = outcomeBlock(outcome, context);
      return {
        markup: html`<div class="entry spaced">
          <div class="flag">${whyListed}</div>
          ${markup}
        </div>`,
        height: GAP + TYPE.body.line + height,
      };
    }),
  );
