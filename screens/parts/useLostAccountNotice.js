import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import {
  eraseEarlierJobs,
  moveEarlierJobs,
  useAccountLoss,
  useEarlierAccount,
} from '../../hooks/lostAccount';
import { signOutAndErase, useSession } from '../../hooks/session';

/** A Notice's props for the jobs of an account that the server no longer has, or null. */
export const useLostAccountNotice = () => {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.lost' });
  const navigation = useNavigation();
  const dialog = useDialog();
  const email = useSession((session) => session.email);
  const ownLoss = useAccountLoss();
  const earlier = useEarlierAccount();
  const change = useAction((task) => dialog.attempt(task));

  const open = ownLoss && {
    loss: ownLoss,
    email,
    text: t(`notice.${ownLoss}`, { email }),
    moveTitle: t('moveToNew'),
    move: () => navigation.navigate('SignIn'),
    erase: signOutAndErase,
  };
  const closed = earlier && {
    ...earlier,
    text: t(`earlier.${earlier.loss}`, { email: earlier.email, count: earlier.jobCount }),
    moveTitle: t('moveTo', { email }),
    move: () => change.run(() => moveEarlierJobs(earlier)),
    erase: () => eraseEarlierJobs(earlier),
  };
  const lost = open || closed;
  if (!lost) return null;

  const askToErase = async () => {
    const isSure = await dialog.confirm({
      title: t('eraseTitle'),
      message: t('eraseMessage', { email: lost.email }),
      yes: t('eraseYes'),
      isDanger: true,
    });
    if (isSure) await change.run(lost.erase);
  };

  const choose = async () => {
    const options = [
      { title: lost.moveTitle, hint: t('moveHint'), icon: 'enter-outline', onPress: lost.move },
      { title: t('erase'), icon: 'trash-outline', isDanger: true, onPress: askToErase },
    ];
    const title = t('choiceTitle', { email: lost.email });
    (await dialog.choose({ title, options }))?.onPress();
  };

  // The server keeps a deleted account's company jobs, so it would refuse them from another account.
  const action =
    lost.loss === 'deleted'
      ? { title: t('erase'), onPress: askToErase }
      : { title: t('moveOrErase'), onPress: choose };
  return { text: lost.text, action: { ...action, busy: change.isBusy } };
};
