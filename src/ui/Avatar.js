import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { colors, radii } from './theme.js';

const FONT_SIZE_RATIO = 0.38;

export function Avatar({ initials, color = colors.textMuted, size = 32 }) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor: color, height: size, width: size },
      ]}
    >
      <Text
        variant="badge"
        color="onAccent"
        allowFontScaling={false}
        style={{
          fontSize: Math.round(size * FONT_SIZE_RATIO),
          lineHeight: size,
        }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});
