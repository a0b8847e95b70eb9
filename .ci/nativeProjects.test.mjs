// Checks what it can of android/ and ios/ without either SDK. Run it from the repository's root.
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {before, describe, test} from 'node:test';
import plist from 'plist';

const codegenDirectory = 'build/codegen';

const readText = filePath => readFileSync(filePath, 'utf8');
const readPlist = name => plist.parse(readText(`ios/Ariya/${name}`));
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), match => match[1]);
const runCli = (...parameters) =>
  execFileSync('node_modules/.bin/react-native', parameters, {encoding: 'utf8'});

/** Returns the joined text of the files under `directory` whose paths match `pathPattern`. */
function readSources(directory, pathPattern) {
  return readdirSync(directory, {recursive: true})
    .filter(filePath => pathPattern.test(filePath))
    .map(filePath => readText(path.join(directory, filePath)))
    .join('\n');
}

const libraries = Object.values(JSON.parse(runCli('config')).dependencies);
const iosSources = ['ios/Ariya', ...libraries.map(({root}) => root)]
  // It has a handler for every permission, but the Podfile selects only two.
  .filter(directory => !directory.endsWith('react-native-permissions'))
  .map(directory => readSources(directory, /\.(m|mm|swift)$/))
  .join('\n');

test('every native library is linked on both platforms', () => {
  const unlinked = libraries.filter(({platforms}) => !platforms.android || !platforms.ios);

  assert.ok(libraries.length > 0);
  assert.deepEqual(
    unlinked.map(({name}) => name),
    [],
  );
});

describe('codegen', () => {
  before(() => {
    rmSync(codegenDirectory, {recursive: true, force: true});
    runCli('codegen', '--platform', 'all', '--outputPath', codegenDirectory);
  });

  test('every iOS module provider implements getTurboModule, or the app fails at launch', () => {
    const providers = readSources(codegenDirectory, /RCTModuleProviders\.mm$/);
    const classNames = listMatches(providers, /@"\w+": @"(\w+)"/g);
    const hasMethod = className =>
      new RegExp(`@implementation ${className}\\b((?!@end)[^])*getTurboModule`).test(iosSources);

    assert.ok(classNames.includes('AriyaDevice'));
    assert.deepEqual(
      classNames.filter(className => !hasMethod(className)),
      [],
    );
  });

  for (const [filePath, methodPattern] of [
    ['android/app/src/main/java/ng/ariya/app/AriyaDeviceModule.kt', /override fun (\w+)/g],
    ['ios/Ariya/AriyaDevice.mm', /^- \(void\)(\w+):/gm],
  ]) {
    test(`${path.basename(filePath)} has the methods of its specification`, () => {
      const specification = readSources(codegenDirectory, /NativeAriyaDeviceSpec\.java$/);

      assert.deepEqual(
        listMatches(readText(filePath), methodPattern),
        listMatches(specification, /public abstract void (\w+)/g),
      );
    });
  }
});

describe('Android', () => {
  const directories = libraries.map(({platforms}) => platforms.android.sourceDir);

  test('the app and its libraries request only the expected permissions', () => {
    const manifests = ['android/app', ...directories]
      .map(directory => readSources(directory, /main\/AndroidManifest\w*\.xml$/))
      .join('\n');
    const names = listMatches(manifests, /<uses-permission[^>]*android:name="(?:[\w.]+\.)(\w+)"/g);

    assert.deepEqual([...new Set(names)].sort(), [
      'ACCESS_NETWORK_STATE', // netinfo
      'ACCESS_WIFI_STATE', // netinfo
      'CAMERA',
      'CHANGE_NETWORK_STATE', // tcp-socket
      'INTERNET',
      'READ_CONTACTS',
      'USE_BIOMETRIC', // keychain
      'USE_FINGERPRINT', // keychain
      'VIBRATE',
    ]);
  });

  test('no library calls jcenter(), which Gradle 9 removed', () => {
    const callsJcenter = directory =>
      readSources(directory, /^build\.gradle/).includes('jcenter()');

    assert.deepEqual(directories.filter(callsJcenter), []);
  });
});

describe('iOS property lists', () => {
  const info = readPlist('Info.plist');

  test('each protected API in the linked code has a purpose string', () => {
    const apiPatterns = {
      NSCameraUsageDescription: /AVCaptureDevice/,
      NSContactsUsageDescription: /CNContact/,
      NSFaceIDUsageDescription: /\bevaluatePolicy/,
      NSLocalNetworkUsageDescription: /GCDAsyncSocket/,
      NSMicrophoneUsageDescription: /requestAccess\(for: \.audio\)/,
      NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
      NSUserTrackingUsageDescription: /ATTrackingManager/,
    };
    const isMissing = key => apiPatterns[key].test(iosSources) && !info[key];

    assert.deepEqual(Object.keys(apiPatterns).filter(isMissing), []);
  });

  test('the export compliance question is answered', () => {
    assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  });

  test('view controllers own the status bar, as native-stack requires', () => {
    assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
  });

  test('the entitlements associate the server’s domain', () => {
    const domains = readPlist('Ariya.entitlements')['com.apple.developer.associated-domains'];

    assert.deepEqual(domains, ['applinks:$(ARIYA_SERVER_HOST)']);
  });

  test('the privacy manifest declares no tracking', () => {
    assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });
});

describe('the Xcode project', () => {
  const {objects} = parseXcodeProject(readText('ios/Ariya.xcodeproj/project.pbxproj'));
  const listPhasePaths = phaseType =>
    Object.values(objects)
      .find(({isa}) => isa === phaseType)
      .files.map(buildFileId => objects[objects[buildFileId].fileRef].path);
  const resourcePaths = listPhasePaths('PBXResourcesBuildPhase');

  test('compiles exactly the source files in ios/Ariya', () => {
    const sourceNames = readdirSync('ios/Ariya').filter(name => /\.(m|mm|swift)$/.test(name));

    assert.deepEqual(
      listPhasePaths('PBXSourcesBuildPhase').sort(),
      sourceNames.map(name => `Ariya/${name}`).sort(),
    );
  });

  test('copies only resources that exist', () => {
    assert.deepEqual(
      resourcePaths.filter(filePath => !existsSync(`ios/${filePath}`)),
      [],
    );
  });

  test('copies exactly the fonts that Info.plist registers', () => {
    const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'));

    assert.deepEqual(
      fontPaths.map(filePath => path.basename(filePath)).sort(),
      readPlist('Info.plist').UIAppFonts.sort(),
    );
  });
});
