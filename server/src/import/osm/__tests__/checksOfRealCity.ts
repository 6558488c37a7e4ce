// What must hold for every real extract, counted from the raw tags. Whichever test file has built the city calls it.
import {boundsContain, isStop} from '@navmap/core';
import {
  createDirectory,
  createLocator,
  groupBy,
  withPlaceAccess,
} from '@navmap/engine';

import type {OsmCity} from '../buildOsmCity';
import type {OsmExtract, Tags} from '../extract';

const STATES = {yes: 'yes', designated: 'yes', limited: 'limited', no: 'no'};
const isEnterable = ({access}) => access === 'yes' || access === 'limited';
const addressIn = (tags: Tags) =>
  `${tags['addr:street']} ${tags['addr:housenumber']?.replace(/\s*[;,]\s*/g, ', ')}`;

export interface ExpectedOfCity {
  /** Named shops, offices and amenities of the kinds below that are tagged yes or limited. */
  marked: {tagged: number; shown: number; asItsTwin?: number};
  /** Doors on the wall of a building with an address, and those at which Where am I gives another. */
  doors: {all: number; wrong: number};
}

export function checkRealCity(
  built: () => {extract: OsmExtract; city: OsmCity},
  expected: ExpectedOfCity,
) {
  let directory: ReturnType<typeof createDirectory>;
  let elements: {id: string; tags: Tags}[];
  beforeAll(() => {
    const {extract, city} = built();
    const {nodes, ways, areas, bounds} = extract;
    directory = createDirectory(
      withPlaceAccess(city.records),
      city.info.centre,
    );
    const isInside = (at: number) =>
      boundsContain(bounds, {lat: nodes.lat[at], lng: nodes.lng[at]});
    elements = [
      ...[...nodes.tags]
        .filter(([at]) => isInside(at))
        .map(([at, tags]) => ({id: `n${nodes.id[at]}`, tags})),
      ...ways
        .filter(way => way.nodes.length > 1 && way.nodes.every(isInside))
        .map(({id, tags}) => ({id: `w${id}`, tags})),
      ...areas.filter(
        ({id, outer}) => id[0] === 'r' && outer[0].every(isInside),
      ),
    ];
  });

  it('shows every place that is marked accessible or limited, once', () => {
    const {records, info} = built().city;
    const drawn = groupBy(
      directory
        .facilities(info.bounds)
        .filter(one => one.type === 'entrance' && isEnterable(one)),
      ({placeId}) => placeId,
    );
    const marked = records.places.filter(
      place =>
        isEnterable(place) && !place.standalone && place.category !== 'address',
    );
    // Several markers are several doors, each known to be accessible.
    const isOnce = (markers = []) =>
      markers.length === 1 ||
      (markers.length > 1 && markers.every(one => !one.fromPlace));
    expect(
      marked.filter(({id}) => !isOnce(drawn.get(id))).map(({id}) => id),
    ).toEqual([]);

    const tagged = elements.filter(
      ({tags}) =>
        tags.name &&
        isEnterable({access: STATES[tags.wheelchair]}) &&
        ((tags.shop ?? tags.office ?? 'vacant') !== 'vacant' ||
          /^(restaurant|cafe|fast_food|pub|bar|bank|pharmacy|doctors|dentist|library|theatre|cinema)$/.test(
            tags.amenity,
          )),
    );
    const names = new Set(
      marked.filter(place => !isStop(place)).map(({name}) => name),
    );
    const outcomes = groupBy(tagged, ({id, tags}) =>
      drawn.has(id) ? 'shown' : names.has(tags.name) ? 'asItsTwin' : id,
    );
    expect({
      tagged: tagged.length,
      ...Object.fromEntries(
        [...outcomes].map(([outcome, {length}]) => [outcome, length]),
      ),
    }).toEqual(expected.marked);
  });

  it('leaves no door of unknown access to a place that is marked not accessible', () => {
    const doors = elements
      .filter(({tags}) => tags.wheelchair === 'no')
      .map(({id}) => directory.place(id))
      .flatMap(place => (place && !place.standalone ? place.entrances : []));
    expect(doors.length).toBeGreaterThan(0);
    expect(doors.filter(({access}) => access === 'unknown')).toEqual([]);
  });

  it('has a place with a way in for every address', () => {
    const {places, entrances} = built().city.records;
    const reached = new Set(entrances.map(({placeId}) => placeId));
    const known = new Set(
      places.filter(({id}) => reached.has(id)).map(({address}) => address),
    );
    const addresses = elements
      .filter(({tags}) => tags['addr:street'] && tags['addr:housenumber'])
      .map(({tags}) => addressIn(tags));
    expect(addresses.filter(address => !known.has(address))).toEqual([]);
  });

  it("gives a building's own address at its doors", () => {
    const {extract, city} = built();
    const {nodes, areas} = extract;
    const locate = createLocator(city.addresses, city.streets, city.basemap);
    const answers = areas
      .filter(
        ({tags}) =>
          tags.building && tags['addr:street'] && tags['addr:housenumber'],
      )
      .flatMap(({outer, tags}) =>
        [...new Set(outer.flat())]
          .filter(at => nodes.tags.get(at)?.entrance)
          .map(at =>
            [tags, nodes.tags.get(at)]
              .map(addressIn)
              .includes(
                locate({lat: nodes.lat[at], lng: nodes.lng[at]}).address,
              ),
          ),
      );
    expect({
      all: answers.length,
      wrong: answers.filter(isRight => !isRight).length,
    }).toEqual(expected.doors);
  });
}
