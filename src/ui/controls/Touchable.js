import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and a visible pressed state. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  isDisabled = false,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
