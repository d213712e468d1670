import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountPage from '../components/account/AccountPage';
import { CODE_INPUT } from '../components/account/inputs';
import WorkModeCard from '../components/account/WorkModeCard';
import { useDialog } from '../components/dialog/DialogProvider';
import { createCompany, joinCompany, workAlone } from '../hooks/account';
import { LIMITS } from '../rules/limits';

/** Onboarding, and later the way into a company. */
const WorkModeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const [isOnboarding] = useState(() => !navigation.canGoBack());
  const openJobs = () => navigation.popTo('Tabs', { screen: 'Jobs' });

  const wordsFor = (mode) => ({
    title: t(`account.workMode.${mode}.title`),
    hint: t(`account.workMode.${mode}.hint`),
  });
  const ask = (mode, prompt) => async () => {
    const { title } = wordsFor(mode);
    const label = t(`account.workMode.${mode}.field`);
    if (await dialog.prompt({ title, yes: title, label, ...prompt })) openJobs();
  };

  return (
    <AccountPage
      title={t('account.workMode.title')}
      lead={t(isOnboarding ? 'account.workMode.lead' : 'account.workMode.laterLead')}
      onBack={isOnboarding ? undefined : navigation.goBack}
    >
      <WorkModeCard
        icon="person-outline"
        {...wordsFor('alone')}
        onPress={() => dialog.attempt(() => workAlone().then(openJobs))}
      />
      <WorkModeCard
        icon="business-outline"
        {...wordsFor('create')}
        onPress={ask('create', {
          name: 'name',
          limit: LIMITS.businessName,
          draft: { name: 'companyName' },
          save: createCompany,
        })}
      />
      <WorkModeCard
        icon="people-outline"
        {...wordsFor('join')}
        onPress={ask('join', {
          ...CODE_INPUT,
          name: 'inviteCode',
          message: t('account.workMode.join.message'),
          save: joinCompany,
        })}
      />
    </AccountPage>
  );
};

export default WorkModeScreen;
