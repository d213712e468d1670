import { t } from '../../../data/i18n';
import { PHASES } from '../../../rules/forms';
import { inPhase } from '../../../rules/photoOrder';
import { inGroupsOf } from './measure';

/**
 * The photos as rows of cards, `columns` photos to a row: the pairs, then the rest by phase. A
 * card holds a pair or one photo, and the first row of each group carries its `title` and `hint`.
 */
export const arrangeRows = (photos, columns) => {
  const pairs = inPhase(photos, 'before')
    .filter((before) => before.partnerId)
    .map((before) => [before, photos.find((photo) => photo.id === before.partnerId)]);
  const singles = PHASES.map((phase) =>
    inPhase(photos, phase)
      .filter((photo) => !photo.partnerId)
      .map((photo) => [photo]),
  );

  const group = (title, hint, cards, cardsInRow) =>
    inGroupsOf(cardsInRow, cards).map((row, index) => ({
      cards: row,
      cardsInRow,
      ...(index === 0 && { title, hint }),
    }));
  const unpaired = (title, cards) => group(title, t('pdf.photos.unpairedHint'), cards, columns);
  // One of each shares a row, where two rows would both be half empty.
  const isOneOfEach = singles.every((cards) => cards.length === 1);
  return [
    ...group(t('pdf.photos.pairs'), t('pdf.photos.pairsHint'), pairs, columns / 2),
    ...(isOneOfEach
      ? unpaired(t(pairs.length > 0 ? 'pdf.photos.other' : 'pdf.photos.title'), singles.flat())
      : PHASES.flatMap((phase, index) => unpaired(t(`pdf.phasePhotos.${phase}`), singles[index]))),
  ];
};
