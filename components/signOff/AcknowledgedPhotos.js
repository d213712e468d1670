import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import PhotoTile from '../photo/PhotoTile';

// Each before photo is followed by its after, which is how a customer compares them.
const inPairs = (photos) =>
  photos.flatMap((photo) => {
    if (!photo.partnerId) return [photo];
    return photo.phase === 'before' ? [photo, photos.find(({ id }) => id === photo.partnerId)] : [];
  });

const AcknowledgedPhotos = ({ photos, onOpen }) => {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.block}>
      <Text style={type.label}>{t('signOff.photosShown', { count: photos.length })}</Text>
      <FlatList
        horizontal
        data={inPairs(photos)}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({ item }) => (
          <View style={styles.tile}>
            <PhotoTile photo={item} tag={t(`common.phase.${item.phase}`)} onOpen={onOpen} />
          </View>
        )}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: space.small },
  strip: { marginHorizontal: -space.gutter },
  tiles: { gap: space.small, paddingHorizontal: space.gutter },
  tile: { width: 96, flexDirection: 'row' },
});

export default AcknowledgedPhotos;
