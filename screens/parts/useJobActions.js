import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import { reopenJob } from '../../hooks/company';
import {
  addNote,
  completeJob,
  deleteJob,
  reopenPersonalJob,
  setAcknowledgement,
} from '../../hooks/jobs';
import { missingForCompletion } from '../../rules/completion';
import { LIMITS } from '../../rules/limits';

/** What the user may do with a job now, by name. Each is a Button's props. */
export const useJobActions = (navigation, view) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { job, outcome, reports, isOwn } = view;
  const open = (screen, params) => navigation.navigate(screen, { jobId: job.id, ...params });

  const completion = useAction(async () => {
    const missing = missingForCompletion(view).map((item) => t(`jobDetail.missing.${item}`));
    if (missing.length > 0)
      dialog.confirm({ title: t('jobDetail.missingTitle'), message: missing });
    else await dialog.attempt(() => completeJob(job.id));
  });

  const signOff = async (screen) => {
    const question = outcome && {
      title: t(`signOff.replaceTitle.${outcome.type}`),
      message: t('signOff.replaceMessage'),
      yes: t('signOff.replace'),
    };
    if (!question || (await dialog.confirm(question))) open(screen, { replace: Boolean(outcome) });
  };

  const writeNote = () =>
    dialog.prompt({
      title: t('jobDetail.addNote'),
      message: t('jobDetail.notesHint'),
      name: 'text',
      label: t('jobDetail.note'),
      limit: LIMITS.note,
      multiline: true,
      save: (values) => addNote(job.id, values),
    });

  const writeAcknowledgement = () =>
    dialog.prompt({
      title: t('signOff.editAcknowledgement'),
      message: outcome && t('signOff.editAfterSignOff'),
      name: 'ackText',
      label: t('common.field.ackText'),
      value: job.ackText,
      limit: LIMITS.acknowledgement,
      multiline: true,
      save: (values) => setAcknowledgement(job.id, values),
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
    after: shoot('after'),
    note: action(isOwn, 'jobDetail.addNote', 'chatbox-outline', writeNote),
    acknowledgement: action(
      isOpen,
      'signOff.editAcknowledgement',
      'create-outline',
      writeAcknowledgement,
    ),
    outcome: action(isOpen, 'jobDetail.getSignature', 'pencil-outline', () => signOff('Signature')),
    refusal: action(isOpen, 'jobDetail.recordRefusal', 'hand-left-outline', () =>
      signOff('Refusal'),
    ),
    complete: action(isOpen, 'jobDetail.complete', 'checkmark-circle-outline', completion.run, {
      busy: completion.isBusy,
    }),
    report: action(isOwn, 'jobDetail.generateReport', 'document-text-outline', () =>
      open('Report', { buildsAtOnce: true }),
    ),
    reports: action(reports.length > 0, 'jobDetail.reports', 'folder-open-outline', () =>
      open('Report'),
    ),
    reopen: action(view.canReopen, 'jobDetail.reopen', 'lock-open-outline', reopen),
    remove: action(isOwn, 'jobDetail.delete', 'trash-outline', remove, { isDanger: true }),
  };
};
