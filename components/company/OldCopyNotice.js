import { useTranslation } from 'react-i18next';
import { describeError } from '../../data/i18n';
import { tones } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Notice from '../Notice';

/** Says how old an admin's copy of a crew job is when `refresh`, its query, has failed. */
const OldCopyNotice = ({ job, refresh: { error, refetch } }) => {
  const { t } = useTranslation();
  if (!error || !job.fetchedAt) return null;
  return (
    <Notice
      tone={tones.waiting}
      icon="time-outline"
      text={t('company.oldCopy', {
        time: formatMoment(job.fetchedAt),
        cause: describeError(error),
      })}
      action={{ title: t('company.refresh'), onPress: () => refetch() }}
    />
  );
};

export default OldCopyNotice;
