import { t } from '../../../data/i18n';
import { notesInReport } from '../../../rules/arrangeJob';
import { formatDay } from '../../../utils/time';
import { html, typed, typedInline } from './html';
import { sum, textHeight } from './measure';
import { section, stack } from './parts';
import { otherOutcomes } from './signOff';
import { GAP, TYPE } from './styles';

const entry = (markup, texts, { paper }) => ({
  markup: html`<div class="entry spaced">${markup}</div>`,
  height:
    GAP + TYPE.body.line + sum(texts.map((text) => textHeight(text, TYPE.body, paper.textWidth))),
});

const notes = (context) => {
  const { view, clock, event, isAfterOutcome } = context;
  const flag = html` · <span class="flag">${t('pdf.signOff.addedAfter', { event })}</span>`;
  const entries = notesInReport(view.notes).map(({ text, createdAt }) => {
    const when = html`${clock.time(createdAt)}${isAfterOutcome(createdAt) && flag}`;
    return entry(
      html`<div class="small lead">${when}</div>
        ${typed(text)}`,
      [text],
      context,
    );
  });
  return section(t('pdf.notes.title'), t('pdf.notes.hint'), entries);
};

const VALUE_WRITERS = {
  serviceType: (value) => t(`common.service.${value}`),
  phase: (value) => t(`common.phase.${value}`),
  scheduledAt: formatDay,
};

const fieldName = (field) => t([`pdf.changes.field.${field}`, `common.field.${field}`]);

const wasAndNow = (change) =>
  ['was', 'now'].map((side) => {
    const write = VALUE_WRITERS[change.field] ?? String;
    return [t(`pdf.changes.${side}`), change[side] ? write(change[side]) : t('pdf.changes.blank')];
  });

/** A change's title, and its details as `[label, value]`. */
const describeChange = (change, { clock }) => {
  const { kind, photo, field, shownNumber } = change;
  if (field) {
    const isRenumbered = shownNumber && shownNumber !== photo.number;
    const number = isRenumbered
      ? t('pdf.changes.renumbered', { now: photo.number, was: shownNumber })
      : photo?.number;
    const names = { number, field: fieldName(field) };
    return [t(`pdf.changes.${kind}`, names), wasAndNow(change)];
  }
  const taken = [t('pdf.changes.taken'), clock.exactTime(photo.takenAt)];
  if (kind === 'photoAdded')
    return [t('pdf.changes.photoAdded', { number: photo.number }), [taken]];
  const kept = ['number', 'caption', 'sha256'].filter((name) => photo[name]);
  return [
    t(`pdf.changes.photoRemoved.${photo.phase}`),
    [taken, ...kept.map((name) => [fieldName(name), photo[name]])],
  ];
};

const changes = (context) => {
  const entries = context.changes.map((change) => {
    const [title, details] = describeChange(change, context);
    const lines = details.map(
      ([label, value]) =>
        html`<div class="detail"><span class="small">${label}</span>${typedInline(value)}</div>`,
    );
    const values = details.map(([, value]) => value);
    return entry(
      html`<div class="strong lead">${title}</div>
        ${lines}`,
      values,
      context,
    );
  });
  return section(t('pdf.changes.title', { event: context.event }), null, entries);
};

const originals = ({ view }) => {
  const [first, ...rest] = view.photos.map(({ number, sha256 }) => ({
    markup: html`<div class="original">
      <span class="strong">${number}</span>
      <span class="hash">${sha256 ?? t('pdf.originals.unknown')}</span>
    </div>`,
    height: TYPE.small.line,
  }));
  const explanation = {
    markup: html`<div class="small explanation">${t('pdf.originals.explanation')}</div>`,
    height: 7.5 + TYPE.small.line,
  };
  const opening = stack([explanation, first, ...rest.slice(0, 11)]);
  return first && stack([section(t('pdf.originals.title'), null, [opening]), ...rest.slice(11)]);
};

/** All that follows the photos. */
export const appendix = (context) =>
  stack([notes, changes, otherOutcomes, originals].map((part) => part(context)));
