const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');

const rootConfig = require('../metro.config');
const {servePreviewPage} = require('./browser/servePreviewPage');

const projectRoot = path.dirname(__dirname);

const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

const UNWATCHED_DIRECTORIES = [
  'build',
  'screenshots',
  'server',
  'test-results',
];

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    WEB_MODULE_NAMES[moduleName] ?? moduleName,
    platform,
  );
}

function createDirectoryPattern(directoryName) {
  const directory = path.join(projectRoot, directoryName);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}([\\\\/]|$)`);
}

module.exports = mergeConfig(rootConfig, {
  projectRoot,
  resolver: {
    platforms: ['android', 'ios', 'native', 'web'],
    blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    resolveRequest,
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      servePreviewPage(request, response, () =>
        metroMiddleware(request, response, next),
      ),
  },
});
