// These ship as ES modules only, so Jest has to compile them.
const esmPackages = [
  'flatbush',
  'flatqueue',
  'pbf',
  'geojson-vt',
  '@maplibre',
  '@mapbox',
  'fastify-type-provider-zod',
  'content-disposition',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: [
        'core',
        'engine',
        'server',
        'sample-town',
        'bench',
        'scripts',
      ].map(folder => `<rootDir>/${folder}`),
      testMatch: ['**/*.test.ts'],
      transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
      transformIgnorePatterns: [
        `/node_modules/(?!(${esmPackages.join('|')})/)`,
      ],
    },
    '<rootDir>/app',
  ],
};
