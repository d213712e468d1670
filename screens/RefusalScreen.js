import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ChipGroup from '../components/ChipGroup';
import Field from '../components/Field';
import FormBody from '../components/form/FormBody';
import Screen from '../components/Screen';
import { type } from '../data/theme';
import { recordRefusal } from '../hooks/jobs';
import { LIMITS } from '../rules/limits';
import { useScreenForm } from './parts/useScreenForm';
import { withJob } from './parts/withJob';

const RefusalScreen = ({ navigation, route, view: { job } }) => {
  const { t } = useTranslation();
  const { replace, signerName = job.customerName } = route.params;
  const form = useScreenForm(
    { refusalReason: '', signerName },
    {
      save: (values) => recordRefusal(job.id, values, { replace }),
      onSaved: () => navigation.popTo('JobDetail', { jobId: job.id }),
    },
  );

  const reasons = t('signOff.reasons', { returnObjects: true });
  const typed = form.values.refusalReason;
  const chosen = reasons.find((reason) => typed.startsWith(reason));
  // A usual reason leads the text; whatever the worker typed stays after it.
  const choose = (reason) =>
    form.setValue(
      'refusalReason',
      chosen ? reason + typed.slice(chosen.length) : [reason, typed].filter(Boolean).join('. '),
    );

  return (
    <Screen title={t('signOff.refusalTitle')} onBack={navigation.goBack}>
      <FormBody form={form}>
        <Text style={type.hint}>{t('signOff.refusalHint')}</Text>
        <ChipGroup
          label={t('signOff.usualReasons')}
          options={reasons.map((text) => ({ value: text, text }))}
          value={chosen}
          onChange={choose}
        />
        <Field
          label={t('signOff.reason')}
          limit={LIMITS.refusalReason}
          multiline
          lines={4}
          {...form.field('refusalReason')}
        />
        <Field
          label={t('signOff.refuserName')}
          limit={LIMITS.personName}
          autoCapitalize="words"
          {...form.field('signerName')}
        />
      </FormBody>
    </Screen>
  );
};

export default withJob(RefusalScreen);
