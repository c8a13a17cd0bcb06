import { Bar } from 'react-native-progress';
import { colors } from '../theme.js';

const HEIGHT_PX = 6;

/** `progress` runs from 0 to 1; null makes the bar indeterminate. */
export function ProgressBar({ progress = null, label }) {
  const isIndeterminate = progress === null;
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isIndeterminate ? undefined : Math.round(progress * 100)}
      indeterminate={isIndeterminate}
      progress={progress ?? 0}
      width={null}
      height={HEIGHT_PX}
      borderRadius={HEIGHT_PX / 2}
      borderWidth={0}
      color={colors.accent}
      unfilledColor={colors.border}
    />
  );
}
