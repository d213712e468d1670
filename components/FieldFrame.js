import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../data/theme';

/** The border of an input, with its label on it and its error or hint below. */
const FieldFrame = ({ label, error, hint, counter, isFocused, children }) => {
  const accent = error ? tones.danger.text : isFocused && colors.primary;
  return (
    <View style={styles.field}>
      <View style={[styles.box, accent && { borderColor: accent }]}>{children}</View>
      <Text aria-hidden numberOfLines={1} style={[styles.label, accent && { color: accent }]}>
        {label}
      </Text>
      {error || hint || counter ? (
        <View style={styles.below}>
          {error ? (
            <Text role="alert" aria-live="polite" style={[styles.message, styles.error]}>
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
  field: { paddingTop: space.small, gap: space.tight },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.iconIdle,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  label: {
    ...type.small,
    position: 'absolute',
    left: space.gap,
    paddingHorizontal: space.tight,
    top: 0,
    borderRadius: space.tight,
    color: colors.textOnWell,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  below: { flexDirection: 'row', gap: space.small },
  message: { ...type.hint, flex: 1 },
  error: { color: tones.danger.text },
});

export default FieldFrame;
