import { StyleSheet, View } from 'react-native';
import { radii } from '../../../ui/theme.js';

/** A dot of the hex `color`. The ring marks the chosen one without relying on colour. */
export function ColorDot({ color, size, hasRing }) {
  return (
    <View
      style={[
        styles.frame,
        hasRing && styles.ring,
        { borderColor: color, height: size, width: size },
      ]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.pill, padding: 4 },
  ring: { borderWidth: 2, padding: 2 },
  dot: { borderRadius: radii.pill, flex: 1 },
});
