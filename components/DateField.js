import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, Text, View } from 'react-native';
import { colors } from '../data/theme';
import { formatDay, toDay } from '../utils/time';
import FieldFrame, { inputText } from './FieldFrame';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A calendar day as `yyyy-MM-dd`, or '' for none. */
const DateField = ({ label, value, onChange, error }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? formatDay(value) : t('common.chooseDate');

  const choose = (day) => {
    setOpen(false);
    onChange(day);
  };

  const toggle = () => {
    Keyboard.dismiss();
    // iOS's calendar opens on today and reports no tap on it, so opening it chooses today.
    if (Platform.OS === 'ios' && !value) onChange(toDay(new Date()));
    setOpen(!isOpen);
  };

  return (
    <View>
      <FieldFrame label={label} error={error} isFocused={isOpen}>
        <Touchable label={label} aria-valuetext={shown} onPress={toggle} style={styles.opener}>
          <Text style={[styles.text, !value && styles.placeholder]}>{shown}</Text>
        </Touchable>
        {value ? (
          <IconButton
            icon="close-circle"
            color={colors.textSecondary}
            label={t('common.clearDate', { label })}
            onPress={() => choose('')}
          />
        ) : null}
      </FieldFrame>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={value ? parseISO(value) : new Date()}
          onValueChange={(_, date) => choose(toDay(date))}
          onDismiss={() => setOpen(false)}
        />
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
