import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AccountPage from '../components/account/AccountPage';
import EmailField from '../components/account/EmailField';
import { CURRENT_PASSWORD_INPUT } from '../components/account/inputs';
import OtherWayIn from '../components/account/OtherWayIn';
import Button from '../components/Button';
import Field from '../components/Field';
import { useForm } from '../components/form/useForm';
import Notice from '../components/Notice';
import { tones } from '../data/theme';
import { useAccountLoss } from '../hooks/lostAccount';
import { signIn, useSession } from '../hooks/session';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  // With a workspace open, this screen lies over the jobs of a sign-in that has expired.
  const { workspace, email, deletedEmail } = useSession();
  const loss = useAccountLoss();
  const expiredLead = loss ? `account.lost.lead.${loss}` : 'account.expired.lead';
  const form = useForm({ email, password: '' }, signIn);
  const open = (screen) => () => navigation.navigate(screen, { email: form.values.email });

  return (
    <AccountPage
      title={t('account.signIn')}
      lead={t(workspace ? expiredLead : 'account.signInLead', { email })}
    >
      <Notice
        tone={tones.primary}
        icon="information-circle"
        text={deletedEmail && t('account.lost.erased', { email: deletedEmail })}
      />
      <EmailField {...form.field('email')} />
      <Field
        label={t('account.password')}
        onSubmitEditing={form.submit}
        {...CURRENT_PASSWORD_INPUT}
        {...form.field('password')}
      />
      <Notice text={form.failure} />
      <Button title={t('account.signIn')} busy={form.isBusy} onPress={form.submit} />
      {workspace && (
        <Button kind="soft" title={t('account.expired.workOffline')} onPress={navigation.goBack} />
      )}
      <View>
        <OtherWayIn
          question={t('account.forgotPassword')}
          title={t('account.link.offer')}
          onPress={open('MagicLink')}
        />
        <OtherWayIn
          question={t('account.noAccount')}
          title={t('account.signUp')}
          onPress={open('Register')}
        />
      </View>
    </AccountPage>
  );
};

export default SignInScreen;
