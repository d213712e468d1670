import { useTranslation } from 'react-i18next';
import Card from '../Card';
import IconLine from '../IconLine';
import Section from '../Section';
import OutcomeRecord from './OutcomeRecord';

/** The sign-offs that were replaced, or that another phone recorded. */
const OtherOutcomes = ({ outcomes }) => {
  const { t } = useTranslation();
  if (outcomes.length === 0) return null;
  return (
    <Section title={t('signOff.others')}>
      {outcomes.map((outcome) => (
        <Card key={outcome.id}>
          <OutcomeRecord outcome={outcome} />
          <IconLine
            icon="information-circle-outline"
            text={outcome.isExtra && t('jobDetail.notInCompletedJob')}
          />
        </Card>
      ))}
    </Section>
  );
};

export default OtherOutcomes;
