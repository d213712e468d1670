import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canShareText, copyText, shareText } from '../../device/shareText';
import { formatDay, toDay } from '../../utils/time';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { useDialog } from '../dialog/DialogProvider';
import IconLine from '../IconLine';
import { nameOf } from './memberWords';

const InvitationActions = ({ invitation, company }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const [isCopied, setCopied] = useState(false);
  const code = nameOf(invitation);
  const day = formatDay(toDay(new Date(invitation.inviteExpiresAt)));
  const message = t('company.invitation', { company: company.name, code, day });
  return (
    <>
      <IconLine icon="time-outline" text={t('company.expires', { day })} />
      <ButtonRow>
        <Button
          kind="outline"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          title={t(isCopied ? 'company.copied' : 'company.copy')}
          onPress={() => dialog.attempt(() => copyText(code).then(setCopied))}
        />
        {canShareText && (
          <Button
            kind="outline"
            icon="share-outline"
            title={t('common.share')}
            onPress={() => dialog.attempt(() => shareText(message))}
          />
        )}
      </ButtonRow>
    </>
  );
};

export default InvitationActions;
