// What `expo prebuild` and `expo export` make for the phones. Neither needs a vendor's SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { PROJECT_ROOT, runExpo } from '../../scripts/expo.js';

const folder = mkdtempSync(join(tmpdir(), 'job-photo-native-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

before(() => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(PROJECT_ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: folder });
});

after(() => rmSync(folder, { recursive: true, force: true }));

test('Android asks for the camera, the network and vibration only, and allows no cleartext', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const { dependencies } = JSON.parse(read('package.json'));
  // Gradle merges each library's manifest into the app's.
  const libraryManifests = Object.keys(dependencies).flatMap((name) => {
    try {
      return read(`node_modules/${name}/android/src/main/AndroidManifest.xml`);
    } catch {
      return [];
    }
  });
  const tags = [manifest, ...libraryManifests].join('').match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));

  assert.deepEqual([...asked].sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="jobphotoevidence"/);
});

test('iOS explains the camera and the logo picker only, and allows no cleartext', () => {
  const plist = read('ios/JobPhotoEvidence/Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /<string>jobphotoevidence<\/string>/);
});

test('both phone bundles build', () => {
  const output = join(folder, 'export');
  // Hermes's compiler is not published for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...flags]);
  for (const platform of ['ios', 'android']) {
    assert.equal(readdirSync(join(output, '_expo/static/js', platform)).length, 1);
  }
});
