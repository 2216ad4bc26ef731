const fs = require('node:fs');
const path = require('node:path');

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const CMAP_DIRECTORY = path.join(
  path.dirname(require.resolve('pdfjs-dist/package.json')),
  'cmaps',
);
const FONT_NAMES = [
  'Manrope-Medium.ttf',
  'Manrope-Bold.ttf',
  'Manrope-ExtraBold.ttf',
];
const STATIC_FILES = new Map([
  ['/', path.join(__dirname, 'phoneFrame.html')],
  ['/app', path.join(__dirname, 'app.html')],
  ['/portal', path.join(__dirname, 'portal.html')],
  ['/logo.svg', path.join(ASSET_DIRECTORY, 'logo.svg')],
  ...FONT_NAMES.map(name => [
    `/fonts/${name}`,
    path.join(ASSET_DIRECTORY, 'fonts', name),
  ]),
  [
    '/fonts/MaterialDesignIcons.ttf',
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ],
  // pdf.js uses syntax that React Native's Babel preset rejects, so it is not bundled.
  ['/pdfjs/pdf.mjs', require.resolve('pdfjs-dist/build/pdf.min.mjs')],
  [
    '/pdfjs/pdf.worker.mjs',
    require.resolve('pdfjs-dist/build/pdf.worker.min.mjs'),
  ],
  ...fs
    .readdirSync(CMAP_DIRECTORY)
    .filter(name => name.endsWith('.bcmap'))
    .map(name => [`/pdfjs/cmaps/${name}`, path.join(CMAP_DIRECTORY, name)]),
]);
const CONTENT_TYPES = {
  '.bcmap': 'application/octet-stream',
  '.html': 'text/html; charset=utf-8',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

function servePreview(request, response, next) {
  const [pathname] = request.url.split('?');
  // A debug build on a phone checks this route, which `metro serve` lacks.
  if (pathname === '/status') {
    return response.end('packager-status:running');
  }
  const filePath = STATIC_FILES.get(pathname);
  if (!filePath) {
    return next();
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  return fs.createReadStream(filePath).pipe(response);
}

module.exports = { servePreview };
