const fs = require('node:fs');
const path = require('node:path');

const {getPorts} = require('../ports');

const BUNDLE_PATH = '/dev/browser/index.bundle?platform=web&dev=true';

const FONT_PATHS = [
  'src/assets/fonts/Figtree-Medium.ttf',
  'src/assets/fonts/Figtree-Bold.ttf',
  'src/assets/fonts/Figtree-ExtraBold.ttf',
  'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
];

function renderPreviewPage() {
  const previewSettings = {
    apiPort: getPorts().apiPort,
    bundlePath: BUNDLE_PATH,
    fonts: FONT_PATHS.map(fontPath => ({
      family: path.basename(fontPath, '.ttf'),
      url: `/assets/${fontPath}`,
    })),
  };
  return fs
    .readFileSync(path.join(__dirname, 'preview.html'), 'utf8')
    .replace('PREVIEW_SETTINGS', JSON.stringify(previewSettings));
}

/** Answers any page request, so that a path such as /e/{id} is a deep link. */
function servePreviewPage(request, response, next) {
  if (!request.headers.accept?.includes('text/html')) {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(renderPreviewPage());
}

module.exports = {BUNDLE_PATH, servePreviewPage};
