import { fileURLToPath } from 'node:url';

import Metro from 'metro';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ENTRY_FILE = 'dev/preview/index.js';

const loadWebConfig = async () =>
  Metro.mergeConfig(await Metro.loadConfig({ cwd: PROJECT_DIRECTORY }), {
    reporter: {
      update: ({ type, error }) =>
        type === 'bundling_error' && console.error(error.message),
    },
    resolver: {
      platforms: ['web'],
      useWatchman: false,
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });

/** Returns a route handler that serves a development bundle of the current sources. */
export const createWatchingBundleHandler = async () => {
  const { middleware } = await Metro.createConnectMiddleware(
    await loadWebConfig(),
  );
  return (request, reply) => {
    reply.hijack();
    middleware(request.raw, reply.raw, () => reply.raw.writeHead(404).end());
  };
};

export const buildReleaseBundle = async outputPath => {
  await Metro.runBuild(await loadWebConfig(), {
    entry: ENTRY_FILE,
    platform: 'web',
    bundleOut: outputPath,
  });
};
