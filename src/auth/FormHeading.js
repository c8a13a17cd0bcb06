import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';

export function FormHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md } });
