import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FileImage } from './FileImage.js';
import { Icon } from './Icon.js';
import { colors, shadows } from './theme.js';
import { useAsyncValue } from './use-async-value.js';

/** A sheet preview. `loadPath` is a memoized async function that returns the image's path. */
export function Thumbnail({ loadPath, style }) {
  const { status, value: path } = useAsyncValue(loadPath);
  const placeholder =
    status === 'loading' ? (
      <ActivityIndicator color={colors.textDisabled} />
    ) : (
      <Icon icon={FileText} size={28} color="textDisabled" />
    );
  return (
    <View aria-hidden style={[styles.sheet, style]}>
      {path ? (
        <FileImage path={path} style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    justifyContent: 'center',
  },
});
