import {distanceM, type Route} from '@navmap/core';
import {aRoute, CENTRE, LEVEL_DOOR, spot} from '@testing/fixtures';
import {loadOnPhone} from '@testing/openOnPhone';

const LEG_M = 60;
const STRIDE_M = 3;
const STREETS = ['Alder Way', 'Birch Way', 'Cedar Way'];

/** North, east, north and east again. */
const spotAfter = (metres: number) => {
  const onLeg = (leg: number) =>
    Math.max(0, Math.min(LEG_M, metres - leg * LEG_M));
  return spot(onLeg(1) + onLeg(3), onLeg(0) + onLeg(2));
};
const CORNERS = [0, 1, 2, 3, 4].map(leg => spotAfter(leg * LEG_M));
const DOOR = {...LEVEL_DOOR, ...CORNERS[4]};

function zigzag(): Route {
  const route = aRoute(CENTRE, DOOR, 'blind');
  const [depart, turn, arrive] = route.steps;
  const turns = STREETS.map((street, index) => {
    const brief = index === 1 ? 'Turn left' : 'Turn right';
    const instruction = `${brief} about 90 degrees onto ${street}`;
    const turnAngleDeg = index === 1 ? -90 : 90;
    return {...turn, street, brief, instruction, turnAngleDeg};
  });
  return {
    ...route,
    path: CORNERS.map(({lat, lng}) => [lng, lat]),
    pathFloors: CORNERS.map(() => null),
    steps: [depart, ...turns, arrive].map((step, pathIndex) => ({
      ...step,
      ...CORNERS[pathIndex],
      pathIndex,
      distanceM: distanceM(CORNERS[pathIndex], CORNERS[pathIndex + 1] ?? DOOR),
    })),
  };
}

describe.each(['android', 'ios'] as const)(
  'On a locked %s phone, with the screen reader on and timers frozen',
  os => {
    let app: ReturnType<typeof loadOnPhone>;
    beforeAll(() => void (app = loadOnPhone(os)));
    afterEach(() => app.close());

    async function setOff() {
      const backend = await app.open({entrances: [DOOR]});
      backend.answers.route = async () => zigzag();
      await app.pressEach(/^Search/, /^City Library/, /^Go/, /^Show route/);
      await app.pressEach(/^Start navigation/);
      await app.stand(3);
      await app.lock();
    }

    /** Nothing but fixes and the ends of sentences reaches the app. */
    async function walk(fromM: number, toM: number) {
      app.heard.length = 0;
      for (let metres = fromM; metres <= toM; metres += STRIDE_M) {
        await app.second({at: spotAfter(metres)});
      }
      return app.heard.join(' ');
    }

    async function waitWithNoFix(seconds: number) {
      app.heard.length = 0;
      for (let count = 0; count < seconds; count++) {
        await app.second({beat: true});
      }
      return app.heard.join(' ');
    }

    test('Every turn is heard before its corner, and then the arrival', async () => {
      await setOff();
      for (const [leg, street] of STREETS.entries()) {
        expect(await walk(leg * LEG_M, (leg + 1) * LEG_M)).toContain(street);
      }
      await walk(3 * LEG_M, 4 * LEG_M);
      await app.stand(20, DOOR);
      expect(app.heard.join(' ')).toMatch(/arrived/i);
      await waitWithNoFix(30);
      expect(app.phone.service.types).toBeNull();
      expect(app.phone.coreLocation.runsInBackground).toBe(false);
    });

    test('A turn that was lost to a call is heard after it', async () => {
      await setOff();
      await walk(0, 15);
      app.phone.system.inCall = true;
      await walk(15, 36);
      await app.stand(10, spotAfter(36));
      expect(app.heard).toEqual([]);
      app.phone.system.inCall = false;
      // She stands, so that no later prompt falls due.
      await app.stand(20, spotAfter(36));
      expect(app.heard.join(' ')).toContain(STREETS[0]);
    });

    test('A withdrawn permission is told, and guidance goes on once it is back', async () => {
      await setOff();
      await walk(0, 15);
      app.phone.allows.location = false;
      app.act(() => app.phone.gnss.fail(1));
      expect(await waitWithNoFix(20)).toMatch(/location/i);
      app.phone.allows.location = true;
      await waitWithNoFix(6);
      expect(await walk(15, LEG_M)).toContain(STREETS[0]);
    });

    test('A signal that is lost without a word is told', async () => {
      await setOff();
      await walk(0, 15);
      expect(await waitWithNoFix(40)).toMatch(/signal|position/i);
    });

    test('A watched bus is announced as it nears, with its page closed', async () => {
      const line = {lineId: 'L7', lineName: '7', headsign: 'Harbour'};
      const live = {tripId: 't1', source: 'live', ageS: 0, stale: false};
      const busAt = (stopsAway: number) => [
        {...line, ...live, access: 'unknown', stopsAway, etaS: 60 * stopsAway},
      ];
      const stop = {...CENTRE, id: 's1', name: 'Market Square', distanceM: 9};
      const backend = await app.open({
        stops: [
          {
            ...stop,
            access: 'unknown',
            lineNames: ['7'],
            headsigns: ['Harbour'],
          },
        ],
        arrivals: busAt(5),
      });
      await app.pressEach(/^Bus/, /^Market Square/, /^Watch/, /^Back/);
      await app.stand(10);
      await app.lock();
      expect(await waitWithNoFix(15)).toBe('');
      backend.data.arrivals = busAt(2);
      expect(await waitWithNoFix(20)).toMatch(/2 stops/);
      backend.network.offline = true;
      expect(await waitWithNoFix(100)).toMatch(/Live data is lost/);
    });
  },
);
