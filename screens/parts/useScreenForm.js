import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../../components/dialog/DialogProvider';
import { discardQuestion } from '../../components/dialog/QuestionDialog';
import { useForm } from '../../components/form/useForm';

/**
 * A form that is a whole screen: leaving it with unsaved input asks first. `onSaved` gets what
 * `save` returned and leaves the screen. `hasOtherInput` is for input that is not a field, like ink.
 */
export const useScreenForm = (startingValues, { save, onSaved, hasOtherInput = false }) => {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isSaved = useRef(false);

  const form = useForm(startingValues, async (values) => {
    const saved = await save(values);
    isSaved.current = true;
    onSaved(saved);
  });

  usePreventRemove(form.isChanged || hasOtherInput, async ({ data }) => {
    if (isSaved.current || (await dialog.confirm(discardQuestion()))) {
      navigation.dispatch(data.action);
    }
  });

  return form;
};
