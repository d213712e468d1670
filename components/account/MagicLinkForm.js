import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Field from '../Field';
import { useForm } from '../hooks/useForm';
import Notice from '../Notice';
import AccountPage from './AccountPage';
import EmailField from './EmailField';
import { CODE_INPUT } from './inputs';

/** Asks for a link, then takes its code. An opened link only fills the form in: anyone can send one. */
const MagicLinkForm = ({ email, code, request, redeem, onBack }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState(code ? 'opened' : 'asking');
  const isAsking = step === 'asking';
  const form = useForm({ email, code }, async (values) => {
    if (!isAsking) return redeem(values);
    await request(values);
    return setStep('sent');
  });
  const startOver = () => {
    form.setValue('code', '');
    setStep('asking');
  };

  return (
    <AccountPage
      title={t('account.link.title')}
      lead={t(`account.link.lead.${step}`, { email: form.values.email })}
      onBack={onBack}
    >
      {step !== 'sent' && <EmailField onSubmitEditing={form.submit} {...form.field('email')} />}
      {!isAsking && (
        <Field
          label={t('account.link.code')}
          hint={t('account.link.codeHint')}
          onSubmitEditing={form.submit}
          {...CODE_INPUT}
          {...form.field('code')}
        />
      )}
      <Notice text={form.failure} />
      <Button
        title={t(isAsking ? 'account.link.send' : 'account.signIn')}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {!isAsking && <Button kind="plain" title={t('account.link.startOver')} onPress={startOver} />}
    </AccountPage>
  );
};

export default MagicLinkForm;
