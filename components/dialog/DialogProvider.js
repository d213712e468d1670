import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { describeError, t } from '../../data/i18n';
import ChoiceDialog from './ChoiceDialog';
import PromptDialog from './PromptDialog';
import QuestionDialog from './QuestionDialog';

const DialogContext = createContext(null);

/** `confirm`, `prompt` and `choose` take their dialog's props and resolve with its answer. */
export const useDialog = () => useContext(DialogContext);

let dialogsOpened = 0;

const createDialogs = (setStack) => {
  const opener = (Dialog) => (props) =>
    new Promise((resolve) => {
      const key = (dialogsOpened += 1);
      const close = (answer) => {
        setStack((stack) => stack.filter((element) => element.key !== String(key)));
        resolve(answer);
      };
      Keyboard.dismiss();
      setStack((stack) => [...stack, <Dialog key={key} {...props} close={close} />]);
    });
  const confirm = opener(QuestionDialog);
  return {
    confirm,
    prompt: opener(PromptDialog),
    choose: opener(ChoiceDialog),
    /** Runs `task`, and tells the user if it fails. */
    attempt: async (task) => {
      try {
        await task();
      } catch (error) {
        await confirm({ title: t('common.notDone'), message: describeError(error) });
      }
    },
  };
};

// Dialogs are drawn over the app, not in a Modal: iOS drops a Modal that opens as another closes,
// and Alert does nothing in a browser.
const DialogProvider = ({ children }) => {
  const [stack, setStack] = useState([]);
  const dialogs = useMemo(() => createDialogs(setStack), []);
  const isCovered = stack.length > 0;
  return (
    <DialogContext value={dialogs}>
      <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.app}>
        {children}
      </View>
      {stack}
    </DialogContext>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 } });

export default DialogProvider;
