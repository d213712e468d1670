import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import { reopenJob } from '../../hooks/company';
import { completeJob, deleteJob, reopenPersonalJob } from '../../hooks/jobs';
import { isWorkAhead, missingForCompletion } from '../../rules/completion';
import { LIMITS } from '../../rules/limits';
import { useNoteActions } from './useNoteActions';
import { useSignOffActions } from './useSignOffActions';

/** What the user may do with a job now, by name. Each is a Button's props. */
export const useJobActions = (navigation, view) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { job, reports, isOwn } = view;
  const open = (screen, params) => navigation.navigate(screen, { jobId: job.id, ...params });

  const notes = useNoteActions(view);
  const signOff = useSignOffActions(navigation, view);

  // The main button has the warning over it. A row in the list of actions has not, so it asks.
  const completion = useAction(async ({ isFromList } = {}) => {
    const missing = missingForCompletion(view).map((item) => t(`jobDetail.missing.${item}`));
    if (missing.length > 0) {
      dialog.confirm({ title: t('jobDetail.missingTitle'), message: missing });
      return;
    }
    const question = {
      title: t('jobDetail.completeTitle'),
      message: t('jobDetail.completeHint'),
      yes: t('jobDetail.completeYes'),
    };
    if (!isFromList || (await dialog.confirm(question))) {
      await dialog.attempt(() => completeJob(job.id));
    }
  });

  const remove = async () => {
    const isSure = await dialog.confirm({
      title: t('jobDetail.deleteTitle'),
      message: job.orgId
        ? t('jobDetail.deleteCompanyJobMessage', { days: LIMITS.daysToRestore })
        : t('jobDetail.deleteMessage'),
      yes: t('common.delete'),
      isDanger: true,
    });
    if (!isSure) return;
    await dialog.attempt(async () => {
      await deleteJob(job.id);
      navigation.goBack();
    });
  };

  const reopen = () =>
    dialog.prompt({
      title: t('jobDetail.reopenTitle'),
      message: t(`jobDetail.reopenMessage.${isOwn ? 'own' : 'crew'}`),
      name: 'reason',
      label: t('jobDetail.reopenReason'),
      limit: LIMITS.reopeningReason,
      multiline: true,
      draft: { name: 'reopening', jobId: job.id },
      yes: t('jobDetail.reopenYes'),
      save: (values) => (job.orgId ? reopenJob : reopenPersonalJob)(job.id, values),
    });

  const isOpen = isOwn && job.status === 'open';
  const action = (isOffered, title, icon, onPress, more) =>
    isOffered ? { title: t(title), icon, onPress, ...more } : null;
  const shoot = (phase) =>
    action(isOpen, `jobDetail.add.${phase}`, 'camera-outline', () => open('Camera', { phase }));

  return {
    before: shoot('before'),
    beforeWork: action(
      isOpen && isWorkAhead(view),
      'signOff.which.beforeWork',
      'eye-outline',
      signOff.signBeforeWork,
    ),
    after: shoot('after'),
    note: action(isOwn, 'jobDetail.addNote', 'chatbox-outline', notes.add),
    acknowledgement: action(
      isOpen,
      'signOff.editAcknowledgement',
      'create-outline',
      signOff.editWording,
    ),
    outcome: action(isOpen, 'jobDetail.getSignature', 'pencil-outline', signOff.getSignature),
    refusal: action(isOpen, 'jobDetail.recordRefusal', 'hand-left-outline', signOff.recordRefusal),
    complete: action(isOpen, 'jobDetail.complete', 'checkmark-circle-outline', completion.run, {
      busy: completion.isBusy,
    }),
    report: action(isOwn, 'jobDetail.generateReport', 'document-text-outline', () =>
      open('Report', { buildsAtOnce: true }),
    ),
    reportSize: action(isOwn, 'reports.chooseSize', 'resize-outline', () => open('Report')),
    reports: action(reports.length > 0, 'jobDetail.reports', 'folder-open-outline', () =>
      open('Report'),
    ),
    repeat: action(isOwn, 'jobDetail.repeat', 'copy-outline', () =>
      navigation.navigate('JobForm', { repeatsJobId: job.id }),
    ),
    reopen: action(view.canReopen, 'jobDetail.reopen', 'lock-open-outline', reopen),
    remove: action(isOwn, 'jobDetail.delete', 'trash-outline', remove, { isDanger: true }),
  };
};
