// A card is a pair or one picture in its own frame. A group is the cards under one heading.
import { t } from '../../../data/i18n';
import { isNotUploaded } from '../../../rules/reportContent';
import { foldForSearch } from '../../../rules/text';
import { closeUpsOf } from '../closeUps';
import { sum } from './measure';

const cardsOf = (photos) => {
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  return photos
    .filter((photo) => photo.phase === 'before' || !photo.partnerId)
    .map((photo) => (photo.partnerId ? [photo, byId.get(photo.partnerId)] : [photo]));
};

const captionOf = (photos) => photos.find((photo) => photo.caption)?.caption ?? null;
const showsDamage = (card) => card.some((photo) => photo.isDamage);

// What was already damaged comes before what was found afterwards.
const rankOf = ([first]) => (first.phase === 'before' && first.isDamage ? 0 : 1);

const groupWithCloseUps = (card) => ({
  caption: captionOf(card.filter((photo) => photo.isDamage)) ?? captionOf(card),
  cards: [
    card,
    ...card
      .flatMap((photo) => (isNotUploaded(photo) ? [] : closeUpsOf(photo)))
      .map((each) => [each]),
  ],
});

// A group with no heading would seem to belong to the one above it.
const headEach = (groups) =>
  groups.some(({ caption }) => caption)
    ? groups.map((group) => ({ ...group, caption: group.caption ?? t('pdf.photos.uncaptioned') }))
    : groups;

const groupEach = (cards) => headEach(cards.map(groupWithCloseUps));

const isOnlyAfter = ({ cards }) => cards.every(([first]) => first.phase === 'after');

/**
 * In the order in which each caption was first used, with its pairs first. Those with none follow,
 * but a group with a before photo never follows one without.
 */
const captionGroups = (cards) => {
  const groups = new Map();
  for (const card of cards) {
    const caption = captionOf(card);
    const key = caption && foldForSearch(caption);
    if (!groups.has(key)) groups.set(key, { caption, cards: [] });
    groups.get(key).cards.push(card);
  }
  for (const group of groups.values()) group.cards.sort((a, b) => b.length - a.length);
  const sorted = [...groups.values()].sort(
    (a, b) => isOnlyAfter(a) - isOnlyAfter(b) || !a.caption - !b.caption,
  );
  return headEach(sorted);
};

/** The photos as sections of groups: the damage, the rest, and what is not part of the job. */
export const arrangeSections = (photos) => {
  const [own, extra] = [false, true].map((isExtra) =>
    cardsOf(photos.filter((photo) => photo.isExtra === isExtra)),
  );
  const [damage, rest] = [own.filter(showsDamage), own.filter((card) => !showsDamage(card))];
  return [
    {
      isDamage: true,
      title: t('pdf.photos.damage'),
      hint: damage.flat().some((photo) => photo.marks.length > 0) && t('pdf.photos.ringsHint'),
      groups: groupEach(damage.sort((a, b) => rankOf(a) - rankOf(b))),
    },
    {
      title: t('pdf.photos.title'),
      hint: rest.some((card) => card.length === 2) && t('pdf.photos.pairsHint'),
      groups: captionGroups(rest),
    },
    {
      title: t('pdf.photos.extra'),
      hint: t('pdf.photos.extraHint'),
      groups: groupEach(extra),
    },
  ];
};

export const countSlots = (cards) => sum(cards.map((card) => card.length));

/**
 * Groups as rows, each `{layout, runs}`. A run is the part of one group that lies in the row. A
 * group shares a row with the one before it only if all of it fits there.
 */
export const packRows = (groups, layoutOf) => {
  const rows = [];
  let free = 0;
  for (const group of groups) {
    const layout = layoutOf(group);
    if (rows.at(-1)?.layout !== layout || countSlots(group.cards) > free) free = 0;
    let run = null;
    for (const card of group.cards) {
      const isFull = card.length > free;
      if (isFull) {
        rows.push({ layout, runs: [] });
        free = layout.columns;
      }
      if (isFull || !run) {
        run = { caption: group.caption, isContinued: run !== null, cards: [] };
        rows.at(-1).runs.push(run);
      }
      run.cards.push(card);
      free -= card.length;
    }
  }
  return rows;
};
