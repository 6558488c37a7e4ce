import {ACROSS, KERB_CUE, routeThrough, street, turn, Walker} from './routes';

describe('a crossing', () => {
  test('is announced, cued at the kerb, felt, and confirmed only on its far side', () => {
    const trip = new Walker(ACROSS).walkTo(100).stay(60);
    expect(trip.texts.slice(-2)).toEqual([
      'In 30 metres, cross Ring at signals.',
      `${KERB_CUE}.`,
    ]);
    expect(trip.during(() => trip.walkTo(113))).toEqual([]);
    expect(trip.during(() => trip.walkTo(130))).toEqual([
      'Now on Mill Row, with the traffic on your right. Continue for 200 metres, then turn left.',
    ]);
    trip.walkTo().stay(5);
    expect(trip.felt.map(({cue}) => cue)).toEqual([
      'crossing',
      'turn',
      'arrival',
    ]);
  });

  test.each([100, 105])(
    'Repeat at the kerb gives what helps there, with the fix at %i m',
    fixM => {
      const trip = new Walker(ACROSS).walkTo(fixM).stay(9);
      expect(trip.during(() => trip.send({type: 'repeat'}))).toEqual([
        expect.stringMatching(`^${KERB_CUE}`),
      ]);
    },
  );
});

describe('what follows at once', () => {
  const crossing = (name: string, endIndex: number) => ({
    kind: 'crossing',
    instruction: `Cross ${name}`,
    brief: `Crossing ahead: ${name}`,
    crossing: {names: [name], road: 'road', kind: 'zebra', endIndex},
    ...street(`Beyond ${name}`, -1),
  });
  const stairs = {
    kind: 'stairs',
    instruction: 'Take the stairs up',
    brief: 'Take the stairs',
    climb: {by: 'stairs', endIndex: 2},
  };

  test.each([
    ['Once across, turn left.', crossing('Ring', 2)],
    ['After the stairs, turn left.', stairs],
  ])('is cued as "%s", never as a turn to make now', (cue, step: any) => {
    const route = routeThrough([
      [0, 0],
      [0, 60, step],
      [0, 72, turn('left', 'Ring')],
      [-60, 72],
    ]);
    expect(new Walker(route).walkTo(72).texts.at(-1)).toBe(cue);
  });

  const wordy = (name: string, endIndex: number) => ({
    ...crossing(name, endIndex),
    instruction: `Continue straight and cross ${name} and tram tracks at signals with sound, towards the station`,
    brief: `Crossing ahead: ${name}, signals with sound. Push button, tactile paving. Tram tracks, cycle lane. One-way, cars from the left`,
  });
  const threeRoads = routeThrough([
    [0, 0],
    [0, 100, wordy('Ring', 2)],
    [0, 104, wordy('Quay', 3)],
    [0, 108, wordy('Dock', 4)],
    [0, 112, turn('left', 'Mill Row')],
    [-90, 112],
  ] as any);

  test('a run of crossings is told before the first kerb, where there is time', () => {
    const trip = new Walker(threeRoads, {announceDistanceM: 50}).walkTo(90);
    expect(trip.texts.join()).toMatch(/Ring.*Quay.*Dock.*Mill Row/);
    expect(trip.walkTo(97).texts.at(-1)).toMatch(/^Crossing ahead: Ring/);
  });

  test('the rest of a run does not hold up the cue at the first kerb', () => {
    const trip = new Walker(threeRoads, {announceDistanceM: 20}).walkTo(97);
    expect(trip.texts.at(-1)).toMatch(/^Crossing ahead: Ring/);
  });

  test('a step that goes by during a slow voice is still told, but not as a command', () => {
    const speechMs = (text: string) => 170 * text.length;
    const trip = new Walker(threeRoads, {announceDistanceM: 10, speechMs});
    expect(trip.walkTo().texts.filter(text => /Mill Row/.test(text))).toEqual([
      'You seem to be past this step: turn left about 90 degrees onto Mill Row.',
    ]);
  });

  test('a second road, told on the way to it, gets the distance that is left', () => {
    const route = routeThrough([
      [0, 0],
      [0, 100, wordy('Ring', 2)],
      [0, 106],
      [0, 114, wordy('Quay', 4)],
      [0, 120],
      [0, 200],
    ] as any);
    const trip = new Walker(route, {announceDistanceM: 10}).walkTo(108);
    expect(trip.texts.at(-1)).toMatch(/^Then after 10 metres, .* Quay/);
  });

  test('a first road is not confirmed while she is in a second', () => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 60, crossing('Ring', 2)],
        [0, 68],
        [0, 74, crossing('Quay', 4)],
        [0, 90],
        [0, 200],
      ] as any,
      {profile: 'walk_blind'},
    );
    const {texts} = new Walker(route).walkTo();
    expect(texts.filter(text => text.startsWith('Now on'))).toEqual([
      expect.stringContaining('Beyond Quay'),
    ]);
  });

  test('on a short leg, the street is confirmed before the next step is announced', () => {
    const route = routeThrough(
      [
        [0, 0],
        [0, 60, crossing('Ring', 2)],
        [0, 68],
        [0, 96, turn('left', 'Quay')],
        [-60, 96],
      ] as any,
      {profile: 'walk_blind'},
    );
    const trip = new Walker(route).walkTo(62);
    expect(trip.during(() => trip.walkTo(85))).toEqual([
      'Now on Beyond Ring, with the traffic on your right.',
      'In 20 metres, turn left about 90 degrees onto Quay.',
    ]);
  });
});
