import {previewProblems} from '../bundles';
import {
  bundleInputProblems,
  permissionProblems,
  readProject,
} from '../declarations';
import {linkingProblems} from '../linking';
import {inRoot} from '../project';

const project = readProject();
const iosBundle = (...sources: string[]) => ({
  platform: 'ios' as const,
  file: '',
  sources,
});

test('Every permission that the code asks for is declared', () => {
  expect(permissionProblems(project)).toEqual([]);
});

test.each([
  ['manifest', 'ACCESS_FINE_LOCATION'],
  ['manifest', 'BLUETOOTH_CONNECT'],
  ['manifest', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'],
  ['manifest', 'WAKE_LOCK'],
  ['manifest', 'POST_NOTIFICATIONS'],
  ['manifest', 'VIBRATE'],
  ['manifest', 'fontScale'],
  ['infoPlist', 'UIApplicationSceneManifest'],
  ['manifest', 'TTS_SERVICE'],
  ['manifest', 'tools:remove'],
  ['infoPlist', 'NSBluetoothAlwaysUsageDescription'],
  ['infoPlist', 'NSLocationWhenInUseUsageDescription'],
  ['infoPlist', '>audio<'],
  ['infoPlist', '>location<'],
])('A %s without %s is noticed', (file, declaration) => {
  const broken = {...project, [file]: project[file].replace(declaration, '')};
  expect(permissionProblems(broken)).toContainEqual(
    expect.stringContaining(declaration),
  );
});

test('The preview panel in a phone bundle is noticed', () => {
  const bundle = iosBundle('/repo/app/App.tsx', '/repo/app/web/Panel.tsx');
  expect(previewProblems(bundle)).toEqual([
    'The ios bundle holds /repo/app/web/Panel.tsx',
  ]);
});

test('A native library that is bundled but not linked is noticed', () => {
  const bundle = iosBundle(
    '/repo/node_modules/zod/index.js',
    '/repo/node_modules/react-native-sensors/index.js',
  );
  const libraries = {
    'react-native-sensors': {root: '', platforms: {android: {}, ios: null}},
  };
  expect(linkingProblems(bundle, libraries)).toEqual([
    'react-native-sensors is in the ios bundle but is not linked',
  ]);
});

test('A bundled file that Gradle does not watch is noticed', () => {
  const sources = [
    'app/App.tsx',
    'engine/src/index.ts',
    'core/testing/walk.ts',
  ];
  expect(bundleInputProblems(sources.map(file => inRoot(file)))).toEqual([
    expect.stringContaining('core/testing/walk.ts'),
  ]);
});
