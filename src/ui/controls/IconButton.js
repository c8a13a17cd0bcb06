import { StyleSheet } from 'react-native';
import { Icon } from '../Icon.js';
import { radii, TOUCH_TARGET_PX } from '../theme.js';
import { Touchable } from './Touchable.js';

export function IconButton({
  icon,
  label,
  size,
  color = 'text',
  isDisabled = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    height: TOUCH_TARGET_PX,
    justifyContent: 'center',
    width: TOUCH_TARGET_PX,
  },
  disabled: { opacity: 0.35 },
});
