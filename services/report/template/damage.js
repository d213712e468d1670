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

/** The latest sign-off that did not show this photo as damage, though it could have. */
const lastMissedBy = (photo, { signOffs, changesAfter }) =>
  signOffs.findLast((signOff) =>
    changesAfter(signOff).some(
      ({ kind, field, photo: changed }) =>
        changed?.id === photo.id && (kind === 'photoAdded' || field === 'damage'),
    ),
  );

const list = (phase, photos, context) => {
  const width = context.paper.textWidth - TITLE_WIDTH - 45;
  const lateness = (photo) => {
    const signOff = lastMissedBy(photo, context);
    return signOff ? ` (${t('pdf.damage.late', { event: eventOf(signOff) })})` : '';
  };
  const lines = photos.map((photo) => {
    const [caption, late] = [photo.caption ?? t('pdf.damage.uncaptioned'), lateness(photo)];
    return {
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
  const numbers = photos.slice(named.length).map((photo) => photo.number);
  const more = numbers.length > 0 && t('pdf.damage.more', { numbers: numbers.join(', ') });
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
