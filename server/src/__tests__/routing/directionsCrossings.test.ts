import {node, path, street, way} from './tinyMap';
import {blind, middleOf, wheel} from './tinyRouter';

describe('crossings', () => {
  const millLane = street('Mill Lane', [50, -50], [50, 0], [50, 50]);
  const over = (tags, ...kerbs) => ({
    nodes: [node([50, 0], tags), ...kerbs],
    ways: [
      millLane,
      path([0, 0], [45, 0]),
      way({highway: 'footway', footway: 'crossing'}, [45, 0], [50, 0], [55, 0]),
      path([55, 0], [100, 0]),
    ],
  });

  test.each([
    [
      {crossing: 'traffic_signals', 'traffic_signals:sound': 'yes'},
      'signals with sound',
    ],
    [{crossing: 'traffic_signals'}, 'signals'],
    [{crossing: 'uncontrolled', crossing_ref: 'zebra'}, 'a zebra crossing'],
    [{crossing: 'marked'}, 'a marked crossing'],
    [
      {crossing: 'uncontrolled', 'crossing:markings': 'no'},
      'an unmarked crossing',
    ],
    [{}, 'a crossing of unknown kind'],
  ])('tagged %j name the street and the kind, at the kerb', (tags, kind) => {
    for (const route of [wheel, blind].map(go =>
      go(over({highway: 'crossing', ...tags})),
    )) {
      expect(route.steps[0].distanceM).toBe(45);
      expect(route.steps[1]).toMatchObject({
        kind: 'crossing',
        instruction: `Continue straight and cross Mill Lane at ${kind}`,
        brief: expect.stringMatching(/^Crossing ahead: Mill Lane, /),
      });
    }
  });

  test('have kerbs of unknown height unless both are mapped', () => {
    const notice = '1 crossing with kerbs of unknown height';
    const [near, far] = [45, 55].map(x => node([x, 0], {kerb: 'lowered'}));
    const tags = {highway: 'crossing'};
    expect(wheel(over(tags)).notices).toContain(notice);
    expect(wheel(over(tags, near)).notices).toContain(notice);
    expect(wheel(over(tags, near, far)).notices).not.toContain(notice);
    expect(wheel(over({...tags, kerb: 'flush'})).notices).not.toContain(notice);
  });

  test.each([
    ['shares a node with', path([0, 0], [50, 0], [100, 0])],
    ['is merely drawn over', path([0, 0], [100, 0])],
  ])('are told before the road where an untagged path %s it', (_, footway) => {
    const {steps} = blind({ways: [millLane, footway]});
    expect(steps.slice(1, -1).map(step => step.instruction)).toEqual([
      'Continue straight and cross Mill Lane, with no mapped crossing',
    ]);
    expect(steps[0].distanceM).toBe(45);
  });

  test('are not told for a road under a bridge, nor for a crossing that is passed by', () => {
    expect(
      middleOf(
        blind({
          ways: [
            millLane,
            way({highway: 'footway', bridge: 'yes'}, [10, 0], [90, 0]),
            path([0, 0], [10, 0]),
            path([90, 0], [100, 0]),
          ],
        }),
      ),
    ).toEqual([]);
    expect(
      middleOf(
        blind(over({highway: 'crossing'}), {from: [50, -50], to: [50, 50]}),
      ),
    ).toEqual([]);
  });

  test('take a turn at the kerb into the same instruction', () => {
    const {nodes, ways} = over({highway: 'crossing', crossing: 'zebra'});
    expect(
      middleOf(
        blind(
          {nodes, ways: [...ways, path([45, 40], [45, 0])]},
          {from: [45, 40]},
        ),
      ),
    ).toEqual([
      'Turn left about 90 degrees and cross Mill Lane at a zebra crossing',
    ]);
  });

  test('of two carriageways and tracks are one, and promise only what both parts have', () => {
    const signals = {highway: 'crossing', crossing: 'traffic_signals'};
    const map = {
      nodes: [
        node([45, 0], {...signals, 'traffic_signals:sound': 'yes'}),
        node([57, 0], signals),
      ],
      ways: [
        ...[45, 57].map(x => street('Ring', [x, -50], [x, 0], [x, 50])),
        way({railway: 'tram'}, [51, -50], [51, 50]),
        path([0, 0], [40, 0], [45, 0], [57, 0], [100, 0]),
      ],
    };
    expect(middleOf(blind(map))).toEqual([
      'Continue straight and cross Ring and tram tracks in 2 parts at signals',
    ]);
  });

  test('are told for a service road to a blind traveller alone', () => {
    const ways = [
      way({highway: 'service'}, [50, -50], [50, 0], [50, 50]),
      path([0, 0], [50, 0], [100, 0]),
    ];
    expect(middleOf(blind({ways}))).toEqual([
      'Continue straight and cross the service road',
    ]);
    expect(middleOf(wheel({ways}))).toEqual([]);
  });

  describe('have a cue at the kerb', () => {
    const aided = {
      highway: 'crossing',
      crossing: 'traffic_signals',
      button_operated: 'yes',
      'traffic_signals:vibration': 'yes',
      tactile_paving: 'yes',
      'crossing:island': 'yes',
    };

    test('with the street, the kind and what helps', () => {
      expect(blind(over(aided)).steps[1]).toMatchObject({
        brief:
          'Crossing ahead: Mill Lane, signals. Push button, vibration, tactile paving. Island',
        crossing: {
          names: ['Mill Lane'],
          kind: 'signals',
          button: true,
          vibration: true,
          tactile: true,
          island: true,
          endIndex: 3,
        },
      });
    });

    test("that gives a wheelchair the kerb's height", () => {
      const kerbs = [45, 55].map(x =>
        node([x, 0], {kerb: 'lowered', 'kerb:height': '0.02'}),
      );
      expect(wheel(over(aided)).steps[1].brief).toBe(
        "Crossing ahead: Mill Lane, signals. Push button. Island. The kerb's height is not known",
      );
      expect(wheel(over(aided, ...kerbs)).steps[1].brief).toMatch(
        /A kerb of 2 centimetres$/,
      );
    });

    test.each([
      // The cars drive north.
      [[0, 0], [100, 0], 'right'],
      [[100, 0], [0, 0], 'left'],
    ])(
      'that tells one-way traffic, from %j to %j',
      (from: any, to: any, hand) => {
        const map = over({highway: 'crossing', crossing: 'unmarked'});
        map.ways[0] = {...millLane, tags: {...millLane.tags, oneway: 'yes'}};
        expect(blind(map, {from, to}).steps[1].brief).toBe(
          `Crossing ahead: Mill Lane, unmarked. One-way, cars from the ${hand}`,
        );
      },
    );
  });
});
