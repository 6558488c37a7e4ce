import {
  distanceM,
  fromLngLat,
  routeRefusalSchema,
  routeSchema,
} from '@navmap/core';
import {createRouter} from '@navmap/engine';
import fc from 'fast-check';

import {describeWithRealData, realFile} from '../realData';
import {buildOsmCity} from '../../import/osm/buildOsmCity';
import {readOsm} from '../../import/osm/readOsm';
import {buildNetwork} from '../../import/network/buildNetwork';

async function load(file: string) {
  const extract = await readOsm(realFile(file));
  const {info, records} = buildOsmCity(extract, {});
  const network = buildNetwork(extract);
  return {
    info,
    records,
    route: createRouter(network, records, info.bounds).route as (
      request,
    ) => any,
  };
}

describeWithRealData('from the Markt in Aachen', () => {
  let city: Awaited<ReturnType<typeof load>>;
  beforeAll(async () => {
    city = await load('aachen-centre.osm.pbf');
  });
  const to = (entranceId: string, profile = 'wheelchair') =>
    city.route({origin: {lat: 50.776593, lng: 6.0837}, entranceId, profile});

  test.each([
    ['Theater Aachen', 'n2296517386', 620, 'n979263094'],
    ['Hauptgebäude', 'n986685650', 737, 'n820860469'],
    ['Couvenhalle', 'n915325191', 555, 'n820866194'],
  ])(
    'a wheelchair reaches the accessible door of %s, and is offered it at the other',
    (placeName, open, lengthM, stepped) => {
      const route = to(open);
      expect(route.placeName).toBe(placeName);
      expect(Math.abs(route.distanceM / lengthM - 1)).toBeLessThan(0.1);
      const refusal = to(stepped);
      expect(refusal.code).toBe('no_step_free_route');
      expect(refusal.otherEntrances[0].id).toBe(open);
      expect(to(stepped, 'walk_blind').entranceId).toBe(stepped);
    },
  );

  test('a blind traveller, whose side of Hartmannstraße is not known, hears of the crossing at its end', () => {
    const {steps} = to('n2296517386', 'walk_blind');
    expect(steps.find(step => step.kind === 'crossing').instruction).toBe(
      'Turn right about 100 degrees onto Kapuzinergraben. If you are on the left side of Hartmannstraße, you cross it at the junction',
    );
  });

  test('the town hall door on its landing is not reached across the square whose corner it also is', () => {
    const request = {
      origin: {lat: 50.7762966, lng: 6.0839152},
      entranceId: 'n824119079',
    };
    expect(city.route({...request, profile: 'wheelchair'}).code).toBe(
      'no_step_free_route',
    );
    expect(
      city.route({...request, profile: 'walk_blind'}).steps.map(s => s.kind),
    ).toContain('stairs');
  });

  test('98% of the mapped doors can be walked to', () => {
    const ids = [
      ...new Set(
        city.records.entrances
          .filter(({id}) => /^n\d+$/.test(id))
          .map(({id}) => id),
      ),
    ];
    const sample = ids.filter((_, i) => i % 3 === 0);
    expect(
      sample.filter(id => to(id, 'walk_blind').path).length / sample.length,
    ).toBeGreaterThan(0.98);
  });
});

describeWithRealData('around Zurich main station', () => {
  test('every answer fits the contract, and every door that a refusal offers can be reached', async () => {
    const {info, records, route} = await load('zurich-hb.osm.pbf');
    const [west, south, east, north] = info.bounds;
    const within = (low: number, high: number) =>
      fc.nat(1000).map(n => low + ((high - low) * n) / 1000);
    const requests = fc.record({
      origin: fc.record({
        lat: within(south, north),
        lng: within(west, east),
        floor: fc.constantFrom(undefined, undefined, -2, -1, 0, 1),
      }),
      entranceId: fc.constantFrom(...records.entrances.map(({id}) => id)),
      profile: fc.constantFrom('wheelchair', 'walk_blind'),
    });
    fc.assert(
      fc.property(requests, request => {
        const answer = route(request);
        if (answer.code) {
          routeRefusalSchema.parse(answer);
          for (const {id, placeId} of [
            ...(answer.otherEntrances ?? []),
            answer.alternative?.entrance ?? [],
          ].flat()) {
            expect(
              route({...request, entranceId: id, placeId}).code,
            ).toBeUndefined();
          }
          return;
        }
        const {
          steps,
          path,
          entrance,
          distanceM: totalM,
        } = routeSchema.parse(answer);
        const indices = steps.map(step => step.pathIndex);
        expect(indices).toEqual(indices.toSorted((a, b) => a - b));
        expect(indices.at(-1)).toBe(path.length - 1);
        expect(distanceM(fromLngLat(path.at(-1)!), entrance)).toBeLessThan(
          0.02,
        );
        expect(
          Math.abs(
            steps.reduce((sum, step) => sum + step.distanceM, 0) - totalM,
          ),
        ).toBeLessThan(2);
        expect(steps.map(step => step.instruction).join()).not.toMatch(
          /safe|undefined|null|NaN| {2}|\.,/,
        );
      }),
      {seed: 4, numRuns: 600},
    );
  });
});

describeWithRealData('below Zurich main station', () => {
  test('the top of the stairs, which is also a node of the hall below, is no way down for a wheelchair', async () => {
    const {route} = await load('zurich-hb.osm.pbf');
    expect(
      route({
        origin: {lat: 47.3773934, lng: 8.5397425},
        entranceId: 'n4424939142-door',
        profile: 'wheelchair',
      }).code,
    ).toBe('no_step_free_route');
  });
});
