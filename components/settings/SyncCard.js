import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import IconLine from '../IconLine';
import Notice from '../Notice';
import { describeSync } from './syncWords';

const SyncCard = ({ status, onSync, onSignIn }) => {
  const { t } = useTranslation();
  const { isRunning, isOffline, isSignInExpired, waitingJobs, failedJobs, lastSyncedAt } = status;
  const { jobsAwaitingOtherPhones: awaited } = status;
  const time = lastSyncedAt && formatMoment(lastSyncedAt);
  return (
    <Card>
      <Text role="status" aria-live="polite" style={type.strong}>
        {describeSync(status)}
      </Text>
      <IconLine
        icon="phone-portrait-outline"
        text={awaited > 0 && t('settings.sync.awaited', { count: awaited })}
      />
      <IconLine
        icon="cloud-offline-outline"
        text={isOffline && waitingJobs + awaited > 0 && t('settings.sync.offline')}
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
      {/* It is read a moment later than the rest, and above the button would move it. */}
      <IconLine icon="time-outline" text={time && t('settings.sync.last', { time })} />
    </Card>
  );
};

export default SyncCard;
