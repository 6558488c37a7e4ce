import {existsSync} from 'node:fs';
import path from 'node:path';

import {captures, filesUnder, inRoot, read} from './project';

export interface Project {
  /** The app's TypeScript and its own native modules. */
  code: string;
  manifest: string;
  infoPlist: string;
}

const permission = (name: string) =>
  new RegExp(`<uses-permission android:name="android.permission.${name}"`);
const reason = (key: string) =>
  new RegExp(`<key>NS${key}UsageDescription</key>\\s*<string>[^<]`);
const backgroundMode = (mode: string) =>
  new RegExp(`UIBackgroundModes</key>\\s*<array>((?!</array>)[^])*>${mode}<`);

/** What using something obliges the app to declare, where the code does not name it. */
const OBLIGATIONS: {use: string; android?: RegExp[]; ios?: RegExp[]}[] = [
  {use: 'axios', android: [permission('INTERNET')]},
  {
    use: 'react-native-background-actions',
    android: [permission('FOREGROUND_SERVICE'), permission('WAKE_LOCK')],
  },
  {
    use: 'react-native-ble-plx',
    android: [/BLUETOOTH_SCAN" tools:remove="android:usesPermissionFlags"/],
    ios: [reason('BluetoothAlways')],
  },
  {use: 'react-native-maps', android: [/com.google.android.geo.API_KEY/]},
  {
    use: 'react-native-tts',
    android: [/android.intent.action.TTS_SERVICE/],
    ios: [backgroundMode('audio')],
  },
  {use: 'Vibration.vibrate', android: [permission('VIBRATE')]},
  {
    use: 'class SceneDelegate',
    ios: [/UIApplicationSceneManifest[^]*\)\.SceneDelegate</],
  },
  {
    // A restart of the activity would end guidance.
    use: 'runInBackground',
    android: ['density', 'fontScale', 'layoutDirection', 'locale'].map(
      change => new RegExp(`configChanges="[^"]*${change}`),
    ),
  },
  {use: 'requestWhenInUseAuthorization', ios: [reason('LocationWhenInUse')]},
  {use: 'allowsBackgroundLocationUpdates', ios: [backgroundMode('location')]},
];

export function readProject(): Project {
  const sources = [
    ...filesUnder('app/src', /^(?!.*__tests__).*\.tsx?$/),
    ...filesUnder('app/ios/Navmap', /\.(mm|swift)$/),
  ];
  return {
    code: sources.map(read).join('\n'),
    manifest: read('app/android/app/src/main/AndroidManifest.xml'),
    infoPlist: read('app/ios/Navmap/Info.plist'),
  };
}

export function permissionProblems({code, manifest, infoPlist}: Project) {
  const obliged = OBLIGATIONS.filter(({use}) => code.includes(use));
  const serviceTypes = captures(
    captures(code, /foregroundServiceType:([^}]*)/g).join(),
    /'(\w+)'/g,
  );
  const android = [
    ...captures(code, /\bPERMISSIONS\.(\w+)/g).map(permission),
    ...serviceTypes.flatMap(type => [
      new RegExp(`foregroundServiceType="[^"]*${type}`),
      permission(
        `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
      ),
    ]),
    ...obliged.flatMap(obligation => obligation.android ?? []),
  ];
  const ios = obliged.flatMap(obligation => obligation.ios ?? []);
  const lacking = (name: string, text: string, patterns: RegExp[]) =>
    patterns
      .filter(pattern => !pattern.test(text))
      .map(pattern => `${name} lacks ${pattern.source}`);
  return [
    ...lacking('AndroidManifest.xml', manifest, android),
    ...lacking('Info.plist', infoPlist, ios),
  ];
}

const GRADLE = 'app/android/app/build.gradle';
const XCODE = 'app/ios/Navmap.xcodeproj/project.pbxproj';

/** The projects name hoisted packages by path, which a new install could move. */
export function pathProblems(): string[] {
  const paths = [
    ['app/android', 'app/android/settings.gradle', /["'](\.\.\/[^"']+)/g],
    ['app/android/app', GRADLE, /file\("(\.\.\/[^"]+)/g],
    ['.', GRADLE, /"\$workspace\/([^"]+)/g],
    ['node_modules', GRADLE, /"\$nodeModules\/([^"%]+)/g],
    ['app/ios', 'app/ios/Podfile', /:path => '([^']+)/g],
    ['app/ios', XCODE, /path = "?((?:\.\.|Navmap)\/[^";]+)/g],
  ] as const;
  return paths.flatMap(([folder, file, pattern]) =>
    captures(read(file), pattern)
      .filter(target => !existsSync(inRoot(folder, target)))
      .map(target => `${file} names ${target}, which is not there`),
  );
}

/** React Native's bundle task watches only the scripts in app/. The lockfile stands for the packages. */
export function bundleInputProblems(sources: string[]): string[] {
  const declared = captures(read(GRADLE), /"\$workspace\/([^"]+)"/g);
  const isWatched = (file: string) =>
    /(^|\/)node_modules\/|^app\/.*\.[jt]sx?$/.test(file) ||
    declared.some(input => `${file}/`.startsWith(`${input}/`));
  return sources
    .filter(source => existsSync(source))
    .map(source => path.relative(inRoot(), source))
    .filter(file => !isWatched(file))
    .map(file => `${GRADLE} does not declare ${file} as an input`);
}

export function fontProblems(): string[] {
  const {font} = JSON.parse(read('app/src/constant/tokens.json'));
  return [GRADLE, XCODE, 'app/ios/Navmap/Info.plist'].flatMap(file =>
    Object.values(font)
      .filter(name => !read(file).includes(`${name}.otf`))
      .map(name => `${file} lacks the font ${name}`),
  );
}
