import { t } from '../../../data/i18n';
import { withoutExtras } from '../../../rules/arrangeJob';
import { withDamage } from '../../../rules/damage';
import { PHASES } from '../../../rules/forms';
import { inPhase } from '../../../rules/photoOrder';
import { eventOf } from './disclosures';
import { html, typedInline } from './html';
import { sum, textHeight } from './measure';
import { stack } from './parts';
import { GAP, TYPE } from './styles';

// The signatures must stay on page one. Past this many lines, a photo is named by its number only.
const MOST_LINES = 6;
const TITLE_WIDTH = 126;

const isNewDamage = ({ kind, field, was }) =>
  kind === 'photoAdded' || field === 'phase' || (field === 'damage' && !was.isDamage);

const altersDamage = ({ field }) => field === 'damage' || field === 'caption';

/** What keeps a reader from taking this line for what the customer saw, if anything. */
const latenessOf = (photo, { signOffs, changesAfter }) => {
  const since = (key, isMeant) => {
    const signOff = signOffs.findLast((each) =>
      changesAfter(each).some((change) => change.photo?.id === photo.id && isMeant(change)),
    );
    return signOff && ` (${t(`pdf.damage.${key}`, { event: eventOf(signOff) })})`;
  };
  return since('marked', isNewDamage) ?? since('changed', altersDamage) ?? '';
};

/** "B7, B8; B9 (marked after sign-off)" */
const listNumbers = (lines) =>
  [...new Set(lines.map(({ late }) => late))]
    .map((late) => {
      const alike = lines.filter((line) => line.late === late);
      return alike.map(({ number }) => number).join(', ') + late;
    })
    .join('; ');

const list = (phase, photos, context) => {
  const width = context.paper.textWidth - TITLE_WIDTH - 45;
  const lines = photos.map((photo) => {
    const caption = photo.caption ?? t('pdf.damage.uncaptioned');
    const late = latenessOf(photo, context);
    return {
      number: photo.number,
      late,
      markup: html`<div class="named">
        <span class="strong">${photo.number}</span>${typedInline(caption)}${
          late && html`<span class="flag">${late}</span>`
        }
      </div>`,
      height: textHeight(caption + late, TYPE.body, width),
    };
  });
  const fits = (_, at) =>
    sum(lines.slice(0, at + 1).map(({ height }) => height)) <= MOST_LINES * TYPE.body.line;
  const named = lines.filter(fits);
  const numbers = listNumbers(lines.slice(named.length));
  const more = numbers && t('pdf.damage.more', { numbers });
  const { markup, height } = stack([
    ...named,
    more && {
      markup: html`<div class="fine">${more}</div>`,
      height: textHeight(more, TYPE.caption, width),
    },
  ]);
  return {
    markup: html`<div class="row">
      <div class="title" style="flex:0 0 ${TITLE_WIDTH}pt">${t(`pdf.damage.${phase}`)}</div>
      <div>${markup}</div>
    </div>`,
    height: 6 + height,
  };
};

/** Names the damage photos on page one, just above the signatures. */
export const damageSummary = (context) => {
  const flagged = withDamage(withoutExtras(context.view.photos));
  if (flagged.length === 0) return null;
  const { markup, height } = stack(
    PHASES.map((phase) => {
      const photos = inPhase(flagged, phase);
      return photos.length > 0 && list(phase, photos, context);
    }),
  );
  return {
    markup: html`<div class="damage spaced keep">${markup}</div>`,
    height: GAP + 9 + height,
  };
};
