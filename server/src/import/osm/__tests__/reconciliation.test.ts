// Each layer is counted again straight from the tags, with none of the importer's rules or geometry.
// Every tagged element must be a facility or have a stated reason not to be, and no facility may be left over.
import {boundsContain, distanceM, type LatLng} from '@navmap/core';

import {describeWithRealData, realFile} from '../../../__tests__/realData';
import {buildOsmCity, type OsmCity} from '../buildOsmCity';
import type {OsmExtract, Tags} from '../extract';
import {readOsm} from '../readOsm';
import {checkRealCity} from './checksOfRealCity';

interface Element {
  id: string;
  tags: Tags;
  nodes: number[];
  points: LatLng[];
}
type Reasons = Record<string, (element: Element) => unknown>;

function elementsOf({nodes, ways, relations}: OsmExtract): Element[] {
  const element = (id: string, tags: Tags, indices: number[]) => {
    const present = indices.filter(index => index >= 0);
    const points = present.map(at => ({
      lat: nodes.lat[at],
      lng: nodes.lng[at],
    }));
    return {id, tags, nodes: present, points};
  };
  const wayNodes = new Map(ways.map(way => [way.id, way.nodes]));
  return [
    ...[...nodes.tags].map(([at, tags]) =>
      element(`n${nodes.id[at]}`, tags, [at]),
    ),
    ...ways.map(way => element(`w${way.id}`, way.tags, way.nodes)),
    ...relations
      .filter(({tags}) => tags.type === 'multipolygon')
      .map(({id, tags, members}) =>
        element(
          `r${id}`,
          tags,
          members.flatMap(member => wayNodes.get(member.id) ?? []),
        ),
      ),
  ];
}

const touch = (a: Element, b: Element) =>
  a.nodes.some(node => b.nodes.includes(node));
const within = (metres: number, a: Element, b: Element) =>
  a.points.some(one => b.points.some(other => distanceM(one, other) <= metres));
const closed = ({tags}: Element) =>
  ['private', 'no', 'delivery'].includes(tags.foot ?? tags.access ?? '');

const EXPECTED = {
  aachen: {
    marked: {tagged: 693, shown: 692, asItsTwin: 1},
    doors: {all: 6401, wrong: 17},
    // One place and its twin both tag the same toilet.
    toilets: {
      facilities: 207,
      tagged: 224,
      imported: 208,
      private: 4,
      noToiletOfNoPlace: 9,
      alsoMapped: 3,
    },
    lifts: {
      facilities: 19,
      tagged: 25,
      imported: 19,
      private: 1,
      inNoPlace: 1,
      outlineOfAnother: 4,
    },
    ramps: {
      facilities: 29,
      tagged: 66,
      imported: 29,
      notForWheelchairs: 24,
      hill: 3,
      sameRamp: 10,
    },
    parking: {
      facilities: 44,
      tagged: 56,
      imported: 44,
      private: 8,
      inPrivateCarPark: 3,
      sameCarPark: 1,
    },
    desks: {facilities: 7, tagged: 7, imported: 7},
    tactile: {
      facilities: 307,
      tagged: 344,
      imported: 307,
      private: 1,
      sameRun: 36,
    },
    entrances: {
      facilities: 79,
      tagged: 106,
      imported: 79,
      private: 14,
      notPublic: 2,
      intoGarageOrToilet: 2,
      ofNoPlace: 9,
    },
  },
  'zurich-hb': {
    marked: {tagged: 202, shown: 202},
    doors: {all: 67, wrong: 0},
    toilets: {facilities: 29, tagged: 32, imported: 29, alsoMapped: 3},
    lifts: {
      facilities: 38,
      tagged: 69,
      imported: 38,
      private: 4,
      outlineOfAnother: 27,
    },
    ramps: {facilities: 3, tagged: 5, imported: 3, notForWheelchairs: 2},
    parking: {facilities: 5, tagged: 5, imported: 5},
    desks: {facilities: 5, tagged: 5, imported: 5},
    tactile: {facilities: 76, tagged: 134, imported: 76, sameRun: 58},
    entrances: {facilities: 3, tagged: 5, imported: 3, ofNoPlace: 2},
  },
};

