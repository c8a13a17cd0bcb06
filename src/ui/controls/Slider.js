import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET_PX } from '../theme.js';

// The native sliders report single-precision values, such as 0.30000001 for 0.3.
const roundValue = value => Number(value.toPrecision(6));

export function Slider({ label, style, onValueChange, ...sliderProps }) {
  return (
    <NativeSlider
      aria-label={label}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
      onValueChange={value => onValueChange(roundValue(value))}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_PX } });
