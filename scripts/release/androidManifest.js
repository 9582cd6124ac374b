// Reads Android manifests, and merges their permissions as Gradle does.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from './runExpo';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

export async function readManifest(moduleDirectory) {
  return (await XML.readXMLAsync({ path: path.join(moduleDirectory, MANIFEST_PATH) })).manifest;
}

async function readLibraryManifests() {
  const lockFile = await readFile(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  const moduleDirectories = Object.keys(JSON.parse(lockFile).packages)
    .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath, 'android'))
    .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)));
  return Promise.all(moduleDirectories.map(readManifest));
}

function listPermissionAttributes(manifest) {
  return (manifest?.['uses-permission'] ?? []).map((element) => element.$);
}

function getShortName(attributes) {
  return attributes['android:name'].replace('android.permission.', '');
}

/** Returns the sorted names that the app or an npm package declares and the app does not remove. */
export async function listMergedPermissions(appManifest) {
  const removedNames = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map(getShortName);
  const manifests = [appManifest, ...(await readLibraryManifests())];
  const declaredNames = new Set(manifests.flatMap(listPermissionAttributes).map(getShortName));
  return [...declaredNames].filter((name) => !removedNames.includes(name)).sort();
}
