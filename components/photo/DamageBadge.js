import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import Icon from '../Icon';

/** With `isSmall` it is the sign alone, for a picture that has no room for the word. */
const DamageBadge = ({ isSmall, style }) => {
  const { t } = useTranslation();
  return (
    <View testID="damage badge" style={[styles.badge, style]}>
      <Icon name="warning" size={14} color={colors.onPrimary} />
      {!isSmall && (
        <Text maxFontSizeMultiplier={1.1} style={styles.word}>
          {t('photo.damage')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 20,
    paddingHorizontal: space.tight,
    borderRadius: radius.thumbnail,
    backgroundColor: tones.danger.text,
    pointerEvents: 'none',
  },
  word: { ...type.small, fontWeight: '700', color: colors.onPrimary },
});

export default DamageBadge;
