import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** A small icon beside one line of secondary text. */
export function StatusLine({ icon, color, text, ...viewProps }) {
  return (
    <View style={styles.line} {...viewProps}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, paddingTop: 1 },
  text: { flexShrink: 1, marginTop: -1 },
});
