import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { describeError } from '../../data/i18n';
import { colors, radius, space, tones, TOUCH_SIZE, type } from '../../data/theme';
import Button from '../Button';
import IconButton from '../IconButton';

// Everything that a finger does on the picture has a button too, for a screen reader or a glove.
const ADJUSTMENTS = [
  ['left', 'arrow-back', (editor) => editor.nudge(-1, 0)],
  ['up', 'arrow-up', (editor) => editor.nudge(0, -1)],
  ['down', 'arrow-down', (editor) => editor.nudge(0, 1)],
  ['right', 'arrow-forward', (editor) => editor.nudge(1, 0)],
  ['smaller', 'contract', (editor) => editor.resize(-1)],
  ['larger', 'expand', (editor) => editor.resize(1)],
];

const inPercent = ({ x, y, radius: size }) => ({
  x: Math.round(x * 100),
  y: Math.round(y * 100),
  size: Math.round(size * 200),
});

/** The controls for the selected ring. Its height never changes, so the picture stays in place. */
const MarkingPanel = ({ editor, onAdd, onDone }) => {
  const { t } = useTranslation();
  const { marks, index, error } = editor;
  const ring = marks[index];
  const title = ring
    ? t('photo.marking.ring', { index: index + 1, total: marks.length })
    : t('photo.marking.noRing');
  const refusal = error && describeError(error);
  const spoken =
    refusal ?? (ring ? `${title}. ${t('photo.marking.place', inPercent(ring))}` : title);

  // iOS has no live regions, and a browser no announcements.
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <>
      <View style={styles.row}>
        <View accessible role="status" aria-label={spoken} style={styles.words}>
          {refusal ? (
            <Text maxFontSizeMultiplier={1.2} style={styles.refusal}>
              {refusal}
            </Text>
          ) : (
            <>
              <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={type.strong}>
                {title}
              </Text>
              <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={type.hint}>
                {t(ring ? 'photo.marking.hint' : 'photo.marking.noRingHint')}
              </Text>
            </>
          )}
        </View>
        {marks.length > 1 && (
          <IconButton
            icon="swap-horizontal"
            color={colors.primary}
            label={t('photo.marking.next')}
            isRepeatable
            onPress={() => editor.select((index + 1) % marks.length)}
          />
        )}
      </View>
      <View style={styles.adjustments}>
        {ADJUSTMENTS.map(([name, icon, adjust]) => (
          <IconButton
            key={name}
            icon={icon}
            color={tones.primary.text}
            label={t(`photo.marking.${name}`)}
            disabled={!ring}
            isRepeatable
            onPress={() => adjust(editor)}
            style={styles.adjustment}
          />
        ))}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="trash-outline"
          color={tones.danger.text}
          label={t('photo.marking.remove')}
          disabled={!ring}
          onPress={editor.remove}
        />
        <Button kind="soft" title={t('photo.marking.add')} onPress={onAdd} style={styles.button} />
        <Button title={t('common.done')} onPress={onDone} style={styles.button} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1, minHeight: TOUCH_SIZE + space.tight, justifyContent: 'center' },
  refusal: { ...type.label, color: tones.danger.text },
  // Six targets need a little more than a 320 point screen has between its gutters.
  adjustments: {
    flexDirection: 'row',
    marginHorizontal: -space.tight,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  adjustment: { flex: 1 },
  button: { flex: 1 },
});

export default MarkingPanel;
