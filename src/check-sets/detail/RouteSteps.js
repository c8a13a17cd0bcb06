import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { getUserLabel } from '../check-set-text.js';
import { useUserLookup } from '../sync-hooks.js';

const MIN_STEP_WIDTH_PX = 116;

function getStepCaption({ status, stepIndex, route, disabledUserIds }, index) {
  if (disabledUserIds?.includes(route[index])) {
    return 'Account disabled';
  }
  if (index < stepIndex) {
    return 'Sent on';
  }
  if (index === stepIndex) {
    return { complete: 'Completed', open: 'Preparing' }[status] ?? 'Reviewing';
  }
  if (index === stepIndex + 1) {
    return status === 'returned' ? 'Returned it' : 'Next';
  }
  return `Step ${index + 1}`;
}

/** Half of the line that leads to the step at `endIndex`. */
function Connector({ checkSet: { route, stepIndex }, endIndex }) {
  const isVisible = endIndex > 0 && endIndex < route.length;
  const backgroundColor = endIndex <= stepIndex ? colors.accent : colors.border;
  return <View style={[styles.connector, isVisible && { backgroundColor }]} />;
}

function RouteStep({ checkSet, index }) {
  const user = useUserLookup()(checkSet.route[index]);
  const caption = getStepCaption(checkSet, index);
  const isCurrent =
    index === checkSet.stepIndex && checkSet.status !== 'complete';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${getUserLabel(user)}: ${caption}`}
      style={styles.step}
    >
      <View style={styles.track}>
        <Connector checkSet={checkSet} endIndex={index} />
        <View style={[styles.ring, isCurrent && styles.currentRing]}>
          <Avatar initials={user.initials} color={user.inkColor} />
        </View>
        <Connector checkSet={checkSet} endIndex={index + 1} />
      </View>
      <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {getUserLabel(user)}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.label}>
        {caption}
      </Text>
    </View>
  );
}

export function RouteSteps({ checkSet }) {
  const scrollViewRef = useRef(null);

  function scrollToCurrentStep() {
    const x = Math.max(0, checkSet.stepIndex - 1) * MIN_STEP_WIDTH_PX;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      horizontal
      ref={scrollViewRef}
      role="list"
      aria-label="Route"
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.steps}
      onContentSizeChange={scrollToCurrentStep}
    >
      {checkSet.route.map((_, index) => (
        <RouteStep key={index} checkSet={checkSet} index={index} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  steps: { flexGrow: 1 },
  step: { flexGrow: 1, gap: 2, width: MIN_STEP_WIDTH_PX },
  track: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  connector: { flex: 1, height: 2 },
  ring: {
    borderColor: 'transparent',
    borderRadius: radii.pill,
    borderWidth: 2,
    padding: 3,
  },
  currentRing: { borderColor: colors.accent },
  label: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
