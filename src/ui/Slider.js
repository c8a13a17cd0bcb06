import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET_PX } from './theme.js';

export function Slider({ label, style, ...sliderProps }) {
  return (
    <NativeSlider
      aria-label={label}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_PX } });
