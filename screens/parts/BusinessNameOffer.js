import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import Notice from '../../components/Notice';
import { tones } from '../../data/theme';
import { useAccount } from '../../hooks/settings';
import { businessNamePrompt } from './ReportSettings';

/** For a job with no business name. A member's Settings name the company's jobs, so not for them. */
const BusinessNameOffer = () => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { data: account } = useAccount();
  return (
    <Notice
      tone={tones.primary}
      icon="business-outline"
      text={account && !account.company && t('jobDetail.noBusinessName')}
      action={{
        title: t('jobDetail.addBusinessName'),
        onPress: () => dialog.prompt(businessNamePrompt(account.business)),
      }}
    />
  );
};

export default BusinessNameOffer;
