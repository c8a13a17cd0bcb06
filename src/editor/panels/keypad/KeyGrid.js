import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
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
  rowHeightPx,
  text,
  style,
  onKeyPress,
}) {
  // Rounded down, because widths that add up to a hair over 100% would wrap the last key.
  const cellSize = {
    height: rowHeightPx,
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
  };
  return (
    <View style={[styles.grid, style]}>
      {keys.map(key => {
        const isSelected = key.isSelected?.(text);
        const { background, foreground } =
          KEY_COLORS[isSelected ? 'selected' : variant];
        return (
          <Touchable
            key={key.label}
            aria-label={key.label}
            aria-selected={isSelected}
            style={[styles.cell, cellSize]}
            onPress={() => onKeyPress(key)}
          >
            <View style={[styles.key, { backgroundColor: colors[background] }]}>
              {key === BACKSPACE_KEY ? (
                <Icon icon={Delete} />
              ) : (
                <Text
                  variant={key.label.length === 1 ? 'subtitle' : 'control'}
                  color={foreground}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {key.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET_PX },
  cell: { padding: KEY_INSET_PX },
  key: {
    alignItems: 'center',
    borderRadius: radii.control,
    flex: 1,
    justifyContent: 'center',
  },
});
