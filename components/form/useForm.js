import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { describeError, t } from '../../data/i18n';
import { changedValues } from '../../rules/conflicts';
import { useAction } from './useAction';

/** The signed-in user's drafts, from services/database/drafts.js. */
export const DraftContext = createContext(null);

const describeField = ({ code, message, details }) =>
  t(`problems.${code}`, { defaultValue: message, replace: details });

/**
 * A form's values and errors. `save(values, touched)` does the validating: the fields of an
 * `invalid` Problem show beside their inputs, and any other error is `failure`. What was typed stays.
 *
 * With `draft`, which is `{name, jobId}`, the touched fields also outlive the app until they are
 * saved or discarded. A form that takes a password or a code must have none.
 */
export const useForm = (startingValues, save, draft) => {
  const drafts = useContext(DraftContext);
  const [initial] = useState(startingValues);
  const [restored] = useState(() => (draft ? changedValues(initial, drafts.read(draft)) : {}));
  const [values, setValues] = useState({ ...initial, ...restored });
  const [errors, setErrors] = useState({});
  const [inputs] = useState(() => new Map());

  const touched = changedValues(initial, values);
  const writeDraft = (typed) => draft && drafts?.write(draft, typed);
  const keepTouched = useEffectEvent(() => void writeDraft(touched));
  useEffect(() => keepTouched(), [values]);

  const action = useAction(async () => {
    setErrors({});
    try {
      await save(values, touched);
      writeDraft({});
    } catch (error) {
      const fields = error.details?.fields ?? {};
      const firstWrong = Object.keys(initial).find((name) => fields[name]);
      if (!firstWrong) throw error;
      setErrors(fields);
      inputs.get(firstWrong)?.focus();
    }
  });

  const setValue = (name, value) => {
    setValues((earlier) => ({ ...earlier, [name]: value }));
    setErrors(({ [name]: _, ...others }) => others);
  };

  return {
    values,
    setValue,
    /** The props that tie an input to one of the values. */
    field: (name) => ({
      value: values[name] ?? '',
      onChange: (value) => setValue(name, value),
      error: errors[name] && describeField(errors[name]),
      ref: (input) => void inputs.set(name, input),
    }),
    isChanged: Object.keys(values).some((name) => (values[name] ?? '') !== (initial[name] ?? '')),
    isRestored: Object.keys(restored).some((name) => name in touched),
    discard: () => void writeDraft({}),
    hasErrors: Object.keys(errors).length > 0,
    submit: () => action.run(),
    isBusy: action.isBusy,
    failure: action.error && describeError(action.error),
    clearFailure: action.clearError,
  };
};
