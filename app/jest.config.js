const compiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@sayem314',
  'nativewind',
  'polylabel',
  'tinyqueue',
  'robust-predicates',
  'uuid',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: {'\\.[jt]sx?$': ['babel-jest', {cwd: __dirname}]},
  transformIgnorePatterns: [
    `/node_modules/(?!(${compiledPackages.join('|')})/)`,
  ],
  moduleNameMapper: {
    '^@testing/(.*)$': '<rootDir>/testing/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
};
