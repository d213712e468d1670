import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import PhotoTile from '../photo/PhotoTile';
import PhotoStrip from './PhotoStrip';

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
      <PhotoStrip
        photos={inPairs(photos)}
        width={96}
        renderPhoto={(photo) => (
          <PhotoTile photo={photo} tag={t(`common.phase.${photo.phase}`)} onOpen={onOpen} />
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: space.small },
});

export default AcknowledgedPhotos;
