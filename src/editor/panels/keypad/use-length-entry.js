import { useState } from 'react';
import { useUnits } from '../../editor-hooks.js';
import { parseEntry } from './length-entry.js';

/**
 * Holds the state of a `LengthKeypad`, which always starts empty. `onLengthChange` receives the
 * millimetres after every key, or undefined while the text is no valid length.
 */
export function useLengthEntry(onLengthChange) {
  const units = useUnits();
  const [state, setState] = useState({
    text: '',
    isMetric: units.unit === 'mm',
    errorMessage: null,
  });

  function editEntry(patch) {
    const nextState = { ...state, ...patch, errorMessage: null };
    setState(nextState);
    onLengthChange?.(parseEntry(nextState).lengthMm);
  }

  const showError = errorMessage => setState({ ...state, errorMessage });

  /** Returns the length in millimetres, or shows why there is none and returns undefined. */
  function validateLength() {
    const { lengthMm, errorMessage } = parseEntry(state);
    showError(errorMessage);
    return lengthMm;
  }

  return {
    ...state,
    isEmpty: state.text.trim() === '',
    setText: text => editEntry({ text }),
    toggleUnit: () => editEntry({ isMetric: !state.isMetric }),
    resetText: () => setState({ ...state, text: '', errorMessage: null }),
    showError,
    validateLength,
  };
}
