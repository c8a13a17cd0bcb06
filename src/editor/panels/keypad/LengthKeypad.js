import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../ui/fields/FieldError.js';
import { useLayout } from '../../../ui/layout/use-layout.js';
import { spacing } from '../../../ui/theme.js';
import { useUnits } from '../../editor-hooks.js';
import { KeyGrid } from './KeyGrid.js';
import { getDigitKeys, getFractionKeys } from './keypad-keys.js';
import { LengthDisplay } from './LengthDisplay.js';

// A bottom sheet gets fewer rows than the docked panel, to leave the dimension in view above it.
const DOCKED_LAYOUT = {
  style: { flexGrow: 1 },
  digits: { columnCount: 3, style: { flexGrow: 3, maxHeight: 256 } },
  fractions: { columnCount: 5, style: { flexGrow: 1, maxHeight: 176 } },
};
const TABLET_SHEET_LAYOUT = {
  style: { flexDirection: 'row', height: 216 },
  digits: { columnCount: 3, style: { flex: 1 } },
  fractions: { columnCount: 5, style: { flex: 1 } },
};
const COMPACT_LAYOUT = {
  digits: { columnCount: 6, style: { height: 108 } },
  fractions: { columnCount: 8, style: { height: 96 } },
};

/** The length field and its keys. `entry` comes from `useLengthEntry`; `onSubmit` is the Enter key. */
export function LengthKeypad({ entry, label, placeholder = label, onSubmit }) {
  const { isPanelDocked, isCompact } = useLayout();
  const { precision } = useUnits();
  const inputRef = useRef(null);
  const sheetLayout = isCompact ? COMPACT_LAYOUT : TABLET_SHEET_LAYOUT;
  const { style, digits, fractions } = isPanelDocked
    ? DOCKED_LAYOUT
    : sheetLayout;

  function pressKey(key) {
    entry.setText(key.editText(entry.text));
    inputRef.current.focus();
  }

  return (
    <>
      <LengthDisplay
        ref={inputRef}
        entry={entry}
        label={label}
        placeholder={placeholder}
        onSubmit={onSubmit}
      />
      <FieldError message={entry.errorMessage} />
      <View style={[styles.keys, style]}>
        <KeyGrid
          variant="digit"
          keys={getDigitKeys({ isMetric: entry.isMetric, isCompact })}
          onKeyPress={pressKey}
          {...digits}
        />
        {!entry.isMetric && (
          <KeyGrid
            variant="fraction"
            keys={getFractionKeys(precision)}
            text={entry.text}
            onKeyPress={pressKey}
            {...fractions}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ keys: { gap: spacing.md } });
