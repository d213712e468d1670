import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../data/theme';

/** The border of an input, with its label on it and its error or hint below. */
const FieldFrame = ({ label, error, hint, counter, isFocused, children }) => {
  const accent = error ? tones.danger.text : isFocused && colors.primary;
  return (
    <View>
      <View style={styles.labelPlace}>
        <Text aria-hidden style={[styles.label, accent && { color: accent }]}>
          {label}
        </Text>
      </View>
      <View style={[styles.box, accent && { borderColor: accent }]}>{children}</View>
      {error || hint || counter ? (
        <View aria-live={error ? 'polite' : 'off'} style={styles.below}>
          {error ? (
            <Text role="alert" style={[styles.message, styles.error]}>
              {error}
            </Text>
          ) : (
            <Text style={styles.message}>{hint}</Text>
          )}
          <Text style={type.hint}>{counter}</Text>
        </View>
      ) : null}
    </View>
  );
};

export const inputText = { flex: 1, minWidth: 0, padding: 15, fontSize: 16, color: colors.text };

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.iconIdle,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  // Large text grows upwards, so the label never reaches further into the box.
  labelPlace: {
    zIndex: 1,
    alignItems: 'flex-start',
    marginHorizontal: space.gap,
    marginBottom: -type.small.lineHeight / 2,
    pointerEvents: 'none',
  },
  label: {
    ...type.small,
    paddingHorizontal: space.tight,
    borderRadius: space.tight,
    color: colors.textOnWell,
    backgroundColor: colors.card,
  },
  below: { flexDirection: 'row', gap: space.small, marginTop: space.tight },
  message: { ...type.hint, flex: 1 },
  error: { color: tones.danger.text },
});

export default FieldFrame;
