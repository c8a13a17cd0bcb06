import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import { SectionLabel } from './SectionLabel.js';

export function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
