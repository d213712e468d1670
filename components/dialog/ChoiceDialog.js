import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import Button from '../Button';
import Icon from '../Icon';
import StoredImage from '../StoredImage';
import Touchable from '../Touchable';
import DialogSheet from './DialogSheet';

/** Closes with the chosen option, or null. An option is `{title, hint?, icon?, imageUri?, isDanger?}`. */
const ChoiceDialog = ({ title, options, close }) => {
  const { t } = useTranslation();
  return (
    <DialogSheet
      title={title}
      onDismiss={() => close(null)}
      buttons={<Button kind="soft" title={t('common.cancel')} onPress={() => close(null)} />}
    >
      <View>
        {options.map((option, index) => (
          <Touchable
            key={index}
            onPress={() => close(option)}
            style={[styles.option, option.hint && styles.roomy]}
          >
            {option.icon && (
              <Icon
                name={option.icon}
                size={24}
                color={option.isDanger ? tones.danger.text : colors.primary}
              />
            )}
            {option.imageUri && <StoredImage uri={option.imageUri} style={styles.image} />}
            <View style={styles.words}>
              <Text numberOfLines={2} style={[type.body, option.isDanger && styles.danger]}>
                {option.title}
              </Text>
              {option.hint ? <Text style={type.hint}>{option.hint}</Text> : null}
            </View>
          </Touchable>
        ))}
      </View>
    </DialogSheet>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.tight,
  },
  roomy: { paddingVertical: space.small },
  image: { width: 64, height: 64, borderRadius: radius.thumbnail, backgroundColor: colors.well },
  words: { flex: 1 },
  danger: { color: tones.danger.text },
});

export default ChoiceDialog;
