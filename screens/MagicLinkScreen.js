import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountPage from '../components/account/AccountPage';
import EmailField from '../components/account/EmailField';
import { CODE_INPUT } from '../components/account/inputs';
import Button from '../components/Button';
import Field from '../components/Field';
import { useForm } from '../components/form/useForm';
import Notice from '../components/Notice';
import { tones } from '../data/theme';
import { requestMagicLink, signInWithCode } from '../hooks/session';
import { useSignedInEmail } from '../hooks/sync';

/** Asks for a link, then takes its code. An opened link only fills the form in: anyone can send one. */
const MagicLinkForm = ({ email, code, onBack }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState(code ? 'opened' : 'asking');
  const isAsking = step === 'asking';
  const form = useForm({ email, code }, async (values) => {
    if (!isAsking) return signInWithCode(values);
    await requestMagicLink(values);
    return setStep('sent');
  });
  const isSignedInToIt = useSignedInEmail() === form.values.email?.trim().toLowerCase();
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
      <Notice
        tone={tones.waiting}
        icon="information-circle"
        text={!isAsking && !isSignedInToIt && t('account.link.firstUse')}
      />
      <Notice text={form.failure} />
      <Button
        title={t(isAsking ? 'account.link.send' : 'account.signIn')}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {isAsking ? (
        <Button kind="plain" title={t('account.link.haveCode')} onPress={() => setStep('typing')} />
      ) : (
        <Button kind="plain" title={t('account.link.startOver')} onPress={startOver} />
      )}
    </AccountPage>
  );
};

// A link that is opened while this screen shows starts the form again.
const MagicLinkScreen = ({ navigation, route: { params } }) => (
  <MagicLinkForm key={params.code} {...params} onBack={navigation.goBack} />
);

export default MagicLinkScreen;
