import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../data/theme';
import { regionCode } from '../../device/region';
import { withSuccessors } from '../../rules/captions';
import { validate } from '../../rules/fields';
import { captionForm } from '../../rules/forms';
import { LIMITS } from '../../rules/limits';
import { inPhase } from '../../rules/photoOrder';
import Chip from '../Chip';
import { useDialog } from '../dialog/DialogProvider';

/** Sets the caption for the shots that follow. Tapping the chosen one clears it. */
const CaptionStrip = ({ jobId, serviceType, photos, phase, caption, onCaption, children }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  // The order is fixed as the strip appears, so the chosen chip stays under the thumb between shots.
  const [offered, setOffered] = useState(() => [
    caption,
    ...photos.map((photo) => photo.caption),
    ...t(`camera.suggestions.${serviceType}`, {
      returnObjects: true,
      boot: t('camera.boot', { context: regionCode() }),
    }),
  ]);
  const used = inPhase(photos, phase).map((photo) => photo.caption);

  const type = () =>
    dialog.prompt({
      title: t('camera.caption.title'),
      name: 'caption',
      label: t('common.field.caption'),
      value: caption ?? '',
      limit: LIMITS.caption,
      selectTextOnFocus: true,
      draft: { name: 'nextCaption', jobId },
      yes: t('camera.caption.use'),
      save: (values) => {
        const typed = validate(captionForm, values).caption;
        setOffered([typed, ...offered]);
        onCaption(typed);
      },
    });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
      <Chip isDark icon="create-outline" text={t('camera.caption.type')} onPress={type} />
      {withSuccessors([...offered, caption], used).map((text) => (
        <Chip
          key={text}
          isDark
          text={text}
          isChosen={text === caption}
          onPress={() => onCaption(text === caption ? null : text)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: space.small, paddingHorizontal: space.small, paddingTop: space.small },
});

export default CaptionStrip;
