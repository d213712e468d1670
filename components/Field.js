import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../data/theme';
import { countCharacters } from '../rules/text';
import FieldFrame, { inputText } from './FieldFrame';
import IconButton from './IconButton';

const COUNTER_FROM = 0.8;

const heightOf = (lines) => 2 * inputText.padding + 21 * lines;

/** A text input. Near its `limit` it shows a counter; it never cuts what is typed or pasted. */
const Field = ({
  label,
  value,
  onChange,
  error,
  hint,
  limit,
  lines = 2,
  isPassword,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const length = countCharacters(value);
  const counter = length >= limit * COUNTER_FROM ? `${length}/${limit}` : null;
  const focus = ({ currentTarget }) => {
    setFocused(true);
    // iOS does not heed `selectTextOnFocus` when the focus comes from `autoFocus`.
    if (inputProps.selectTextOnFocus) currentTarget.setSelection?.(0, value.length);
  };

  return (
    <FieldFrame {...{ label, error, hint, counter, isFocused }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onFocus={focus}
        onBlur={() => setFocused(false)}
        secureTextEntry={isPassword && !isRevealed}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, { minHeight: heightOf(lines) }],
        ]}
        {...inputProps}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          color={colors.textSecondary}
          onPress={() => setRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // The frame shows the focus, so the browser's own ring is off.
  input: { ...inputText, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { maxHeight: heightOf(7), textAlignVertical: 'top' },
});

export default Field;
