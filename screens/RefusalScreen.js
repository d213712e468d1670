import { Text } from 'react-native';
import ChipGroup from '../components/ChipGroup';
import Field from '../components/Field';
import FormBody from '../components/form/FormBody';
import Screen from '../components/Screen';
import { t } from '../data/i18n';
import { type } from '../data/theme';
import { recordRefusal } from '../hooks/jobs';
import { REFUSAL_KINDS } from '../rules/forms';
import { LIMITS } from '../rules/limits';
import { useScreenForm } from './parts/useScreenForm';
import { withJob } from './parts/withJob';

const FOR_ANY_JOB = ['left', 'unattended', 'declined', 'disputed'];

const wordsOf = (reason) => t(`signOff.reasons.${reason}`);

// A usual reason is kept apart from what is typed, so choosing one never alters the other.
const toRefusal = ({ usualReason, refusalReason, signerName }) => {
  const typed = refusalReason.trim();
  const isTyped = (reason) => typed.toLowerCase() === wordsOf(reason).toLowerCase();
  const reason = usualReason || REFUSAL_KINDS.find(isTyped);
  const details = reason && isTyped(reason) ? '' : typed;
  if (REFUSAL_KINDS.includes(reason)) {
    return { refusalKind: reason, refusalReason: details, signerName };
  }
  const parts = [reason && wordsOf(reason), details];
  return { refusalReason: parts.filter(Boolean).join('. '), signerName };
};

const RefusalScreen = ({ navigation, route, view: { job } }) => {
  const { replace, signerName = job.customerName } = route.params;
  const form = useScreenForm(
    { usualReason: '', refusalReason: '', signerName },
    {
      save: (values) => recordRefusal(job.id, toRefusal(values), { replace }),
      onSaved: () => navigation.popTo('JobDetail', { jobId: job.id }),
      draft: { name: 'refusal', jobId: job.id },
    },
  );

  const { usualReason, refusalReason } = form.values;
  const isUnattended = usualReason === 'unattended';
  const reasons =
    job.serviceType === 'delivery' || usualReason === 'deliveryRefused'
      ? ['deliveryRefused', ...FOR_ANY_JOB]
      : FOR_ANY_JOB;
  const choose = (reason) => {
    form.setValue('usualReason', reason === usualReason ? '' : reason);
    // This clears the field's "Choose or type a reason".
    form.setValue('refusalReason', refusalReason);
  };

  return (
    <Screen
      title={t(isUnattended ? 'signOff.state.unattended' : 'signOff.refusalTitle')}
      onBack={navigation.goBack}
    >
      <FormBody form={form}>
        <Text style={type.hint}>{t('signOff.refusalHint')}</Text>
        <ChipGroup
          label={t('signOff.usualReasons')}
          options={reasons.map((value) => ({ value, text: wordsOf(value) }))}
          value={usualReason}
          onChange={choose}
        />
        <Field
          label={t('signOff.reason')}
          hint={
            usualReason ? t(isUnattended ? 'signOff.unattendedHint' : 'signOff.detailsHint') : null
          }
          limit={LIMITS.refusalReason}
          multiline
          lines={3}
          {...form.field('refusalReason')}
        />
        {!isUnattended && (
          <Field
            label={t(
              usualReason === 'deliveryRefused'
                ? 'signOff.deliveryRefuserName'
                : 'signOff.refuserName',
            )}
            limit={LIMITS.personName}
            autoCapitalize="words"
            {...form.field('signerName')}
          />
        )}
      </FormBody>
    </Screen>
  );
};

export default withJob(RefusalScreen);
