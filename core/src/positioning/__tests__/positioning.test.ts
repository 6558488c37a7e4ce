import {advancePositioning, beaconToAnnounce, UNLOCATED} from '..';

const beaconOn = (floor: number) => ({
  id: `uuid:1:${floor}`,
  placeId: 'library',
  floor,
  announceText: `Lift lobby, floor ${floor}`,
  lat: 1,
  lng: floor,
});
const [GROUND, FIRST] = [beaconOn(0), beaconOn(1)];

const fix = (second: number, lat = 2) => ({
  type: 'fix',
  fix: {lat, lng: 2, accuracyM: 8, at: second * 1000},
  at: second * 1000,
});
const sight = (second: number, beacon, distanceM: number) => ({
  type: 'beacon',
  beacon,
  distanceM,
  at: second * 1000,
});
const tick = (second: number) => ({type: 'tick', at: second * 1000});
const after = (...events) => events.reduce(advancePositioning, UNLOCATED);

describe('the position', () => {
  test('is a beacon within 5 m, whatever the satellites say', () => {
    expect(after(fix(0), sight(1, GROUND, 4.5), fix(2)).position).toMatchObject(
      {source: 'beacon', lat: 1, lng: 0, floor: 0},
    );
  });

  test('is GNSS beyond that, with the floor of the nearest beacon', () => {
    expect(after(fix(0), sight(1, FIRST, 8)).position).toMatchObject({
      source: 'gnss',
      lat: 2,
      floor: 1,
      beacon: FIRST,
    });
  });

  test('stays with a beacon through one weak reading', () => {
    expect(
      after(fix(0), sight(1, GROUND, 3), fix(1), sight(2, GROUND, 9)).position
        .source,
    ).toBe('beacon');
  });

  test('goes to the fix that was overruled once the beacon falls silent', () => {
    expect(
      after(sight(0, GROUND, 2), fix(1, 3), tick(6)).position,
    ).toMatchObject({source: 'gnss', lat: 3, beacon: null});
  });

  test('does not jump back to a fix from before the beacon', () => {
    expect(
      after(fix(0), sight(60, GROUND, 2), tick(70)).position,
    ).toMatchObject({lat: 1, at: 60_000});
  });

  test('is a farther beacon, with its distance as the accuracy, when there is nothing else', () => {
    expect(after(sight(0, GROUND, 14)).position).toMatchObject({
      source: 'beacon',
      accuracyM: 14,
    });
  });
});

describe('the floor', () => {
  const second = (at: number, groundM: number, firstM: number) => [
    sight(at, GROUND, groundM),
    sight(at, FIRST, firstM),
  ];

  test('does not flicker when a beacon is heard through the ceiling', () => {
    let state = UNLOCATED;
    for (let at = 0; at < 30; at++) {
      state = second(at, 4, at % 4 === 3 ? 0.5 : 5).reduce(
        advancePositioning,
        state,
      );
      expect(state.position).toMatchObject({floor: 0, beacon: GROUND});
    }
  });

  test('changes once another floor has been nearest for 3 seconds', () => {
    const upstairs = [10, 11, 12, 13].map(at => sight(at, FIRST, 2));
    expect(
      after(sight(0, GROUND, 2), ...upstairs.slice(0, 3)).position.floor,
    ).toBe(0);
    expect(after(sight(0, GROUND, 2), ...upstairs).position.floor).toBe(1);
  });

  test('is unknown half a minute after the last beacon', () => {
    expect(after(sight(0, FIRST, 2), fix(20)).position.floor).toBe(1);
    expect(after(sight(0, FIRST, 2), fix(31)).position.floor).toBeNull();
  });
});

describe('a beacon announcement', () => {
  const near = after(sight(0, GROUND, 3));

  test('comes at most once in 60 seconds for each beacon', () => {
    const announced = new Map([[GROUND.id, 0]]);
    expect(beaconToAnnounce(near, announced, 59_999)).toBeNull();
    expect(beaconToAnnounce(near, announced, 60_000)).toBe(GROUND);
    expect(beaconToAnnounce(after(sight(0, FIRST, 3)), announced, 0)).toBe(
      FIRST,
    );
  });

  test('is not made from far away', () => {
    expect(
      beaconToAnnounce(after(sight(0, GROUND, 25)), new Map(), 0),
    ).toBeNull();
  });
});
