import {
  distanceM,
  fromLngLat,
  localPlane,
  routeRefusalSchema,
  routeSchema,
} from '@navmap/core';
import {metresToLine} from '@navmap/engine';
import fc from 'fast-check';

import {Trip} from '../../../../engine/src/routing/Trip';
import {describeWithRealData} from '../realData';
import {leastCost} from './plainDijkstra';
import {openRealCity, type RealCity} from './realCity';

const MARKT = {lat: 50.776593, lng: 6.0837};

/** Seeded requests from beside the network, on its floors, to any door. */
function requestsIn({network, records}: RealCity) {
  const plane = localPlane(network.origin);
  const aside = fc.integer({min: -6, max: 6});
  return fc
    .record({
      vertex: fc.noBias(fc.nat(network.vertexX.length - 1)),
      east: aside,
      north: aside,
      door: fc.noBias(fc.nat(records.entrances.length - 1)),
      profile: fc.constantFrom('wheelchair', 'walk_blind'),
    })
    .map(({vertex, east, north, door, profile}): any => ({
      origin: {
        lat: plane.lat(network.vertexY[vertex] + north),
        lng: plane.lng(network.vertexX[vertex] + east),
        floor: Math.round(network.vertexFloor[vertex]) || undefined,
      },
      entranceId: records.entrances[door].id,
      placeId: records.entrances[door].placeId,
      profile,
    }));
}

const anyNeeds = fc.record({
  maxKerbCm: fc.integer({min: 0, max: 15}),
  maxSlopePercent: fc.integer({min: 1, max: 20}),
  minWidthCm: fc.integer({min: 50, max: 200}),
  avoidCobbles: fc.boolean(),
  avoidStairs: fc.boolean(),
});

/** The trip, and the ends by which it may reach its door. Null where either end cannot be joined. */
function setOut({router, records}: RealCity, request) {
  const trip = router.setOut(request);
  const entrance = records.entrances.find(
    ({id, placeId}) => id === request.entranceId && placeId === request.placeId,
  )!;
  const place = records.places.find(({id}) => id === request.placeId)!;
  const approach =
    trip instanceof Trip &&
    trip.approach({place, entrance, facility: null, reachesFacility: false});
  return trip instanceof Trip && typeof approach === 'object'
    ? {trip, approach}
    : null;
}

/** Some vertices of the request's own route, away from both its ends. */
function spotsOnRoute(city: RealCity, request, picks: number[]) {
  const {path = [], pathFloors} = city.route(request);
  const inner = path
    .map((position, i) => ({
      ...fromLngLat(position),
      floor: pathFloors[i] ?? undefined,
    }))
    .filter(spot => distanceM(spot, request.origin) > 10);
  return inner.length === 0
    ? []
    : picks.map(pick => inner[pick % inner.length]);
}

