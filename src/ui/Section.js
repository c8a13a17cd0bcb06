import { StyleSheet, View } from 'react-native';
import { SectionLabel } from './SectionLabel.js';
import { spacing } from './theme.js';

export function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
