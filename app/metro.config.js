const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const workspace = folder => path.join(__dirname, '..', folder);

module.exports = withNativeWind(
  mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [
      workspace('core'),
      workspace('engine'),
      workspace('node_modules'),
    ],
  }),
  {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // It would rewrite tsconfig.json, which already has NativeWind's types.
    disableTypeScriptGeneration: true,
  },
);
