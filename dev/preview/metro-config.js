import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

const ASSET_REGISTRY_PATH = 'react-native-web/dist/cjs/modules/AssetRegistry';

// The only modules that the preview maps. Stand-ins are handed in by dev/browser/index.js.
const WEB_MODULE_NAMES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', ASSET_REGISTRY_PATH],
]);

export function createPreviewMetroConfig(projectDirectory) {
  return mergeConfig(getDefaultConfig(projectDirectory), {
    watchFolders: [projectDirectory],
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') console.error(event.error.message);
      },
    },
    resolver: {
      blockList: [new RegExp(`^${projectDirectory}/build/`)],
      platforms: ['web'],
      resolverMainFields: ['browser', 'main'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          WEB_MODULE_NAMES.get(moduleName) ?? moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: { assetRegistryPath: ASSET_REGISTRY_PATH },
  });
}
