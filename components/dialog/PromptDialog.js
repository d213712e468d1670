import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { type } from '../../data/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Field from '../Field';
import { useForm } from '../form/useForm';
import Notice from '../Notice';
import DialogSheet from './DialogSheet';
import QuestionDialog, { discardQuestion } from './QuestionDialog';

/**
 * One field. It stays open until `save({[name]: text})` succeeds, then closes with true. `draft` is
 * as for `useForm`.
 */
const PromptDialog = (props) => {
  const { title, message, name, value = '', draft, yes, save, close, ...fieldProps } = props;
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  const form = useForm(
    { [name]: value },
    async (values) => {
      await save(values);
      close(true);
    },
    draft,
  );
  const leave = () => (form.isChanged ? setLeaving(true) : close(false));

  if (isLeaving) {
    const answer = (discards) => {
      if (!discards) return setLeaving(false);
      form.discard();
      return close(false);
    };
    return <QuestionDialog {...discardQuestion()} close={answer} />;
  }
  return (
    <DialogSheet
      title={title}
      onDismiss={leave}
      showsEnd
      buttons={
        <ButtonRow>
          <Button kind="soft" title={t('common.cancel')} onPress={leave} />
          <Button title={yes ?? t('common.save')} busy={form.isBusy} onPress={form.submit} />
        </ButtonRow>
      }
    >
      {message ? <Text style={type.hint}>{message}</Text> : null}
      <Field
        autoFocus
        lines={4}
        hint={form.isRestored ? t('common.draftRestored') : undefined}
        onSubmitEditing={fieldProps.multiline ? undefined : form.submit}
        {...fieldProps}
        {...form.field(name)}
      />
      <Notice text={form.failure} />
    </DialogSheet>
  );
};

export default PromptDialog;
