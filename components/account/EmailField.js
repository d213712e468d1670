import { useTranslation } from 'react-i18next';
import Field from '../Field';

const EmailField = (props) => {
  const { t } = useTranslation();
  return (
    <Field
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
