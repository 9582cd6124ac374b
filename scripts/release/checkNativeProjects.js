// Generates the native projects of both variants, and checks their privacy settings.
import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { listMergedPermissions, readManifest } from './androidManifest';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
// Android 10 and older need WRITE_EXTERNAL_STORAGE to save an export.
const RELEASE_PERMISSIONS = ['CAMERA', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Works on a copy, since prebuild writes into the project and can edit package.json. */
async function prebuildVariant(temporaryDirectory, variant, platform) {
  const directory = path.join(temporaryDirectory, variant);
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install', '--platform', platform], { directory, variant });
  return directory;
}

async function checkAndroidRelease(directory) {
  const manifest = await readManifest(path.join(directory, 'android/app'));
  assert.deepEqual(await listMergedPermissions(manifest), RELEASE_PERMISSIONS);

  const [application] = manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application.activity[0].$['android:screenOrientation'], 'portrait');

  const rulesPath = path.join(directory, 'android/app/src/main/res/xml/data_extraction_rules.xml');
  const rules = await readFile(rulesPath, 'utf8');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${section}>.*domain="file" path="\\.".*</${section}>`, 's'));
  }
}

async function checkAndroidDevelopment(directory) {
  const permissions = await listMergedPermissions(
    await readManifest(path.join(directory, 'android/app')),
  );
  assert.ok(permissions.includes('INTERNET'), `The development variant has only ${permissions}`);
}

async function checkIosRelease(directory) {
  const readSource = (name) => readFile(path.join(directory, 'ios/Underpaint', name), 'utf8');
  assert.match(await readSource('AppDelegate.swift'), /isExcludedFromBackup = true/);

  const infoPlist = await readSource('Info.plist');
  // The XML between a key and the next one.
  const readValue = (key) => infoPlist.split(`<key>${key}</key>`)[1]?.split('<key>')[0] ?? '';
  assert.equal(readValue('NSMicrophoneUsageDescription'), '');
  // Expo's default texts name the product through this variable.
  IOS_PERMISSION_KEYS.forEach((key) => assert.match(readValue(key), /<string>[^$]+<\/string>/));
  assert.doesNotMatch(readValue('UISupportedInterfaceOrientations'), /Landscape/);
  assert.match(readValue('UISupportedInterfaceOrientations~ipad'), /Landscape/);
}

export async function checkNativeProjects(temporaryDirectory) {
  const releaseDirectory = await prebuildVariant(temporaryDirectory, 'release', 'all');
  await checkAndroidRelease(releaseDirectory);
  await checkIosRelease(releaseDirectory);
  await checkAndroidDevelopment(
    await prebuildVariant(temporaryDirectory, 'development', 'android'),
  );
}
