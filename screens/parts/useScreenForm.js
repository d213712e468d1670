import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../../components/dialog/DialogProvider';
import { discardQuestion } from '../../components/dialog/QuestionDialog';
import { useForm } from '../../components/form/useForm';

/**
 * A form that is a whole screen: leaving it with unsaved input asks first. `onSaved` gets what
 * `save` returned and leaves the form. `hasOtherInput` is for input that is not a field, like ink.
 * `save` and `draft` are as for `useForm`.
 */
export const useScreenForm = (startingValues, { save, onSaved, draft, hasOtherInput = false }) => {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isSaved = useRef(false);

  const saveAndLeave = async (values, touched) => {
    const saved = await save(values, touched);
    isSaved.current = true;
    onSaved(saved);
  };
  const form = useForm(startingValues, saveAndLeave, draft);

  // A screen in front that closes this one, as a saved refusal does, has settled the matter.
  const isFocused = useIsFocused();
  usePreventRemove(isFocused && (form.isChanged || hasOtherInput), async ({ data }) => {
    if (isSaved.current || (await dialog.confirm(discardQuestion()))) {
      form.discard();
      navigation.dispatch(data.action);
    }
  });

  return form;
};
