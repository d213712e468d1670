import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Problem, PROBLEM_MESSAGES } from '../rules/problems';
import * as strings from './strings';

const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: { ...strings, problems: PROBLEM_MESSAGES } } },
  // React and the report's template each escape for themselves.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);

/** What to tell the user about any error. */
export const describeError = (error) =>
  error instanceof Problem
    ? t(`problems.${error.code}`, { defaultValue: error.message, replace: error.details })
    : t('common.unexpectedError', { cause: error?.message ?? String(error) });
