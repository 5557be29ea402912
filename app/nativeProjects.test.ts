import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { describe, expect, it } from 'vitest';
import { name as appName } from './app.json';
import { dependencies, version } from './package.json';

const resolvePath = (...segments) => path.resolve(import.meta.dirname, ...segments);
const readText = (filePath) => readFileSync(resolvePath(filePath), 'utf8');
const getCaptures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);
const listFiles = (directory) => readdirSync(resolvePath(directory), { recursive: true });

function expectPathsToExist(baseDirectory, filePaths) {
  expect(filePaths).not.toEqual([]);
  expect(filePaths.filter((filePath) => !existsSync(resolvePath(baseDirectory, filePath)))).toEqual(
    [],
  );
}

const autolinking = JSON.parse(
  execFileSync(process.execPath, ['../node_modules/react-native/cli.js', 'config'], {
    cwd: resolvePath(),
    encoding: 'utf8',
  }),
);
const linkedPackages = Object.values(autolinking.dependencies);

describe('autolinking', () => {
  it.each(['android', 'ios'])('finds every dependency that has native code for %s', (platform) => {
    const expectedNames = Object.keys(dependencies).filter((name) =>
      existsSync(resolvePath('../node_modules', name, 'android/build.gradle')),
    );
    const linkedNames = linkedPackages
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    expect(expectedNames).toContain('react-native-vision-camera');
    expect(linkedNames).toEqual(expectedNames);
  });
});

describe('Android project', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const sourceDirectory = `android/app/src/main/java/${autolinking.project.android.packageName.replaceAll('.', '/')}`;

  it.each(['android/settings.gradle', 'android/app/build.gradle'])(
    'names only existing paths in %s',
    (filePath) => {
      expectPathsToExist(
        path.dirname(filePath),
        getCaptures(readText(filePath), /(?:file|includeBuild)\(["'](.+?)["']\)/g),
      );
    },
  );

  it('has each class and resource that the manifest and the resources name', () => {
    expectPathsToExist(
      sourceDirectory,
      getCaptures(manifest, /android:name="\.(\w+)"/g).map((className) => `${className}.kt`),
    );

    const resourceDirectory = 'android/app/src/main/res';
    const filePaths = listFiles(resourceDirectory);
    const xml = filePaths
      .filter((filePath) => filePath.endsWith('.xml'))
      .map((filePath) => readText(`${resourceDirectory}/${filePath}`))
      .join('');
    const definedResources = [
      ...filePaths.map((filePath) => `${filePath.split(/[-/\\]/)[0]}/${path.parse(filePath).name}`),
      ...Array.from(xml.matchAll(/<(\w+) name="(\w+)"/g), ([, type, name]) => `${type}/${name}`),
    ];
    // AppCompat defines the abc_ resources.
    const usedResources = getCaptures(manifest + xml, /@(\w+\/(?!abc_)\w+)/g);
    expect(usedResources).not.toEqual([]);
    expect(definedResources).toEqual(
      expect.arrayContaining([...usedResources, 'drawable/ic_notification']),
    );
  });

  it("requests only the expected permissions, the linked packages' included", () => {
    const libraryManifests = linkedPackages
      .map(({ platforms }) =>
        path.join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml'),
      )
      .filter((filePath) => existsSync(filePath))
      .map(readText);
    const permissions = new Set(
      getCaptures(
        [manifest, ...libraryManifests].join(''),
        /android:name="android\.permission\.(\w+)"/g,
      ),
    );
    for (const removedPermission of getCaptures(manifest, /\.(\w+)" tools:node="remove"/g)) {
      permissions.delete(removedPermission);
    }
    expect([...permissions].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("uses the app's component name, version and debug entry point", () => {
    expect(readText(`${sourceDirectory}/MainActivity.kt`)).toContain(`String = "${appName}"`);
    expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
    const modulePaths = getCaptures(
      readText(`${sourceDirectory}/MainApplication.kt`),
      /jsMainModulePath = "(.+)"/g,
    );
    expectPathsToExist(
      '.',
      modulePaths.map((modulePath) => `${modulePath}.js`),
    );
  });
});

describe('iOS project', () => {
  const pbxproj = readText('ios/Putlog.xcodeproj/project.pbxproj');
  const { objects } = parsePbxproj(pbxproj);
  const getObjects = (type) => Object.values(objects).filter(({ isa }) => isa === type);

  it('defines each object that it references', () => {
    expect(new Set(pbxproj.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(Object.keys(objects)));
  });

  it('names only existing paths, apart from those that CocoaPods generates', () => {
    const filePaths = getObjects('PBXFileReference')
      .filter((file) => file.sourceTree === '<group>' && !file.path.includes('Pods-'))
      .map((file) => file.path);
    expectPathsToExist('ios', filePaths);
    expectPathsToExist('ios', getCaptures(pbxproj, /(?:INFOPLIST_FILE|ENTITLEMENTS) = (.+);/g));
    expectPathsToExist('ios', getCaptures(pbxproj, /"\$\(SRCROOT\)\/(.+)(?<!\.local)"/g));
    expectPathsToExist(
      autolinking.reactNativePath,
      getCaptures(pbxproj, /\$REACT_NATIVE_PATH\/(.+?\.sh)/g),
    );
    expectPathsToExist('../node_modules', getCaptures(readText('ios/Podfile'), /([\w/-]+\.rb)/g));
    expectPathsToExist(
      '../node_modules/@react-native-vector-icons/ionicons/fonts',
      getCaptures(readText('ios/Putlog/Info.plist'), />(\w+\.ttf)</g),
    );
  });

  it('compiles every Swift file', () => {
    const [{ files }] = getObjects('PBXSourcesBuildPhase');
    expect(files.map((fileId) => objects[objects[fileId].fileRef].name).sort()).toEqual(
      listFiles('ios/Putlog')
        .filter((fileName) => fileName.endsWith('.swift'))
        .sort(),
    );
  });

  it.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('has each image of %s', (assetName) => {
    const directory = `ios/Putlog/Images.xcassets/${assetName}`;
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));
    expectPathsToExist(
      directory,
      images.map((image) => image.filename),
    );
  });

  it("uses the app's component name, version and debug entry point", () => {
    expect(readText('ios/Putlog/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
    expect(readText('ios/Putlog.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
    const modulePaths = getCaptures(
      readText('ios/Putlog/AppDelegate.swift'),
      /forBundleRoot: "(.+)"/g,
    );
    expectPathsToExist(
      '.',
      modulePaths.map((modulePath) => `${modulePath}.js`),
    );
  });

  it.each([
    ['Debug', '', 0],
    ['Release', 'putlog.example.com', 0],
    ['Release', '', 1],
    ['Release', 'http://putlog.example.com', 1],
  ])(
    'validates a %s build with PUTLOG_SERVER_HOST "%s" to exit code %i',
    (configuration, serverHost, expectedStatus) => {
      const { status, stderr } = spawnSync('sh', [resolvePath('ios/validate-server-host.sh')], {
        env: { ...process.env, CONFIGURATION: configuration, PUTLOG_SERVER_HOST: serverHost },
      });
      expect(status).toBe(expectedStatus);
      expect(stderr.includes('PUTLOG_SERVER_HOST must be')).toBe(expectedStatus === 1);
    },
  );
});
