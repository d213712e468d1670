import { useTranslation } from 'react-i18next';
import { CURRENT_PASSWORD_INPUT, newPasswordInput } from '../components/account/inputs';
import OtherWayIn from '../components/account/OtherWayIn';
import { useDialog } from '../components/dialog/DialogProvider';
import Field from '../components/Field';
import FormBody from '../components/form/FormBody';
import Screen from '../components/Screen';
import { setPassword } from '../hooks/account';
import { useAccount } from '../hooks/settings';
import { useScreenForm } from './parts/useScreenForm';

const PasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { hasPassword, email } = useAccount().data?.profile ?? {};
  const onSaved = () => {
    navigation.goBack();
    dialog.confirm({
      title: t('settings.passwordSaved'),
      message: t('settings.passwordSavedMessage'),
    });
  };
  const form = useScreenForm({ currentPassword: '', password: '' }, { save: setPassword, onSaved });

  return (
    <Screen
      title={t(hasPassword ? 'settings.changePassword' : 'account.newPassword.set')}
      onBack={navigation.goBack}
    >
      <FormBody form={form}>
        {hasPassword && (
          <Field
            label={t('settings.currentPassword')}
            hint={t('settings.currentPasswordHint')}
            {...CURRENT_PASSWORD_INPUT}
            {...form.field('currentPassword')}
          />
        )}
        <Field
          label={t('account.newPassword.label')}
          onSubmitEditing={form.submit}
          {...newPasswordInput()}
          {...form.field('password')}
        />
        {hasPassword && (
          <OtherWayIn
            question={t('account.forgotPassword')}
            title={t('account.link.offer')}
            onPress={() => navigation.navigate('MagicLink', { email })}
          />
        )}
      </FormBody>
    </Screen>
  );
};

export default PasswordScreen;
