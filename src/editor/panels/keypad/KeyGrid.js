import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable.js';
import { Icon } from '../../../ui/Icon.js';
import { splitIntoRows } from '../../../ui/layout/split-into-rows.js';
import { useLayout } from '../../../ui/layout/use-layout.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, TOUCH_TARGET_PX } from '../../../ui/theme.js';
import { BACKSPACE_KEY } from './keypad-keys.js';

// Half the gap between keys. It belongs to the touch target, so no tap falls between two keys.
const KEY_INSET_PX = 3;
const KEY_COLORS = {
  digit: { background: 'surfaceMuted', foreground: 'text' },
  fraction: { background: 'accentSoft', foreground: 'accentStrong' },
  selected: { background: 'accent', foreground: 'onAccent' },
};

/** `variant` is 'digit' or 'fraction'; `text` is the entry that decides which key is selected. */
export function KeyGrid({
  keys,
  variant,
  columnCount,
  text,
  style,
  onKeyPress,
}) {
  return (
    <View style={[styles.grid, style]}>
      {splitIntoRows(keys, columnCount).map(row => (
        <View key={row[0].label} style={styles.row}>
          {row.map(key => (
            <Key
              key={key.label}
              label={key.label}
              variant={key.isSelected?.(text) ? 'selected' : variant}
              onPress={() => onKeyPress(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function Key({ label, variant, onPress }) {
  const { background, foreground } = KEY_COLORS[variant];
  const wordVariant = useLayout().isCompact ? 'badge' : 'control';
  return (
    <Touchable
      aria-label={label}
      aria-selected={variant === 'selected'}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.key, { backgroundColor: colors[background] }]}>
        {label === BACKSPACE_KEY.label ? (
          <Icon icon={Delete} />
        ) : (
          <Text
            variant={label.length === 1 ? 'subtitle' : wordVariant}
            color={foreground}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -KEY_INSET_PX },
  row: { flexDirection: 'row', flexGrow: 1, minHeight: TOUCH_TARGET_PX },
  target: { flex: 1, padding: KEY_INSET_PX },
  key: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexGrow: 1,
    justifyContent: 'center',
  },
});
