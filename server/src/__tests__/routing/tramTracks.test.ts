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
const [north, south, middle]: any = [5, -5, 1].map(y => [0, y]);
const northDoor: any = [100, 8];
const notice = '1 crossing of tram or railway tracks';

describe('tracks that run along a street', () => {
  test.each([blind, wheel])('are told with a change of side', go => {
    const route = go({ways: inMarkt}, {from: south, to: northDoor});
    expect(middleOf(route)[0]).toBe(
      'Turn left about 90 degrees and cross Markt and tram tracks, with no mapped crossing',
    );
    expect(route.notices).toContain(notice);
  });

  test.each([
    [
      south,
      [signals],
      'Cross to the left side of Markt over tram tracks at signals, then continue straight',
    ],
    [
      middle,
      [signals],
      'If you are on the right side of Markt, cross to its left side over tram tracks at signals. Either way, continue straight',
    ],
    [
      middle,
      [],
      'Turn left about 90 degrees. If you are on the right side of Markt, you cross it over tram tracks, with no mapped crossing',
    ],
  ])('are told from %j with %j', (from, nodes, told) => {
    expect(
      middleOf(blind({nodes, ways: inMarkt}, {from, to: northDoor})),
    ).toContain(told);
  });

  test('are not told to someone who stays on one side and crosses a side street', () => {
    const ways = [...inMarkt, street('Kiln Row', [40, 0], [40, 1], [40, 50])];
    const route = blind({ways}, {from: north, to: northDoor});
    expect(middleOf(route)[0]).toBe(
      'Continue straight and cross Kiln Row at the junction',
    );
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
