import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The phone's Metro and Babel, with react-native-web for react-native. */
export function createMetroConfig(port) {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, name, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          name === 'react-native' ? 'react-native-web' : name,
          platform,
        ),
    },
    transformerPath: require.resolve('./transformWorker'),
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    server: { port },
    // Metro's logo and progress bars would scroll the test logins away.
    reporter: { update() {} },
  });
}
