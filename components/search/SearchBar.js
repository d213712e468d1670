import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../data/theme';
import { inputText } from '../FieldFrame';
import Icon from '../Icon';
import IconButton from '../IconButton';

const SearchBar = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Icon name="search" />
      <TextInput
        aria-label={t('search.title')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color={colors.textSecondary}
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    marginTop: space.gap,
    paddingLeft: space.gap,
    borderWidth: 1,
    borderColor: colors.iconIdle,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    ...inputText,
    minHeight: TOUCH_SIZE,
    padding: space.small,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchBar;
