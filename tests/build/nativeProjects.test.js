// What `expo prebuild` and `expo export` make for the phones. Neither needs a vendor's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { generateNativeProject, PROJECT_ROOT, runExpo } from '../../scripts/expo.js';

const PLATFORMS = ['ios', 'android'];
// Its ios/ and android/ hold Jest presets.
const NOT_NATIVE = ['jest-expo'];

const folder = mkdtempSync(join(tmpdir(), 'job-photo-native-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

const appLibraries = () => Object.keys(JSON.parse(read('package.json')).devDependencies);

/** What Gradle or CocoaPods would link: Expo's modules, and React Native's. */
const linkedLibraries = (platform) => {
  const ask = (command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'],
        { cwd: folder },
      ),
    );
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
};

before(() => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(PROJECT_ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'));
  for (const platform of PLATFORMS) generateNativeProject(platform, folder);
});

after(() => rmSync(folder, { recursive: true, force: true }));

test('Android asks for the camera, the network and vibration only, and allows no cleartext', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  // Gradle merges each library's manifest into the app's.
  const libraryManifests = linkedLibraries('android').flatMap((name) => {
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

test('iOS adopts scenes, and starts React Native only in the scene', () => {
  assert.match(
    read('ios/JobPhotoEvidence/Info.plist'),
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = read('ios/JobPhotoEvidence/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
});

test('neither system mirrors the layout, which would move the rings', () => {
  assert.match(read('ios/JobPhotoEvidence/Info.plist'), /_supportsRTL<\/key>\s*<false/);
  assert.match(read('android/app/src/main/res/values/strings.xml'), /_supportsRTL"[^>]*>false/);
});

test('a development build may call a server on the local network', () => {
  assert.match(read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  assert.match(read('ios/JobPhotoEvidence/Info.plist'), /NSAllowsLocalNetworking<\/key>\s*<true/);
});

test('generating the projects leaves package.json as it was', () => {
  assert.equal(read('package.json'), readFileSync(join(PROJECT_ROOT, 'package.json'), 'utf8'));
});

for (const platform of PLATFORMS) {
  test(`every library with ${platform} code is linked, though it is a devDependency`, () => {
    const hasNativeCode = (name) =>
      [platform, ...(platform === 'ios' ? ['apple'] : [])].some((code) =>
        existsSync(join(folder, 'node_modules', name, code)),
      );
    const native = appLibraries().filter(
      (name) => !NOT_NATIVE.includes(name) && hasNativeCode(name),
    );
    const linked = linkedLibraries(platform);
    assert.ok(['expo-camera', 'react-native-webview'].every((name) => native.includes(name)));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });
}

test('both phone bundles build', () => {
  const output = join(folder, 'export');
  // Hermes's compiler is not published for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...flags]);
  for (const platform of PLATFORMS) {
    assert.equal(readdirSync(join(output, '_expo/static/js', platform)).length, 1);
  }
});
