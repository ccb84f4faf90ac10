import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from '../../dev/node/projectRoot';
import { listFiles, readJson, readText } from './projectFiles';

const NATIVE_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-biometrics',
  'react-native-encrypted-storage',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-tcp-socket',
  'react-native-vision-camera',
];

const packageJson = readJson('package.json');

it('autolinks exactly the native packages, each on both platforms', () => {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  const packages = Object.values(JSON.parse(output).dependencies);

  expect(packages.map(({ name }) => name).sort()).toEqual(NATIVE_PACKAGES);
  expect(packages.filter(({ platforms }) => !platforms.android || !platforms.ios)).toEqual([]);
});

it('builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite']).toEqual({ sqlcipher: true });
});

describe('patches', () => {
  it.each(listFiles('patches'))('pins the version that %s applies to', patchFile => {
    const [, name, version] = patchFile.match(/^patches\/(.+)\+(.+)\.patch$/);

    expect(packageJson.dependencies[name]).toBe(version);
  });

  it('leaves no reference to ML Kit or Play services in the native camera sources', () => {
    const packageDirectory = 'node_modules/react-native-vision-camera';
    const files = [
      `${packageDirectory}/android/build.gradle`,
      `${packageDirectory}/VisionCamera.podspec`,
      ...listFiles(`${packageDirectory}/android/src`),
      ...listFiles(`${packageDirectory}/ios`),
    ];

    expect(files.filter(file => /ml ?kit|android\.gms/i.test(readText(file)))).toEqual([]);
  });

  it('leaves no plaintext fallback in the Android key storage', () => {
    const source = readText(
      'node_modules/react-native-encrypted-storage/android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java',
    );

    expect(source).not.toContain('getSharedPreferences');
  });

  it('keeps the iOS keychain item on the device', () => {
    const source = readText('node_modules/react-native-encrypted-storage/ios/RNEncryptedStorage.m');

    expect(source).toContain('kSecAttrAccessibleWhenUnlockedThisDeviceOnly');
  });
});
