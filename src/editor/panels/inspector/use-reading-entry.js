import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../../ui/overlays/toast.js';
import { useServices } from '../../../ui/services-context.js';
import { useEditor } from '../../editor-context.js';
import { parseEntry } from '../keypad/length-entry.js';
import { useLengthEntry } from '../keypad/use-length-entry.js';
import {
  applyTypedLength,
  findTypedReading,
  getNextLabel,
} from './reading-rules.js';

/**
 * Connects the keypad to one reading of `dimension` at a time. Every key is written to the
 * document, as one undo step per reading, so no way of leaving the keypad can lose a value.
 */
export function useReadingEntry(dimension, initialReading) {
  const editor = useEditor();
  const { crypto } = useServices();

  function createTarget(
    label,
    originalReading = findTypedReading(dimension, label),
  ) {
    const coalesceKey = crypto.createUuid();
    return {
      id: originalReading?.id ?? coalesceKey,
      label,
      originalReading,
      coalesceKey,
    };
  }

  const [target, setTarget] = useState(() =>
    initialReading
      ? createTarget(initialReading.label, initialReading)
      : createTarget(getNextLabel(dimension)),
  );

  function writeLength(lengthMm) {
    editor.updateDimension(
      dimension.id,
      draft => applyTypedLength(draft, target, lengthMm, Date.now()),
      {
        coalesceKey: target.coalesceKey,
      },
    );
  }

  const entry = useLengthEntry(writeLength);
  useUnsavedEntryWarning(entry);

  /** Returns false, and shows why, if the text is neither empty nor a length. */
  function confirmEntry() {
    if (entry.isEmpty) {
      return true;
    }
    const lengthMm = entry.validateLength();
    if (lengthMm) {
      // Undo may have removed the reading since the last key.
      writeLength(lengthMm);
    }
    return Boolean(lengthMm);
  }

  function moveToLabel(label) {
    if (label !== target.label && confirmEntry()) {
      entry.resetText();
      setTarget(createTarget(label));
    }
  }

  return { entry, target, confirmEntry, moveToLabel };
}

function useUnsavedEntryWarning(entry) {
  const warnIfInvalid = useEffectEvent(() => {
    const { errorMessage } = parseEntry(entry);
    if (errorMessage && !entry.isEmpty) {
      showToast(`“${entry.text}” was not saved. ${errorMessage}`, {
        tone: 'danger',
      });
    }
  });
  useEffect(() => () => warnIfInvalid(), []);
}
