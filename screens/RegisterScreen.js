import { useTranslation } from 'react-i18next';
import AccountPage from '../components/account/AccountPage';
import EmailField from '../components/account/EmailField';
import { newPasswordInput } from '../components/account/inputs';
import OtherWayIn from '../components/account/OtherWayIn';
import Button from '../components/Button';
import Field from '../components/Field';
import { useForm } from '../components/form/useForm';
import Notice from '../components/Notice';
import { signUp } from '../hooks/session';
import { LIMITS } from '../rules/limits';

const RegisterScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const form = useForm({ email: route.params.email, password: '', displayName: '' }, signUp);

  return (
    <AccountPage title={t('account.signUp')} lead={t('account.signUpLead')}>
      <EmailField {...form.field('email')} />
      <Field
        label={t('account.password')}
        onSubmitEditing={form.submit}
        {...newPasswordInput()}
        {...form.field('password')}
      />
      <Field
        label={t('account.name')}
        hint={t('account.nameHint')}
        limit={LIMITS.personName}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <Notice text={form.failure} />
      <Button title={t('account.signUp')} busy={form.isBusy} onPress={form.submit} />
      <OtherWayIn
        question={t('account.hasAccount')}
        title={t('account.signIn')}
        onPress={navigation.goBack}
      />
    </AccountPage>
  );
};

export default RegisterScreen;
