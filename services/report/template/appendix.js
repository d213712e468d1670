import { t } from '../../../data/i18n';
import { formatDay } from '../../../utils/time';
import { eventOf } from './disclosures';
import { html, typedInline } from './html';
import { sum, textHeight } from './measure';
import { section, stack } from './parts';
import { signOffBlock } from './signOff';
import { GAP, TYPE } from './styles';

const describeRing = ({ x, y, radius }) => {
  const [across, down, size] = [x, y, 2 * radius].map((share) => Number((100 * share).toFixed(1)));
  return t('pdf.changes.ring', { across, down, size });
};

const describeDamage = ({ isDamage, marks }) =>
  marks.length > 0
    ? t('pdf.changes.ringed', { rings: marks.map(describeRing).join('; ') })
    : t(`pdf.changes.damage.${isDamage}`);

const VALUE_WRITERS = {
  serviceType: (value) => t(`common.service.${value}`),
  phase: (value) => t(`common.phase.${value}`),
  scheduledAt: formatDay,
  damage: describeDamage,
  number: (number) => t('pdf.changes.formerNumber', { number }),
};

const fieldName = (field) => t([`pdf.changes.field.${field}`, `common.field.${field}`]);

const writeValue = (field, value) =>
  (value ?? '') === '' ? t('pdf.changes.blank') : (VALUE_WRITERS[field] ?? String)(value);

/** A change's title, and its details as `[label, value]`. */
const describeChange = (change, { clock }) => {
  const { kind, photo, field, shownNumber } = change;
  if (field) {
    const isRenumbered = shownNumber && shownNumber !== photo.number;
    const number = isRenumbered
      ? t('pdf.changes.renumbered', { now: photo.number, was: shownNumber })
      : photo?.number;
    return [
      t(`pdf.changes.${kind}`, { number, field: fieldName(field) }),
      ['was', 'now'].map((side) => [t(`pdf.changes.${side}`), writeValue(field, change[side])]),
    ];
  }
  const taken = [t('pdf.changes.taken'), clock.exactTime(photo.takenAt)];
  if (kind === 'photoAdded')
    return [t('pdf.changes.photoAdded', { number: photo.number }), [taken]];
  const kept = { ...photo, damage: photo.isDamage && photo };
  const names = ['number', 'caption', 'damage', 'sha256'].filter((name) => kept[name]);
  return [
    t(`pdf.changes.photoRemoved.${photo.phase}`),
    [taken, ...names.map((name) => [fieldName(name), writeValue(name, kept[name])])],
  ];
};

const changeList = (title, changes, context) => {
  const entries = changes.map((change) => {
    const [name, details] = describeChange(change, context);
    const lines = details.map(
      ([label, value]) =>
        html`<div class="detail"><span class="small">${label}</span>${typedInline(value)}</div>`,
    );
    const heights = details.map(([, value]) =>
      textHeight(value, TYPE.body, context.paper.textWidth),
    );
    return {
      markup: html`<div class="entry spaced">
        <div class="strong lead">${name}</div>
        ${lines}
      </div>`,
      height: GAP + TYPE.body.line + sum(heights),
    };
  });
  return section(title, null, entries);
};

const changesAfter = (signOff, event, context) =>
  changeList(t('pdf.changes.title', { event }), context.changesAfter(signOff), context);

const otherSignOff = (signOff, context) => {
  const kind = (signOff.isReplaced && 'replaced') || (signOff.isExtra ? 'extra' : 'otherPhone');
  const title = t(`pdf.history.${kind}`);
  return stack([
    section(title, null, [signOffBlock(signOff, context)]),
    changesAfter(signOff, t('pdf.event.above'), context),
  ]);
};

/** All that follows the photos. */
export const appendix = (context) =>
  stack([
    ...context.signOffs.map((signOff) => changesAfter(signOff, eventOf(signOff), context)),
    changeList(t('pdf.changes.corrections'), context.corrections, context),
    ...context.view.otherOutcomes.map((signOff) => otherSignOff(signOff, context)),
  ]);
