import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones } from '../../data/theme';
import { KeyboardStickyView } from '../../device/keyboard';
import Button from '../Button';
import Footer from '../Footer';
import Notice from '../Notice';
import ScrollBody from '../ScrollBody';

/** A form's scrolling fields, over a Save button that rides on top of the keyboard. */
const FormBody = ({ form, children }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(bottom);
  const body = useRef(null);

  // The form focuses its wrong field, but a phone does not scroll back to one that has the focus.
  useEffect(() => {
    if (form.hasErrors) body.current?.assureFocusedInputVisible?.();
  }, [form.hasErrors]);

  // The keyboard covers the home bar, so the footer's room for that bar goes under the keyboard.
  return (
    <>
      <ScrollBody ref={body} roomBelow={footerHeight - bottom}>
        <Notice
          tone={tones.primary}
          icon="time-outline"
          text={form.isRestored && t('common.draftRestored')}
        />
        {children}
      </ScrollBody>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <Notice text={form.failure} />
          <Button title={t('common.save')} busy={form.isBusy} onPress={form.submit} />
        </Footer>
      </KeyboardStickyView>
    </>
  );
};

export default FormBody;
