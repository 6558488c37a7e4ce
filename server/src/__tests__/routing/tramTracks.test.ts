import {node, path, street, way} from './tinyMap';
import {blind, middleOf, wheel} from './tinyRouter';

// Markt runs east along y = 0, so its left side is the north.
const line: any = [-50, 0, 20, 40, 100, 150].map(x => [x, 0]);
const markt = street('Markt', ...line);
const tram = (y, tags = {}) =>
  way({railway: 'tram', ...tags}, [-50, y], [150, y]);
const inMarkt = [markt, tram(1.5), tram(-1.5)];
const signals = node([20, 0], {
  highway: 'crossing',
  crossing: 'traffic_signals',
});
const [north, south]: any = [5, -5].map(y => [0, y]);
const northDoor: any = [100, 8];
const notice = '1 crossing of tram or railway tracks';

describe('tracks that run along a street', () => {
  test.each([blind, wheel])('are told with a change of side', go => {
    const route = go(
      {nodes: [signals], ways: inMarkt},
      {from: south, to: northDoor},
    );
    expect(route.steps[1].instruction).toMatch(
      /^Cross to the left side of Markt over tram tracks at signals/,
    );
    expect(route.steps[1].brief).toMatch(
      /^Crossing on your left: Markt, signals. Tram tracks/,
    );
    expect(route.notices).toContain(notice);
  });

  test('are not told to someone who stays on one side and crosses a side street', () => {
    const ways = [...inMarkt, street('Kiln Row', [40, 0], [40, 1], [40, 50])];
    const route = blind({ways}, {from: north, to: northDoor});
    expect(middleOf(route)[0]).toMatch(/^Continue straight and cross Kiln Row/);
    expect(JSON.stringify(route)).not.toContain('tracks');
  });

  test.each([
    ['in a tunnel', tram(0, {tunnel: 'yes', layer: '-1'})],
    ['beyond the door', tram(12)],
  ])('are not told where they lie %s', (_, tracks) => {
    const route = blind({ways: [markt, tracks]}, {from: south, to: northDoor});
    expect(JSON.stringify(route)).not.toContain('tracks');
  });
});

describe.each([blind, wheel])('tracks beside the way', go => {
  test.each([
    [markt, 'Markt'],
    [path(...line), 'the path towards Library'],
  ])('are told where they lie between the start and %j', (own, name) => {
    const route = go({ways: [own, tram(7)]}, {from: [0, 10]});
    expect(middleOf(route)).toEqual([
      `You may have to cross tram tracks to reach ${name}`,
    ]);
    expect(route.notices).toContain(notice);
  });

  test('are told where they lie before the door', () => {
    const route = go({ways: [path(...line), tram(4)]}, {to: northDoor});
    expect(middleOf(route)).toEqual([
      'Turn left about 90 degrees and cross the tram tracks, towards Library',
      'Continue straight for the last 8 metres to Library. This stretch is unmapped',
    ]);
    expect(route.notices).toContain(notice);
  });
});
