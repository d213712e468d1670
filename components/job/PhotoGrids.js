import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../data/i18n';
import { space } from '../../data/theme';
import { withoutExtras } from '../../rules/arrangeJob';
import { PHASES } from '../../rules/forms';
import { inPhase } from '../../rules/photoOrder';
import Button from '../Button';
import LongList from '../LongList';
import PhotoTile from '../photo/PhotoTile';
import Section from '../Section';

const COLUMNS = 3;
// About one row is built ahead; the default's dozen make a long job slow to open.
const ROW_HEIGHT = 120;
const MOST_NAMED = 8;

const describeLacking = (befores) => {
  const numbers = befores.filter((photo) => !photo.partnerId).map((photo) => photo.number);
  if (numbers.length === 0) return t('jobDetail.allMatched');
  return numbers.length > MOST_NAMED
    ? t('jobDetail.lackingAfterMany', { count: numbers.length })
    : t('jobDetail.lackingAfter', { numbers: numbers.join(', ') });
};

const toRows = (photos, canAdd) => {
  const numbers = new Map(photos.map((photo) => [photo.id, photo.number]));
  // Until one is matched, every before photo lacks an after photo, which is no news.
  const isMatching = canAdd && photos.some((photo) => photo.partnerId);
  const tagOf = (photo) => {
    if (photo.isExtra) return t('photo.extraTag');
    if (photo.partnerId) return t('photo.pairTag', { number: numbers.get(photo.partnerId) });
    return isMatching && photo.phase === 'before' ? t('photo.needsAfter') : null;
  };

  return PHASES.flatMap((phase) => {
    const shown = inPhase(photos, phase);
    let hint = t(canAdd || shown.length > 0 ? `jobDetail.hint.${phase}` : 'jobDetail.noPhotos');
    if (isMatching && phase === 'before') hint = describeLacking(shown);
    const rows = [{ key: phase, phase, hint, count: withoutExtras(shown).length }];
    for (let start = 0; start < shown.length; start += COLUMNS) {
      const tiles = shown
        .slice(start, start + COLUMNS)
        .map((photo) => ({ photo, tag: tagOf(photo) }));
      rows.push({ key: `${phase}${start}`, tiles });
    }
    return rows;
  });
};

/** The Before and After grids between `header` and `footer`. Only the rows on screen are built. */
const PhotoGrids = ({ photos, onAdd, onOpen, onRetryUpload, header, footer }) => {
  const canAdd = Boolean(onAdd);
  const rows = useMemo(() => toRows(photos, canAdd), [photos, canAdd]);

  const renderHeading = ({ phase, hint, count }) => (
    <Section title={`${t(`common.phase.${phase}`)} (${count})`} hint={hint} style={styles.heading}>
      {canAdd && (
        <Button
          kind="add"
          icon="camera-outline"
          title={t(`jobDetail.add.${phase}`)}
          onPress={() => onAdd(phase)}
        />
      )}
    </Section>
  );

  const renderTiles = (tiles) => (
    <View style={styles.row}>
      {Array.from({ length: COLUMNS }, (_, column) => (
        <View key={column} style={styles.cell}>
          {tiles[column] && <PhotoTile {...tiles[column]} {...{ onOpen, onRetryUpload }} />}
        </View>
      ))}
    </View>
  );

  return (
    <LongList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.tiles ? 'tiles' : 'heading')}
      renderItem={({ item }) => (item.tiles ? renderTiles(item.tiles) : renderHeading(item))}
      drawDistance={ROW_HEIGHT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  heading: { paddingTop: space.section },
  row: { flexDirection: 'row', gap: space.small, paddingTop: space.gap },
  cell: { flex: 1, flexDirection: 'row' },
});

export default PhotoGrids;
