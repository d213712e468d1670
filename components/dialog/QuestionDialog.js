import { Text } from 'react-native';
import { t } from '../../data/i18n';
import { type } from '../../data/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DialogSheet from './DialogSheet';

export const discardQuestion = () => ({
  title: t('common.discardTitle'),
  message: t('common.discardMessage'),
  yes: t('common.discard'),
  no: t('common.keepEditing'),
  isDanger: true,
});

/** Closes with true or false. Without `yes` it only informs. */
const QuestionDialog = ({ title, message, yes, no, isDanger, close }) => (
  <DialogSheet
    title={title}
    onDismiss={() => close(false)}
    buttons={
      <ButtonRow>
        <Button
          kind="soft"
          title={no ?? t(yes ? 'common.cancel' : 'common.ok')}
          onPress={() => close(false)}
        />
        {yes && (
          <Button kind={isDanger ? 'danger' : 'main'} title={yes} onPress={() => close(true)} />
        )}
      </ButtonRow>
    }
  >
    {[message].flat().map((line) => (
      <Text key={line} style={type.body}>
        {line}
      </Text>
    ))}
  </DialogSheet>
);

export default QuestionDialog;
