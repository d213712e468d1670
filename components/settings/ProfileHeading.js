import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';

const ProfileHeading = ({ account: { profile, company, isAdmin, isOwner } }) => {
  const { t } = useTranslation();
  const name = profile.displayName || profile.email;
  const role = t(`company.role.${(isOwner && 'owner') || (isAdmin ? 'admin' : 'crew')}`);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.circle}>
        <Text allowFontScaling={false} style={styles.initial}>
          {[...name][0].toUpperCase()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text numberOfLines={2} style={type.title}>
          {name}
        </Text>
        <Text style={type.hint}>{profile.email}</Text>
        <Text numberOfLines={2} style={styles.role}>
          {company ? t('settings.roleAt', { role, company: company.name }) : t('settings.alone')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  initial: { ...type.pageTitle, color: colors.onPrimary },
  words: { flex: 1 },
  role: { ...type.label, color: colors.primary },
});

export default ProfileHeading;
