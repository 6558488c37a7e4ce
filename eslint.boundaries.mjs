// Imports run one way. In each list, a folder may import only the folders that come before it.
// prettier-ignore
const ORDERS = {
  '.': ['core', 'engine', 'server', 'sample-town', 'scripts', 'e2e', 'bench'],
  'core/src': ['geometry', 'contract', 'speech', 'positioning', 'entrances', 'layers', 'radar', 'planning', 'phrases', 'bus', 'guidance'],
  'core/src/phrases': ['places', 'route', 'layers', 'planning', 'guidance', 'bus'],
  'engine/src': ['collections', 'pack', 'geometry', 'places', 'routing'],
  'engine/src/routing': ['rules', 'search', 'ends', 'journey', 'directions'],
  'server/src': ['transit', 'import', 'store', 'accounts', 'updates', 'serving', 'http', 'cli'],
  'server/src/import': ['table', 'osm', 'network', 'gtfs', 'team'],
  'server/src/import/osm': ['vocabulary', 'read', 'indexed', 'places', 'doors', 'addresses', 'facilities'],
  'app/src': ['utils', 'constant', 'atoms', 'device', 'api', 'navigation', 'hooks', 'trip', 'components', 'screens'],
};

const oneWay = Object.entries(ORDERS).flatMap(([root, folders]) =>
  folders.slice(0, -1).map((folder, at) => ({
    target: `${root}/${folder}`,
    from: folders.slice(at + 1).map(later => `${root}/${later}`),
    message: `In ${root}, imports run one way: ${folders.toReversed().join(' → ')}.`,
  })),
);

export const zones = [
  ...oneWay,
  {
    target: ['bench/routes/audit', 'bench/routes/map'],
    from: ['engine', 'server'],
    message:
      'The audit reads the map for itself, so that it shares no mistake with the product.',
  },
];
