import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, TOUCH_SIZE, type } from '../data/theme';
import IconButton from './IconButton';

/** `action` is an IconButton's props. `closes` shows a cross in place of the back arrow. */
const Header = ({ title, onBack, closes, action }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.tight }]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={closes ? 'close' : 'arrow-back'}
            label={t(closes ? 'common.close' : 'common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <Text role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action && <IconButton color={colors.primary} {...action} />}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.small,
    paddingBottom: space.tight,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  side: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  title: { ...type.title, flex: 1, textAlign: 'center' },
});

export default Header;