describeWithRealData.each(Object.entries(EXPECTED))(
  'the layers of %s',
  (city, expected: any) => {
    let extract: OsmExtract;
    let whole: OsmCity;
    let elements: Element[];
    let records: ReturnType<typeof buildOsmCity>['records'];

    beforeAll(async () => {
      extract = await readOsm(realFile(`${city}.osm.pbf`));
      elements = elementsOf(extract);
      whole = buildOsmCity(extract);
      const all = whole.records;
      const isOfAHouse = (id: string) => id.endsWith('-address');
      records = {
        ...all,
        places: all.places.filter(({id}) => !isOfAHouse(id)),
        entrances: all.entrances.filter(({placeId}) => !isOfAHouse(placeId)),
      };
    });

    checkRealCity(() => ({extract, city: whole}), expected);

    const tagged = (test: (tags: Tags) => unknown) =>
      elements.filter(({tags}) => test(tags));
    const isPlace = (id: string) =>
      records.places.some(place => place.id === id && !place.standalone);
    const idsOf = (type: string) =>
      records.facilities
        .filter(facility => facility.type === type)
        .map(({id}) => id.replace(`-${type}`, ''));
    const imported = (type: string) => {
      const ids = new Set(idsOf(type));
      return elements.filter(({id}) => ids.has(id));
    };

    function expectReconciled(
      layer: string,
      ids: string[],
      candidates: Element[],
      reasons: Reasons,
    ) {
      const all: Reasons = {
        imported: ({id}) => ids.includes(id),
        outside: ({points}) =>
          !points.some(point => boundsContain(extract.bounds, point)),
        private: closed,
        ...reasons,
      };
      const tally: Record<string, number> = {tagged: candidates.length};
      const unexplained: string[] = [];
      for (const element of candidates) {
        const reason = Object.keys(all).find(name => all[name](element));
        if (reason) {
          tally[reason] = (tally[reason] ?? 0) + 1;
        } else {
          unexplained.push(element.id);
        }
      }
      expect(unexplained).toEqual([]);
      expect(ids.filter(id => !candidates.some(one => one.id === id))).toEqual(
        [],
      );
      expect(new Set(ids).size).toBe(ids.length);
      expect({facilities: ids.length, ...tally}).toEqual(expected[layer]);
    }

    it('has every public toilet once', () => {
      // A place that is mapped twice is imported as its building, which takes the other's toilet.
      const twinOf = ({id, tags}: Element) =>
        !isPlace(id) &&
        records.places.find(
          place => place.name === tags.name && place.id === place.buildingId,
        );
      const candidates = tagged(
        tags =>
          tags.amenity === 'toilets' ||
          tags.room === 'toilets' ||
          tags.building === 'toilets' ||
          tags['toilets:wheelchair'] ||
          tags.toilets === 'yes',
      );
      const mapped = imported('toilet').filter(
        ({tags}) => tags.amenity === 'toilets',
      );
      expectReconciled(
        'toilets',
        idsOf('toilet'),
        candidates.map(element => ({
          ...element,
          id: (twinOf(element) || element).id,
        })),
        {
          none: ({tags}) => tags.toilets === 'no',
          noToiletOfNoPlace: ({id, tags}) =>
            tags['toilets:wheelchair'] === 'no' && !isPlace(id),
          alsoMapped: element =>
            mapped.some(toilet => within(40, toilet, element)),
        },
      );
    });

    it('has every public lift once', () => {
      const lifts = imported('lift');
      expectReconciled(
        'lifts',
        idsOf('lift'),
        tagged(
          tags =>
            tags.highway === 'elevator' ||
            tags['building:part'] === 'elevator' ||
            tags.elevator === 'yes',
        ),
        {
          outlineOfAnother: element =>
            element.nodes.length > 3 &&
            lifts.some(lift => within(3, lift, element)),

          inNoPlace: ({id, tags}) => tags.elevator === 'yes' && !isPlace(id),
        },
      );
    });

    it('has every ramp once', () => {
      const ramps = imported('ramp');
      const slopes = tagged(tags => tags.incline && tags.wheelchair === 'yes');
      const offered = (value?: string) =>
        value === 'yes' || value === 'separate';
      expectReconciled(
        'ramps',
        idsOf('ramp'),
        tagged(
          tags =>
            offered(tags.ramp) ||
            offered(tags['ramp:wheelchair']) ||
            (tags.incline &&
              tags.incline !== '0%' &&
              tags.highway !== 'steps' &&
              tags.wheelchair === 'yes'),
        ),
        {
          notForWheelchairs: ({tags}) =>
            !offered(tags['ramp:wheelchair']) &&
            (tags['ramp:wheelchair'] === 'no' ||
              tags['ramp:stroller'] === 'yes' ||
              tags['ramp:bicycle'] === 'yes'),
          hill: ({points}) =>
            points
              .slice(1)
              .reduce(
                (sum, point, at) => sum + distanceM(points[at], point),
                0,
              ) > 60,
          sameRamp: element =>
            ramps.some(
              ramp =>
                within(15, ramp, element) ||
                slopes.some(
                  middle => touch(ramp, middle) && touch(middle, element),
                ),
            ),
        },
      );
    });

    it('has all public accessible parking once', () => {
      const parking = imported('parking');
      const privateCarParks = tagged(tags => tags.amenity === 'parking').filter(
        closed,
      );
      expectReconciled(
        'parking',
        idsOf('parking'),
        tagged(
          tags =>
            !['0', 'no', undefined].includes(tags['capacity:disabled']) ||
            tags.parking_space === 'disabled' ||
            tags['access:disabled'],
        ),
        {
          inPrivateCarPark: element =>
            privateCarParks.some(carPark => within(20, carPark, element)),
          sameCarPark: element =>
            parking.some(other => within(20, other, element)),
        },
      );
    });

    it('has every help desk', () => {
      expectReconciled(
        'desks',
        idsOf('service_desk'),
        tagged(
          tags =>
            tags.amenity === 'reception_desk' || tags.information === 'office',
        ),
        {},
      );
    });

    it('has every run of tactile paving once', () => {
      const isPaved = (tags: Tags) =>
        tags.tactile_paving === 'yes' || tags.tactile_paving === 'partial';
      const paved = tagged(isPaved);
      const crossings = tagged(
        tags =>
          tags.footway === 'crossing' ||
          tags.cycleway === 'crossing' ||
          tags.crossing,
      ).filter(way =>
        paved.some(piece => piece.id[0] === 'n' && touch(piece, way)),
      );
      const pieces = [...paved, ...crossings];
      const firsts = imported('tactile_path');
      const runs = firsts.map(first => {
        const run = new Set([first]);
        run.forEach(member =>
          pieces
            .filter(piece => touch(piece, member))
            .forEach(piece => run.add(piece)),
        );
        return run;
      });
      expect(
        runs.filter(run => firsts.filter(first => run.has(first)).length > 1),
      ).toEqual([]);
      expectReconciled('tactile', idsOf('tactile_path'), paved, {
        sameRun: element => runs.some(run => run.has(element)),
      });
    });

    it('has every accessible public door of a place', () => {
      const places = new Set(
        records.places
          .filter(place => !place.standalone)
          .flatMap(({id, buildingId}) => [id, buildingId]),
      );
      const placeNodes = new Set(
        elements.filter(({id}) => places.has(id)).flatMap(({nodes}) => nodes),
      );
      const standalone = new Set(
        records.places.filter(place => place.standalone).map(({id}) => id),
      );
      const doors = records.entrances.filter(
        ({access, placeId}) =>
          (access === 'yes' || access === 'limited') &&
          !standalone.has(placeId),
      );
      expectReconciled(
        'entrances',
        [...new Set(doors.map(({id}) => id))],
        tagged(
          tags =>
            (tags.entrance || tags.railway === 'subway_entrance') &&
            /^(yes|designated|limited)$/.test(tags.wheelchair ?? ''),
        ),
        {
          notPublic: ({tags}) =>
            /^(exit|emergency|service|garage|staircase|home)$/.test(
              tags.entrance!,
            ),
          intoGarageOrToilet: ({tags}) =>
            tags.amenity === 'parking_entrance' || tags.amenity === 'toilets',
          ofNoPlace: ({nodes}) => !placeNodes.has(nodes[0]),
        },
      );
    });
  },
);
