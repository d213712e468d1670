import { useEffect, useRef } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, type } from '../../data/theme';
import { KeyboardAvoidingView } from '../../device/keyboard';

/**
 * A white sheet on a dark ground. The ground and Android's Back both call `onDismiss`. With
 * `showsEnd`, the end of the content stays in view when the keyboard leaves too little room.
 */
const DialogSheet = ({ title, onDismiss, showsEnd, children, buttons }) => {
  const { top, bottom } = useSafeAreaInsets();
  const body = useRef(null);
  const showEnd = () => showsEnd && body.current?.scrollToEnd({ animated: false });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    }).remove;
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { marginTop: top + space.gap, marginBottom: bottom + space.gap }]}
      >
        <Text role="heading" aria-level={2} maxFontSizeMultiplier={1.4} style={type.title}>
          {title}
        </Text>
        <ScrollView
          ref={body}
          onLayout={showEnd}
          onContentSizeChange={showEnd}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {buttons}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: space.card,
    marginHorizontal: space.gutter,
    padding: space.gutter,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  body: { gap: space.small },
});

export default DialogSheet;
