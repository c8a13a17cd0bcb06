import { StyleSheet, View } from 'react-native';
import { radii } from '../../../ui/theme.js';

/** A dot of the hex `color`. The ring marks the chosen one without relying on colour. */
export function ColorDot({ color, size, hasRing }) {
  return (
    <View
      style={[
        styles.ring,
        {
          borderColor: hasRing ? color : 'transparent',
          height: size,
          width: size,
        },
      ]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: 2, padding: 2 },
  dot: { borderRadius: radii.pill, flex: 1 },
});
