import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../components/dialog/DialogProvider';
import Notice from '../../components/Notice';
import { describeError } from '../../data/i18n';
import { space, tones } from '../../data/theme';
import { dismissDeparture, endPasswordOffer, useDeparture } from '../../hooks/account';
import { useSession } from '../../hooks/session';
import { syncNow, useFirstSync, useIsSignInExpired } from '../../hooks/sync';
import { useLostAccountNotice } from './useLostAccountNotice';

/** The most pressing thing that the account has to tell its user, at the top of Jobs. */
const AccountNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isExpired = useIsSignInExpired();
  const offersNewPassword = useSession((session) => session.offersNewPassword);
  const { firstPull, receivedJobs, error } = useFirstSync();
  const departure = useDeparture();
  const lostAccount = useLostAccountNotice();

  // Sign in opens by itself once, and only over Jobs, so it never interrupts work on a job.
  const isFocused = useIsFocused();
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isExpired || !isFocused || hasAsked.current) return;
    hasAsked.current = true;
    navigation.navigate('SignIn');
  }, [isExpired, isFocused, navigation]);

  const openPassword = () => {
    endPasswordOffer();
    navigation.navigate('Password');
  };

  const notice = [
    lostAccount,
    isExpired && {
      icon: 'cloud-offline-outline',
      text: t('account.expired.notice'),
      action: { title: t('account.signIn'), onPress: () => navigation.navigate('SignIn') },
    },
    firstPull === 'failed' && {
      icon: 'cloud-offline-outline',
      text: t('jobs.firstSync.failed', { cause: error ? describeError(error) : '' }),
      action: { title: t('common.retry'), onPress: () => syncNow() },
    },
    firstPull === 'running' &&
      receivedJobs > 0 && {
        tone: tones.primary,
        icon: 'cloud-download-outline',
        text: t('jobs.firstSync.progress', { count: receivedJobs }),
      },
    departure && {
      icon: 'business-outline',
      text: t(`account.departure.${departure.cause}`, { company: departure.company }),
      action: { title: t('common.ok'), onPress: () => dialog.attempt(dismissDeparture) },
    },
    offersNewPassword && {
      tone: tones.primary,
      icon: 'key-outline',
      text: t('account.newPassword.notice'),
      action: { title: t('account.newPassword.set'), onPress: openPassword },
    },
  ].find(Boolean);

  return <Notice tone={tones.waiting} style={styles.notice} {...notice} />;
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginTop: space.gap },
});

export default AccountNotices;
