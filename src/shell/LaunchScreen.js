import { StyleSheet, View } from 'react-native';
import { Logo } from '../ui/Logo.js';
import { colors } from '../ui/theme.js';

/** Continues the native launch screen while stored state loads. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    backgroundColor: colors.header,
    flex: 1,
    justifyContent: 'center',
  },
});
