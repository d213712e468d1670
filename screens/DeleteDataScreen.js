import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { CODE_INPUT } from '../components/account/inputs';
import Button from '../components/Button';
import Field from '../components/Field';
import { useForm } from '../components/form/useForm';
import LoadState from '../components/LoadState';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { type } from '../data/theme';
import { deleteMyData, useAccount, useDeletionPreview } from '../hooks/settings';
import { syncNow } from '../hooks/sync';
import { LIMITS } from '../rules/limits';
import OwnerChoices from './parts/OwnerChoices';

const DeleteDataScreen = ({ navigation }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const query = useAccount();
  const { data: preview } = useDeletionPreview();
  const form = useForm({ word: '' }, deleteMyData);
  const account = query.data;
  // What becomes of company jobs depends on whether the user is still a member.
  useEffect(() => void syncNow(), []);

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ScrollBody>
        <Text style={type.body}>{t('lead')}</Text>
        {preview && <Text style={type.strong}>{t('jobs', { count: preview.personalJobs })}</Text>}
        {account?.company && !account.isOwner && (
          <Text style={type.body}>
            {t('companyJobs', { company: account.company.name, days: LIMITS.daysToRestore })}
          </Text>
        )}
        {preview?.hasLeftCompany && <Text style={type.body}>{t('formerCompanyJobs')}</Text>}
        {(account?.company || preview?.hasLeftCompany) && (
          <Text style={type.hint}>{t('refusedWork')}</Text>
        )}
        <Notice
          text={
            preview?.jobsAwaitingOtherPhones > 0 &&
            t('awaited', { count: preview.jobsAwaitingOtherPhones })
          }
        />
        {!account && <LoadState query={query} />}
        {account?.isOwner && <OwnerChoices company={account.company} />}
        {account?.isOwner === false && (
          <>
            <Field label={t('word')} {...CODE_INPUT} {...form.field('word')} />
            <Notice text={form.failure} />
            <Button
              kind="danger"
              icon="trash-outline"
              title={t('title')}
              busy={form.isBusy}
              onPress={form.submit}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default DeleteDataScreen;
