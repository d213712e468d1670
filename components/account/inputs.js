// Props for a Field, or for a dialog's prompt.
import { t } from '../../data/i18n';
import { PASSWORD_LENGTH } from '../../rules/accounts';

const PASSWORD_INPUT = { isPassword: true, autoCapitalize: 'none', autoCorrect: false };

export const CURRENT_PASSWORD_INPUT = { ...PASSWORD_INPUT, autoComplete: 'current-password' };

export const newPasswordInput = () => ({
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: t('account.passwordHint', PASSWORD_LENGTH),
});

export const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };
