import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, tones, TOUCH_SIZE, type } from '../../data/theme';
import IconButton from '../IconButton';
import ScrollBody from '../ScrollBody';

/** The frame of the screens that come before Jobs. */
const AccountPage = ({ title, lead, onBack, children }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <ScrollBody>
        <View style={styles.brand}>
          {onBack ? (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
          ) : (
            <Image
              aria-hidden
              alt=""
              source={require('../../assets/icon.png')}
              style={styles.icon}
            />
          )}
          <Text style={[type.title, styles.name]}>{t('common.appName')}</Text>
        </View>
        <View style={styles.heading}>
          <Text role="heading" style={type.pageTitle}>
            {title}
          </Text>
          <Text style={styles.lead}>{lead}</Text>
        </View>
        {children}
      </ScrollBody>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
  upperCircle: { top: -130, right: -110, width: 300, backgroundColor: colors.primaryTint },
  lowerCircle: {
    bottom: -70,
    left: -70,
    width: 200,
    opacity: 0.4,
    backgroundColor: tones.waiting.tint,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: TOUCH_SIZE },
  icon: { width: 40, height: 40, borderRadius: radius.control },
  name: { flex: 1 },
  heading: { gap: space.small },
  lead: { ...type.body, color: colors.textOnWell },
});

export default AccountPage;
