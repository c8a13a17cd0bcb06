import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';

export function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { backgroundColor: colors.border, height: 1 },
});
