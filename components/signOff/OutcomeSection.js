import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, tones, type } from '../../data/theme';
import { countChangesSince } from '../../rules/signOff';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Section from '../Section';
import OutcomeRecord from './OutcomeRecord';

/** Some wording and how it was answered. `signOff` is null while it has not been. */
const SignOffCard = ({ signOff, view, onEditWording }) => {
  const { t } = useTranslation();
  const count = countChangesSince(signOff, view);
  return (
    <Card>
      {signOff?.type === 'refused' && <Text style={type.small}>{t('signOff.notSigned')}</Text>}
      <View style={styles.wording}>
        <Text style={styles.words}>{signOff?.snapshot?.ackText ?? view.job.ackText}</Text>
        {onEditWording && (
          <IconButton
            icon="create-outline"
            color={colors.primary}
            label={t('signOff.editAcknowledgement')}
            onPress={onEditWording}
          />
        )}
      </View>
      {signOff && <OutcomeRecord outcome={signOff} />}
      <Notice
        tone={tones.waiting}
        icon="information-circle"
        text={count > 0 && t('signOff.changedSince', { count })}
      />
    </Card>
  );
};

/** The signature before work, if there is one, and the outcome. `children` are the buttons. */
const OutcomeSection = ({ view, onEditAcknowledgement, children }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('signOff.section')}>
      {view.acknowledgement && <SignOffCard signOff={view.acknowledgement} view={view} />}
      <SignOffCard signOff={view.outcome} view={view} onEditWording={onEditAcknowledgement} />
      {children}
    </Section>
  );
};

const styles = StyleSheet.create({
  wording: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { ...type.hint, flex: 1, color: colors.text },
});

export default OutcomeSection;
