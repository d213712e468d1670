import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import IconLine from '../IconLine';
import Notice from '../Notice';

const stateOf = ({ isRunning, isOffline, isSignInExpired, waitingJobs, lastError }) => {
  if (isSignInExpired) return 'account.expired.notice';
  if (isRunning) return 'settings.sync.running';
  if (waitingJobs > 0) return 'settings.sync.waiting';
  if (isOffline) return 'settings.sync.offline';
  return lastError ? 'settings.sync.behind' : 'settings.sync.done';
};

const SyncCard = ({ status, onSync, onSignIn }) => {
  const { t } = useTranslation();
  const { isRunning, isOffline, isSignInExpired, waitingJobs, failedJobs, lastSyncedAt } = status;
  const time = lastSyncedAt && formatMoment(lastSyncedAt);
  return (
    <Card>
      <Text role="status" aria-live="polite" style={type.strong}>
        {t(stateOf(status), { count: waitingJobs })}
      </Text>
      <IconLine
        icon="cloud-offline-outline"
        text={isOffline && waitingJobs > 0 && t('settings.sync.offline')}
      />
      <IconLine
        icon="time-outline"
        text={t(time ? 'settings.sync.last' : 'settings.sync.never', { time })}
      />
      <Notice
        text={
          failedJobs > 0
            ? t('settings.sync.failed', { count: failedJobs })
            : !isOffline && !isSignInExpired && status.lastError
        }
      />
      {isSignInExpired ? (
        <Button title={t('account.signIn')} onPress={onSignIn} />
      ) : (
        <Button icon="sync" title={t('settings.sync.now')} busy={isRunning} onPress={onSync} />
      )}
    </Card>
  );
};

export default SyncCard;
