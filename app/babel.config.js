module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias: {'@': './src'}, cwd: __dirname}],
    './babel.inlineIcons.js',
    'react-native-paper/babel',
  ],
};
