import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newPasswordInput } from '../../components/account/inputs';
import { useDialog } from '../../components/dialog/DialogProvider';
import Notice from '../../components/Notice';
import { space, tones } from '../../data/theme';
import { endPasswordOffer, setPassword } from '../../hooks/account';
import { useSession } from '../../hooks/session';
import { useIsSignInExpired } from '../../hooks/sync';

/** What the account needs from its user, at the top of Jobs. */
const AccountNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isExpired = useIsSignInExpired();
  const offersNewPassword = useSession((session) => session.offersNewPassword);

  // Sign in opens by itself once, and only over Jobs, so it never interrupts work on a job.
  const isFocused = useIsFocused();
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isExpired || !isFocused || hasAsked.current) return;
    hasAsked.current = true;
    navigation.navigate('SignIn');
  }, [isExpired, isFocused, navigation]);

  const askForPassword = async () => {
    await dialog.prompt({
      ...newPasswordInput(),
      title: t('account.newPassword.set'),
      label: t('account.newPassword.label'),
      name: 'password',
      save: setPassword,
    });
    endPasswordOffer();
  };

  if (isExpired) {
    return (
      <Notice
        tone={tones.waiting}
        icon="cloud-offline-outline"
        text={t('account.expired.notice')}
        action={{ title: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
        style={styles.notice}
      />
    );
  }
  return (
    <Notice
      tone={tones.primary}
      icon="key-outline"
      text={offersNewPassword && t('account.newPassword.notice')}
      action={{ title: t('account.newPassword.set'), onPress: askForPassword }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginTop: space.gap },
});

export default AccountNotices;
