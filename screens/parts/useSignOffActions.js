import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { setAcknowledgement } from '../../hooks/jobs';
import { outcomeKindOf } from '../../rules/arrangeJob';
import { isWorkAhead } from '../../rules/completion';
import { LIMITS } from '../../rules/limits';

/** The ways into a sign-off, each with the questions that come first. */
export const useSignOffActions = (navigation, view) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { job, outcome, acknowledgement } = view;

  const open = async (screen, replaced, params) => {
    const question = replaced && {
      title: t(`signOff.replaceTitle.${outcomeKindOf(replaced)}`),
      message: t('signOff.replaceMessage'),
      yes: t('signOff.replace'),
    };
    if (question && !(await dialog.confirm(question))) return;
    navigation.navigate(screen, { jobId: job.id, replace: Boolean(replaced), ...params });
  };

  const signBeforeWork = () => open('Signature', acknowledgement, { stage: 'beforeWork' });
  const signAfterWork = () => open('Signature', outcome, { stage: 'afterWork' });

  const getSignature = async () => {
    if (!isWorkAhead(view)) return signAfterWork();
    const option = (stage, icon, onPress) => ({
      title: t(`signOff.which.${stage}`),
      hint: t(`signOff.which.${stage}Hint`),
      icon,
      onPress,
    });
    const options = [
      option('beforeWork', 'eye-outline', signBeforeWork),
      option('afterWork', 'checkmark-done-outline', signAfterWork),
    ];
    return (await dialog.choose({ title: t('signOff.which.title'), options }))?.onPress();
  };

  const editWording = () =>
    dialog.prompt({
      title: t('signOff.editAcknowledgement'),
      message: outcome && t('signOff.editAfterSignOff'),
      name: 'ackText',
      label: t('common.field.ackText'),
      value: job.ackText,
      limit: LIMITS.acknowledgement,
      multiline: true,
      draft: { name: 'acknowledgement', jobId: job.id },
      save: (values) => setAcknowledgement(job.id, values),
    });

  return {
    signBeforeWork,
    getSignature,
    recordRefusal: () => open('Refusal', outcome),
    editWording,
  };
};
