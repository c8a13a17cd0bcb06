import FileText from 'lucide-react-native/icons/file-text';
import { useCallback } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useAsyncValue } from './hooks/use-async-value.js';
import { Icon } from './Icon.js';
import { useServices } from './services-context.js';
import { colors, shadows } from './theme.js';

/** A sheet preview. `loadPath` is a memoized async function that returns the image's path. */
export function Thumbnail({ loadPath, style }) {
  const { fileSystem } = useServices();
  const loadUri = useCallback(
    async options => fileSystem.getFileUri(await loadPath(options)),
    [fileSystem, loadPath],
  );
  const { status, value: uri } = useAsyncValue(loadUri);
  const placeholder =
    status === 'loading' ? (
      <ActivityIndicator color={colors.textDisabled} />
    ) : (
      <Icon icon={FileText} size={28} color="textDisabled" />
    );
  return (
    <View aria-hidden style={[styles.sheet, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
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
