// Generates the native projects in a temporary directory and compares their permissions with the expected lists.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const PROJECT_DIRECTORY = process.cwd();
const PREBUILD_INPUTS = ['app.config.js', 'assets', 'constants', 'locales', 'package.json', 'plugins'];
const LIBRARY_MANIFEST_PATTERN = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this prompt, and a build phase removes it from release builds.
const DEVELOPMENT_IOS_PROMPT = 'NSLocalNetworkUsageDescription';

function runPrebuild(outputDirectory) {
  for (const name of PREBUILD_INPUTS) fs.cpSync(name, path.join(outputDirectory, name), { recursive: true });
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
  });
}

/** Merges the app's manifest with those of the npm libraries, as Gradle does. */
async function listAndroidPermissions(outputDirectory) {
  const appManifestPath = path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifestPaths = [appManifestPath, ...fs.globSync(LIBRARY_MANIFEST_PATTERN)];
  const manifests = await Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
  const declared = new Set();
  const removed = new Set();
  for (const { $: attributes } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const name = attributes['android:name'].replace('android.permission.', '');
    (attributes['tools:node'] === 'remove' ? removed : declared).add(name);
  }
  return [...declared.difference(removed)].sort();
}

function listIosPrompts(filePath) {
  const keys = fs.readFileSync(filePath, 'utf8').match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEVELOPMENT_IOS_PROMPT).sort();
}

async function checkPermissions() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sabat-prebuild-'));
  try {
    runPrebuild(outputDirectory);
    assert.deepEqual(await listAndroidPermissions(outputDirectory), EXPECTED_ANDROID_PERMISSIONS);
    for (const file of [
      'Info.plist',
      'Supporting/ar.lproj/InfoPlist.strings',
      'Supporting/en.lproj/InfoPlist.strings',
    ]) {
      assert.deepEqual(listIosPrompts(path.join(outputDirectory, 'ios/Sabat', file)), EXPECTED_IOS_PROMPTS);
    }
    console.log('The native projects declare only the expected permissions.');
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

checkPermissions();
