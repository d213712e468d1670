import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../data/theme';
import { formatDay } from '../../utils/time';
import Chip from '../Chip';
import DateField from '../DateField';

export const ANY_DATE = { from: '', to: '' };

const kindOf = ({ from, to }) => {
  if (from) return to ? 'between' : 'since';
  return to ? 'until' : 'any';
};

/** A chip that names the range and unfolds its two days. `children` are chips to stand before it. */
const DateRange = ({ value, onChange, children }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { from, to } = value;
  const range = t(`search.dates.${kindOf(value)}`, {
    from: from && formatDay(from),
    to: to && formatDay(to),
  });
  const day = (name) => ({
    label: t(`search.dates.${name}`),
    value: value[name],
    onChange: (chosen) => onChange({ ...value, [name]: chosen }),
  });

  return (
    <View style={styles.range}>
      <View style={styles.chips}>
        {children}
        <Chip
          icon={isOpen ? 'chevron-up' : 'calendar-outline'}
          text={range}
          label={t('search.dates.label', { range })}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.chip}
        />
      </View>
      {isOpen && <DateField {...day('from')} />}
      {isOpen && (
        <DateField {...day('to')} error={to && to < from && t('search.dates.backwards')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  range: { gap: space.small },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: { maxWidth: '100%' },
});

export default DateRange;
