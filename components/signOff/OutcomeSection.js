import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, tones, type } from '../../data/theme';
import { withoutExtras } from '../../rules/arrangeJob';
import { changesSince } from '../../rules/signOff';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Pill from '../Pill';
import Section from '../Section';
import OutcomeRecord from './OutcomeRecord';

const PILLS = {
  pending: { tone: tones.waiting, icon: 'time-outline' },
  signed: { tone: tones.done, icon: 'checkmark-circle' },
  refused: { tone: tones.danger, icon: 'close-circle' },
};

/** The acknowledgement and how it was answered. `children` are the section's buttons. */
const OutcomeSection = ({ view: { job, photos, outcome }, onEditAcknowledgement, children }) => {
  const { t } = useTranslation();
  const state = outcome?.type ?? 'pending';
  const changeCount = outcome?.snapshot
    ? changesSince(outcome.snapshot, job, withoutExtras(photos)).length
    : 0;
  return (
    <Section
      title={t('signOff.section')}
      aside={<Pill text={t(`signOff.${state}`)} {...PILLS[state]} />}
    >
      <Card>
        <View style={styles.acknowledgement}>
          <Text style={styles.words}>{outcome?.snapshot?.ackText ?? job.ackText}</Text>
          {onEditAcknowledgement && (
            <IconButton
              icon="create-outline"
              color={colors.primary}
              label={t('signOff.editAcknowledgement')}
              onPress={onEditAcknowledgement}
            />
          )}
        </View>
        {outcome && <OutcomeRecord outcome={outcome} />}
      </Card>
      <Notice
        tone={tones.waiting}
        icon="information-circle"
        text={changeCount > 0 && t('signOff.changedSince', { count: changeCount })}
      />
      {children}
    </Section>
  );
};

const styles = StyleSheet.create({
  acknowledgement: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { ...type.hint, flex: 1, color: colors.text },
});

export default OutcomeSection;
