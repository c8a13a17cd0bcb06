import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../ui/layout/ScreenTitle.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';

export function FormHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <ScreenTitle>{title}</ScreenTitle>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md } });
