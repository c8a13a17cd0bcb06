import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../ui/Logo.js';
import { Text } from '../ui/Text.js';
import { colors, HEADER_HEIGHT_PX, spacing } from '../ui/theme.js';

export function BrandHeader({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.row}>
        <Logo />
        <Text variant="subtitle" color="onHeader" style={styles.name}>
          Storypole
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: HEADER_HEIGHT_PX,
    paddingLeft: 20,
    paddingRight: 14,
  },
  name: { flex: 1 },
});
