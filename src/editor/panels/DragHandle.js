import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';

/** A bottom sheet's handle. A tap toggles its height; a drag down collapses it, then closes it. */
export function DragHandle({ isExpanded, onExpandedChange, onClose }) {
  const toggleHeight = () => onExpandedChange(!isExpanded);

  function finishDrag({ translationY }) {
    if (translationY > 0 && !isExpanded) {
      onClose();
    } else {
      onExpandedChange(translationY < 0);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).onEnd(finishDrag),
    Gesture.Tap().runOnJS(true).onEnd(toggleHeight),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isExpanded ? 'Collapse panel' : 'Expand panel'}
        style={styles.target}
        onAccessibilityTap={toggleHeight}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    alignSelf: 'center',
    height: TOUCH_TARGET_PX,
    paddingTop: spacing.sm,
    position: 'absolute',
    top: 0,
    width: 88,
  },
  handle: {
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    height: 5,
    width: 36,
  },
});
