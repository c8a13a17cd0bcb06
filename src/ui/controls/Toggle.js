import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, TOUCH_TARGET_PX } from '../theme.js';
import { Touchable } from './Touchable.js';

/** A switch with a full-height touch target, which the platform switches lack. */
export function Toggle({ label, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}

      style={styles.target}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_PX },
  track: {
    backgroundColor: colors.textDisabled,
    borderRadius: radii.pill,
    padding: 2,
    width: 50,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
    height: 26,
    width: 26,
  },
});
