import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, tones, type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import IconLine from '../IconLine';
import DamageToggle from './DamageToggle';
import PhaseToggle from './PhaseToggle';

/** A photo's facts, and its controls. `edit` is null when it cannot be changed, and `lock` says why. */
const PhotoPanel = ({ photo, partner, isComparing, onCompare, edit, lock }) => {
  const { t } = useTranslation();
  // iOS's control keeps the segment that was tapped, even if the phase stays. A new one is true.
  const [phaseKey, setPhaseKey] = useState(0);
  const changePhase = async (phase) => {
    await edit.phase(phase);
    setPhaseKey((key) => key + 1);
  };
  const facts = [
    !edit && t(`common.phase.${photo.phase}`),
    formatMoment(photo.takenAt, { seconds: true }),
    partner && t('photo.pairedWith', { number: partner.number }),
    photo.isExtra && t('jobDetail.notInCompletedJob'),
  ];
  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text maxFontSizeMultiplier={1.3} style={photo.caption ? type.strong : styles.noCaption}>
            {photo.caption ?? t('photo.noCaption')}
          </Text>
          <Text maxFontSizeMultiplier={1.3} style={type.hint}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {edit && (
          <IconButton
            icon="create-outline"
            color={colors.primary}
            label={t('photo.editCaption')}
            onPress={edit.caption}
          />
        )}
      </View>
      {edit && (
        <View style={styles.row}>
          <PhaseToggle key={phaseKey} value={photo.phase} onChange={changePhase} />
          <DamageToggle isOn={photo.isDamage} onChange={edit.damage} />
          <IconButton
            icon="trash-outline"
            color={tones.danger.text}
            label={t('photo.delete')}
            onPress={edit.remove}
          />
        </View>
      )}
      <IconLine icon="lock-closed-outline" text={lock} maxFontSizeMultiplier={1.3} />
      <ButtonRow>
        {partner && (
          <Button
            kind="soft"
            title={t(isComparing ? 'photo.single' : 'photo.compare')}
            onPress={() => onCompare(!isComparing)}
          />
        )}
        {edit?.pair && (
          <Button
            kind="soft"
            title={t(partner ? 'photo.changePair' : 'photo.pair')}
            onPress={edit.pair}
          />
        )}
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
  noCaption: { ...type.body, color: colors.textSecondary },
});

export default PhotoPanel;
