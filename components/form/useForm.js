import { useState } from 'react';
import { describeError, t } from '../../data/i18n';
import { useAction } from './useAction';

const describeField = ({ code, message, details }) =>
  t(`problems.${code}`, { defaultValue: message, replace: details });

/**
 * A form's values and errors. `save(values)` does the validating: the fields of an `invalid`
 * Problem show beside their inputs, and any other error is `failure`. What was typed always stays.
 */
export const useForm = (startingValues, save) => {
  const [initial] = useState(startingValues);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [inputs] = useState(() => new Map());

  const action = useAction(async () => {
    setErrors({});
    try {
      await save(values);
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
    hasErrors: Object.keys(errors).length > 0,
    submit: () => action.run(),
    isBusy: action.isBusy,
    failure: action.error && describeError(action.error),
    clearFailure: action.clearError,
  };
};
