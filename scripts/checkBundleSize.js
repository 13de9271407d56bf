// Checks the output of `npm run export:native` against the Android size limits in docs/phone-app.md.
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_MEGABYTES = 5.8;
const MAX_ASSET_MEGABYTES = 2.5;
// A key of NativeWind's compiled stylesheet.
const STYLESHEET_MARKER = '$compiled';

function checkSize(label, filePaths, maxMegabytes) {
  const sizes = [...new Set(filePaths)].map((filePath) => fs.statSync(path.join(EXPORT_DIRECTORY, filePath)).size);
  const megabytes = sizes.reduce((total, size) => total + size, 0) / 1e6;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (limit ${maxMegabytes} MB)`);
  if (megabytes > maxMegabytes) {
    console.error(`${label} exceeds its limit.`);
    process.exitCode = 1;
  }
}

/** An export succeeds without the stylesheet when tree shaking is on, or when a second Expo command runs beside it. */
function checkStylesheet(bundlePath) {
  if (fs.readFileSync(path.join(EXPORT_DIRECTORY, bundlePath)).includes(STYLESHEET_MARKER)) return;
  console.error(`${bundlePath} lacks NativeWind's stylesheet, so the app would be unstyled.`);
  process.exitCode = 1;
}

const metadata = JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
const { bundle, assets } = metadata.fileMetadata.android;
const assetPaths = assets.map((asset) => asset.path);
checkSize('Android bytecode', [bundle], MAX_BYTECODE_MEGABYTES);
checkSize('Android assets', assetPaths, MAX_ASSET_MEGABYTES);
checkStylesheet(bundle);
