import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Card from '../components/Card';
import { useDialog } from '../components/dialog/DialogProvider';
import LoadState from '../components/LoadState';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import Section from '../components/Section';
import ProfileHeading from '../components/settings/ProfileHeading';
import SettingRow from '../components/settings/SettingRow';
import SyncCard from '../components/settings/SyncCard';
import { signOut } from '../hooks/session';
import { setDisplayName, useAccount } from '../hooks/settings';
import { syncNow, useSyncStatus } from '../hooks/sync';
import { LIMITS } from '../rules/limits';
import ReportSettings from './parts/ReportSettings';
import { useFreeSpace } from './parts/useFreeSpace';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const query = useAccount();
  const sync = useSyncStatus();
  const freeSpace = useFreeSpace();
  const account = query.data;
  const open = (screen) => () => navigation.navigate(screen);

  const editName = () =>
    dialog.prompt({
      title: t('account.name'),
      label: t('account.name'),
      name: 'displayName',
      value: account.profile.displayName ?? '',
      limit: LIMITS.personName,
      autoComplete: 'name',
      draft: { name: 'displayName' },
      save: setDisplayName,
    });

  const askToSignOut = async () => {
    const count = sync.waitingJobs;
    const isSure = await dialog.confirm({
      title: t('settings.signOutTitle'),
      message: sync.accountLoss
        ? t(`settings.signOutLost.${sync.accountLoss}`, { email: account.profile.email })
        : [count > 0 && t('settings.unsent', { count }), t('settings.signOutMessage')].filter(
            Boolean,
          ),
      yes: t('settings.signOut'),
    });
    if (isSure) await dialog.attempt(signOut);
  };

  return (
    <Screen title={t('settings.title')}>
      {account ? (
        <ScrollBody>
          <ProfileHeading account={account} />
          <SyncCard status={sync} onSync={() => syncNow()} onSignIn={open('SignIn')} />
          <ReportSettings account={account} />
          <Section title={t('settings.profile')}>
            <Card>
              <SettingRow
                icon="person-outline"
                title={t('account.name')}
                value={account.profile.displayName ?? t('settings.notSet')}
                onPress={editName}
              />
              <SettingRow
                icon="key-outline"
                title={t(
                  account.profile.hasPassword
                    ? 'settings.changePassword'
                    : 'account.newPassword.set',
                )}
                onPress={open('Password')}
              />
              {!account.company && (
                <SettingRow
                  icon="people-outline"
                  title={t('settings.workMode')}
                  onPress={open('WorkMode')}
                />
              )}
            </Card>
          </Section>
          <Button kind="outline" icon="save-outline" {...freeSpace} />
          <Button
            kind="outline"
            icon="log-out-outline"
            title={t('settings.signOut')}
            onPress={askToSignOut}
          />
          <Button
            kind="danger"
            icon="trash-outline"
            title={t('settings.deletion.title')}
            onPress={open('DeleteData')}
          />
        </ScrollBody>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
};

export default SettingsScreen;
