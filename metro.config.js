const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The preview's renderer. Metro generates the second specifier itself, for image assets.
const WEB_RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(
    webContext,
    WEB_RENDERER_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  // Loaded here so that a release bundle needs nothing from dev/.
  const { servePreview } = require('./dev/preview/middleware');
  return (request, response, next) =>
    servePreview(request, response, () =>
      metroMiddleware(request, response, next),
    );
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines this address, and Metro's transform cache does not track the environment.
  cacheVersion: process.env.FERNWELL_API_URL ?? 'development',
  resolver: {
    // Metro's watcher crashes when a directory vanishes as it starts to watch it.
    blockList: [
      /\/(\.hypothesis|\.venv|\.\w+_cache|__pycache__|test-results)(\/|$)/,
    ],
    platforms: [...defaultConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: { enhanceMiddleware },
});
