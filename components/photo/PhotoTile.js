import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import PhotoThumbnail from './PhotoThumbnail';

/** A photo in a grid. `tag` is a few words laid over it. */
const PhotoTile = ({ photo, tag, onOpen, onRetryUpload }) => {
  const { t } = useTranslation();
  const { number, caption } = photo;
  const label = [t('photo.name', { number }), caption, tag, photo.isDamage && t('photo.damage')]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.tile}>
      <Touchable label={label} onPress={() => onOpen(photo)} style={styles.photo}>
        <PhotoThumbnail photo={photo}>
          {tag ? (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.tag}>
              {tag}
            </Text>
          ) : null}
        </PhotoThumbnail>
        {caption ? (
          <Text numberOfLines={2} style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </Touchable>
      {onRetryUpload && photo.uploadState === 'failed' && (
        <Touchable
          label={t('photo.retryUpload', { number })}
          onPress={onRetryUpload}
          style={styles.retry}
        >
          <View style={styles.badge}>
            <Icon name="refresh" size={18} color={colors.onPrimary} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1 },
  photo: { gap: space.tight },
  tag: {
    ...type.small,
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderTopLeftRadius: radius.thumbnail,
    color: colors.onCamera,
    backgroundColor: colors.cameraLabel,
  },
  caption: { ...type.small, color: colors.text },
  retry: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.tight },
  badge: { padding: 5, borderRadius: radius.round, backgroundColor: tones.danger.strong },
});

export default memo(PhotoTile);
