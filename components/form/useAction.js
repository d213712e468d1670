import { useRef, useState } from 'react';

/** Runs `action` one call at a time, so a double tap acts once, and keeps its last error. */
export const useAction = (action) => {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  const run = async (...input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await action(...input);
    } catch (thrown) {
      error = thrown;
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  };

  const clearError = () => setState((earlier) => ({ ...earlier, error: null }));

  return { ...state, run, clearError };
};
