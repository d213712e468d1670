import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import { PHASES } from '../../rules/forms';
import { inPhase } from '../../rules/photoOrder';
import Icon from '../Icon';
import PhotoPlaceholder from '../photo/PhotoPlaceholder';
import PhotoWithRings from '../photo/PhotoWithRings';
import Touchable from '../Touchable';
import PhotoStrip from './PhotoStrip';

// The pictures take what the wording, the name and the pad leave of the screen.
const pictureHeightFor = (screenHeight) => Math.min(168, Math.max(80, (screenHeight - 460) / 2));

/** The flagged photos with their rings, and how many there are. */
const DamagePhotos = ({ photos, onOpen }) => {
  const { t } = useTranslation();
  const height = pictureHeightFor(useWindowDimensions().height);
  const counts = PHASES.map((phase) => [phase, inPhase(photos, phase).length])
    .filter(([, count]) => count > 0)
    .map(([phase, count]) => t(`signOff.damage.${phase}`, { count }));

  const renderPhoto = (photo) => {
    const words = [photo.number, photo.caption].filter(Boolean).join(' ');
    return (
      <Touchable
        label={`${t('photo.damage')}: ${words}`}
        onPress={() => onOpen(photo)}
        style={styles.photo}
      >
        <View style={[styles.picture, { height }]}>
          {!photo.uris && <PhotoPlaceholder photo={photo} />}
          <PhotoWithRings photo={photo} hasBadge={false} style={StyleSheet.absoluteFill} />
        </View>
        <Text numberOfLines={1} style={styles.caption}>
          {words}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Icon name="warning" size={18} color={tones.danger.text} />
        <Text role="heading" aria-level={2} maxFontSizeMultiplier={1.3} style={styles.count}>
          {counts.join('\n')}
        </Text>
      </View>
      <PhotoStrip {...{ photos, renderPhoto }} width={Math.max(height, 132)} />
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: space.tight },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  count: { ...type.strong, flex: 1, color: tones.danger.text },
  photo: { flex: 1, gap: 2 },
  picture: { overflow: 'hidden', borderRadius: radius.thumbnail, backgroundColor: colors.border },
  caption: { ...type.small, color: colors.text },
});

export default DamagePhotos;
