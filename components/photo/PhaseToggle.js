import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, phaseTones } from '../../data/theme';
import { PHASES } from '../../rules/forms';
import Segmented from '../Segmented';

const PhaseToggle = (props) => {
  const { t } = useTranslation();
  return (
    <Segmented
      options={PHASES.map((value) => ({ value, text: t(`common.phase.${value}`) }))}
      tint={phaseTones[props.value].strong}
      onTint={colors.ink}
      style={styles.toggle}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ toggle: { flex: 1 } });

export default PhaseToggle;
