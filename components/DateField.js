import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, Text, View } from 'react-native';
import { colors } from '../data/theme';
import { formatDay, toDay } from '../utils/time';
import Button from './Button';
import FieldFrame, { inputText } from './FieldFrame';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A calendar day as `yyyy-MM-dd`, or '' for none. */
const DateField = ({ label, value, onChange, error }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? formatDay(value) : t('common.chooseDate');

  const picker = {
    mode: 'date',
    value: value ? parseISO(value) : new Date(),
    onValueChange: (_, date) => onChange(toDay(date)),
  };

  const open = () => {
    Keyboard.dismiss();
    // As a component, Android's dialog would go back to the old day at each render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS's calendar opens on today and reports no tap on it, so opening it chooses today.
    if (!value) onChange(toDay(new Date()));
    return setOpen(true);
  };

  const close = () => setOpen(false);

  const clear = () => {
    close();
    onChange('');
  };

  return (
    <View>
      <FieldFrame label={label} error={error} isFocused={isOpen}>
        <Touchable
          label={label}
          aria-valuetext={shown}
          onPress={isOpen ? close : open}
          style={styles.opener}
        >
          <Text style={[styles.text, !value && styles.placeholder]}>{shown}</Text>
        </Touchable>
        {value ? (
          <IconButton
            icon="close-circle"
            color={colors.textSecondary}
            label={t('common.clearDate', { label })}
            onPress={clear}
          />
        ) : null}
      </FieldFrame>
      {/* iOS also reports a turn of the month as a change, so a change does not close it. */}
      {isOpen && (
        <>
          <DateTimePicker {...picker} display="inline" accentColor={colors.primary} />
          <Button kind="soft" title={t('common.done')} onPress={close} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row' },
  text: inputText,
  placeholder: { color: colors.textSecondary },
});

export default DateField;
