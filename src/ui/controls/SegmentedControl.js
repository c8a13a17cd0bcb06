import { StyleSheet, View } from 'react-native';
import { Text } from '../Text.js';
import { colors, radii, shadows, spacing, TOUCH_TARGET_PX } from '../theme.js';
import { Touchable } from './Touchable.js';

const TRACK_INSET_PX = 2;
const TRACKS = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'accentTrack', foreground: 'accentStrong' },
};

/** An option with `renderIcon(colorHex)` shows that icon and keeps `label` for screen readers. */
export function SegmentedControl({
  options,
  value,
  onChange,
  label,
  tone = 'neutral',
  style,
}) {
  const track = TRACKS[tone];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors[track.background] },
        style,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : track.foreground;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.renderIcon?.(colors[color]) ?? (
                <Text variant="control" color={color} numberOfLines={1}>
                  {option.label}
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
  track: { borderRadius: radii.control, flexDirection: 'row' },
  target: { flex: 1, minHeight: TOUCH_TARGET_PX, padding: TRACK_INSET_PX },
  segment: {
    alignItems: 'center',
    borderRadius: radii.control - TRACK_INSET_PX,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
