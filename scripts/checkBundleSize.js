// Checks the output of `npm run export:native` against the Android size budgets.
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_MEGABYTES = 5.8;
const MAX_ASSET_MEGABYTES = 2.5;

function checkSize(label, filePaths, maxMegabytes) {
  const sizes = [...new Set(filePaths)].map((filePath) => fs.statSync(path.join(EXPORT_DIRECTORY, filePath)).size);
  const megabytes = sizes.reduce((total, size) => total + size, 0) / 1e6;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (budget ${maxMegabytes} MB)`);
  if (megabytes > maxMegabytes) {
    console.error(`${label} exceeds its budget.`);
    process.exitCode = 1;
  }
}

const metadata = JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
const { bundle, assets } = metadata.fileMetadata.android;
const assetPaths = assets.map((asset) => asset.path);
checkSize('Android bytecode', [bundle], MAX_BYTECODE_MEGABYTES);
checkSize('Android assets', assetPaths, MAX_ASSET_MEGABYTES);