function testProperties(cityOf: () => RealCity) {
  const picks = fc.array(fc.nat(999), {maxLength: 3});

  test('the search finds exactly the cost that plain Dijkstra does, whatever is asked', () => {
    const city = cityOf();
    let compared = 0;
    fc.assert(
      fc.property(
        requestsIn(city),
        fc.option(anyNeeds, {nil: undefined}),
        picks,
        (request, needs, spots) => {
          const both = setOut(city, {
            ...request,
            needs,
            avoid: spotsOnRoute(city, request, spots),
          });
          if (both) {
            compared++;
            expect(both.trip.walkTo(both.approach)?.cost ?? Infinity).toBe(
              leastCost(both.trip, both.approach.ends),
            );
          }
        },
      ),
      {seed: 11, numRuns: 50},
    );
    expect(compared).toBeGreaterThan(25);
  });

  test('between the same ends, a stricter limit never gives a cheaper route', () => {
    const city = cityOf();
    let dearer = 0;
    fc.assert(
      fc.property(
        requestsIn(city),
        anyNeeds,
        anyNeeds,
        (request, needs, other) => {
          const stricter = {
            maxKerbCm: Math.min(needs.maxKerbCm, other.maxKerbCm),
            maxSlopePercent: Math.min(
              needs.maxSlopePercent,
              other.maxSlopePercent,
            ),
            minWidthCm: Math.max(needs.minWidthCm, other.minWidthCm),
            avoidCobbles: needs.avoidCobbles || other.avoidCobbles,
            avoidStairs: needs.avoidStairs || other.avoidStairs,
          };
          const strict = setOut(city, {...request, needs: stricter});
          const loose = city.router.setOut({...request, needs});
          if (strict && loose instanceof Trip) {
            const [strictCost, looseCost] = [
              strict.trip,
              strict.trip.on(loose.footing),
            ].map(trip => trip.walkTo(strict.approach)?.cost ?? Infinity);
            expect(strictCost).toBeGreaterThanOrEqual(looseCost);
            dearer += Number(strictCost > looseCost);
          }
        },
      ),
      {seed: 12, numRuns: 100},
    );
    expect(dearer).toBeGreaterThan(0);
  });

  test('no route passes an avoided spot, or a kerb, slope or width beyond a limit', () => {
    const city = cityOf();
    let detours = 0;
    fc.assert(
      fc.property(
        requestsIn(city),
        anyNeeds,
        picks,
        (request, needs, spots) => {
          const avoid = spotsOnRoute(city, request, spots);
          const {
            path = [],
            pathFloors,
            hazards = [],
          } = city.route({...request, needs, avoid});
          detours += Number(path.length > 0 && avoid.length > 0);
          for (const spot of avoid) {
            const plane = localPlane(spot);
            const line = path.map(([lng, lat]) => ({
              x: plane.x(lng),
              y: plane.y(lat),
            }));
            const passes = line.filter(
              (end, i) =>
                i > 0 &&
                (spot.floor === undefined ||
                  (pathFloors[i] === spot.floor &&
                    pathFloors[i - 1] === spot.floor)) &&
                metresToLine({x: 0, y: 0}, line[i - 1], end) < 1.9,
            );
            expect(passes).toEqual([]);
          }
          const steepest =
            needs.maxSlopePercent < 8.3
              ? needs.maxSlopePercent
              : Math.max(15, needs.maxSlopePercent);
          const beyond = hazards.filter(
            ({kind, cm, percent}) =>
              (kind === 'kerb' && cm > needs.maxKerbCm) ||
              (kind === 'narrow' && cm < needs.minWidthCm) ||
              (kind === 'slope' && percent > steepest),
          );
          expect(beyond).toEqual([]);
        },
      ),
      {seed: 13, numRuns: 120},
    );
    expect(detours).toBeGreaterThan(20);
  });

  test('every answer fits the contract, and all that a refusal offers can be reached', () => {
    const city = cityOf();
    fc.assert(
      fc.property(
        requestsIn(city),
        fc.option(anyNeeds, {nil: undefined, freq: 2}),
        (trip, needs) => {
          const request = {...trip, needs};
          const answer = city.route(request);
          if (answer.code) {
            routeRefusalSchema.parse(answer);
            for (const {id, placeId} of [
              answer.otherEntrances ?? [],
              answer.alternative?.entrance ?? [],
            ].flat()) {
              expect(
                city.route({...request, entranceId: id, placeId}).code,
              ).toBeUndefined();
            }
            if (answer.canGoAnyway) {
              expect(
                city.route({...request, anyway: true}).code,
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
            0.06,
          );
          expect(
            Math.abs(
              steps.reduce((sum, step) => sum + step.distanceM, 0) - totalM,
            ),
          ).toBeLessThan(2);
          expect(steps.map(step => step.instruction).join()).not.toMatch(
            /\bsafe\b|undefined|null|NaN| {2}|\.,/,
          );
        },
      ),
      {seed: 4, numRuns: 200},
    );
  });
}

describeWithRealData('in central Aachen', () => {
  let city: RealCity;
  beforeAll(async () => {
    city = await openRealCity('aachen-centre.osm.pbf');
  });
  const to = (entranceId: string, profile = 'wheelchair', origin = MARKT) =>
    city.route({origin, entranceId, profile});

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

  test('the blind route to the theatre has as many audible signals as the wheelchair route beside it', () => {
    const [blind, wheelchair] = ['walk_blind', 'wheelchair'].map(
      profile =>
        to('n2296517386', profile).steps.filter(
          step => step.crossing?.kind === 'sound',
        ).length,
    );
    expect(blind).toBeGreaterThanOrEqual(Math.max(1, wheelchair));
  });

  test('the town hall door on its landing is not reached across the square whose corner it also is', () => {
    const origin = {lat: 50.7762966, lng: 6.0839152};
    expect(to('n824119079', 'wheelchair', origin)).toMatchObject({
      code: 'no_step_free_route',
      cause: {kind: 'stairs'},
    });
    expect(
      to('n824119079', 'walk_blind', origin).steps.map(step => step.kind),
    ).toContain('stairs');
  });

  test('a start inside a building leaves by its door, and one that is cut off is told where the nearest path is', () => {
    expect(
      to('n2296517386', 'wheelchair', {lat: 50.76673, lng: 6.081658}).start
        .from,
    ).toBe('door');
    expect(
      to('n2296517386', 'wheelchair', {lat: 50.768224, lng: 6.0914844}).cause,
    ).toMatchObject({
      kind: 'start',
      nearestPath: {distanceM: 5},
    });
  });

  test.each(['Stadtbibliothek Aachen', 'Luisenhospital'])(
    '%s by itself means a door that can be reached',
    name => {
      const {id} = city.records.places.find(place =>
        place.name.startsWith(name),
      )!;
      expect(
        city.route({origin: MARKT, placeId: id, profile: 'wheelchair'}).placeId,
      ).toBe(id);
    },
  );

  test('98% of the mapped doors can be walked to', () => {
    const ids = [...new Set(city.records.entrances.map(({id}) => id))].filter(
      (id, i) => /^n\d+$/.test(id) && i % 8 === 0,
    );
    expect(
      ids.filter(id => to(id, 'walk_blind').path).length / ids.length,
    ).toBeGreaterThan(0.98);
  });

  testProperties(() => city);
});

describeWithRealData('around Zurich main station', () => {
  let city: RealCity;
  beforeAll(async () => {
    city = await openRealCity('zurich-hb.osm.pbf');
  });
  const liftsOf = ({steps}) => steps.filter(step => step.kind === 'lift');

  test('a wheelchair goes down by the lift, and not from the top of the stairs, which is also a node of the hall below', () => {
    const route = city.route({
      origin: {lat: 47.3773934, lng: 8.5397425},
      placeId: 'n4424939142',
      profile: 'wheelchair',
    });
    expect(liftsOf(route)).toMatchObject([
      {lat: 47.3774923, lng: 8.5392824, floor: -1},
    ]);
    expect(route.path).not.toContainEqual([8.5391776, 47.377353]);
  });

  test('the toilet on the mezzanine is reached itself, by a lift whose one door is drawn for two floors', () => {
    const origin = {lat: 47.3779, lng: 8.5398};
    const route = city.route({
      origin,
      facilityId: 'n4424615154',
      profile: 'wheelchair',
    });
    expect(route.destination).toMatchObject({facility: {id: 'n4424615154'}});
    expect(route.destination.remainder).toBeUndefined();
    expect(liftsOf(route)).toMatchObject([{floor: -1}]);
    expect(
      city.route({origin, nearest: 'toilet', profile: 'wheelchair'}).distanceM,
    ).toBeLessThanOrEqual(route.distanceM);
  });

  testProperties(() => city);
});
