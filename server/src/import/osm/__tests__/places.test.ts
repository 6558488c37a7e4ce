import {boundsContain} from '@navmap/core';

import {buildOsmCity} from '../buildOsmCity';
import {building, library, line, node, recordsOf, tinyCity} from './tinyCity';
import {at, box, spotOf, tinyExtract} from './tinyExtract';

const ADDRESS = {'addr:street': 'High Street', 'addr:housenumber': '4'};
const cafe = (tags = {}) =>
  node(5, 5, {amenity: 'cafe', name: 'Bean', ...tags});

describe('places', () => {
  it('keeps the OSM id, and says only what is tagged about access', () => {
    const {places} = recordsOf({
      nodes: [cafe()],
      ways: [
        library({
          wheelchair: 'limited',
          'wheelchair:description:de': 'Klingel\nlinks',
        }),
      ],
    });
    expect(places).toMatchObject([
      {
        id: 'n1',
        category: 'cafe',
        buildingId: 'w1',
        access: 'unknown',
        accessible: false,
        accessibilityNote: '',
      },
      {
        id: 'w1',
        category: 'library',
        buildingId: 'w1',
        access: 'limited',
        accessible: false,
        accessibilityNote: 'Klingel links.',
      },
    ]);
  });

  it.each([
    [{amenity: 'bench', name: 'In memory'}],
    [{shop: 'vacant', name: 'Old shop'}],
    [{shop: 'books', name: 'Gone', disused: 'yes'}],
    [{leisure: 'garden', name: 'Ours', access: 'private'}],
    [{building: 'house', name: 'Rose Cottage'}],
    [{building: 'yes', name: '3'}],
    [{shop: 'florist'}],
  ])('makes no place of %j', tags => {
    expect(recordsOf({ways: [{line: box(0, 0, 9, 9), tags}]}).places).toEqual(
      [],
    );
  });

  it.each([
    [{amenity: 'pharmacy'}, 'Pharmacy', 'pharmacy'],
    [{amenity: 'atm', operator: 'Town Bank'}, 'Cash machine, Town Bank', 'atm'],
    [{shop: 'yes', brand: 'Chain'}, 'Chain', 'shop'],
    [{amenity: 'nightclub;bar', name: 'Owl'}, 'Owl', 'nightclub'],
  ])('names %j', (tags, name, category) => {
    expect(recordsOf({nodes: [node(0, 0, tags)]}).places).toMatchObject([
      {name, category},
    ]);
  });

  it('makes one place of a school mapped as grounds, building and node', () => {
    const school = {amenity: 'school', name: 'Hill School'};
    const {places} = recordsOf({
      nodes: [node(5, 5, {...school, wheelchair: 'yes'})],
      ways: [
        {line: box(-5, -5, 80, 80), tags: school},
        building({name: 'Hill School'}),
      ],
    });
    expect(places).toMatchObject([
      {id: 'w2', category: 'school', access: 'yes'},
    ]);
  });

  it('builds a multipolygon from ways in any direction, and puts its place off the courtyard', () => {
    const {places} = recordsOf({
      nodes: [node(20, 20, {amenity: 'cafe', name: 'Yard'})],
      ways: [
        line({}, [0, 0], [40, 0], [40, 40]),
        line({}, [0, 0], [0, 40], [40, 40]),
        {line: box(10, 10, 35, 30)},
      ],
      multipolygons: [
        {outer: [1, 2], inner: [3], tags: {building: 'yes', name: 'Hall'}},
      ],
    });
    expect(places).toMatchObject([
      {name: 'Yard', buildingId: null},
      {id: 'r1', buildingId: 'r1'},
    ]);
    expect(spotOf(places[1])[0]).toBeCloseTo(5, 1);
  });

  it('keeps a building that is clipped at the edge, with its door', () => {
    const {places, entrances} = recordsOf({
      nodes: [node(10, 0, {entrance: 'main'})],
      ways: [
        line(library().tags, [0, 0], [10, 0], [20, 0], null, [0, 20], [0, 0]),
      ],
    });
    expect(places).toMatchObject([{id: 'w1'}]);
    expect(entrances).toMatchObject([{id: 'n1', placeId: 'w1'}]);
  });
});

describe('addresses', () => {
  const addressOf = (map: Parameters<typeof recordsOf>[0]) =>
    recordsOf(map).places[0].address;

  it("prefers a place's own to its building's", () => {
    expect(
      addressOf({
        nodes: [cafe({...ADDRESS, 'addr:housenumber': '4a'})],
        ways: [building(ADDRESS)],
      }),
    ).toBe('High Street 4a');
  });

  it("takes the building's, or that of a node in it", () => {
    expect(addressOf({nodes: [cafe()], ways: [building(ADDRESS)]})).toBe(
      'High Street 4',
    );
    expect(
      addressOf({nodes: [cafe(), node(9, 9, ADDRESS)], ways: [building()]}),
    ).toBe('High Street 4');
  });

  it('takes no number from another street', () => {
    expect(
      addressOf({
        nodes: [cafe({'addr:street': 'Mill Lane'})],
        ways: [building(ADDRESS)],
      }),
    ).toBe('Mill Lane');
  });

  it('says only that a place with no address is near a street', () => {
    expect(addressOf({nodes: [cafe()]})).toBe('Near High Street');
  });

  it('packs addresses and streets for the lookup of a position', () => {
    const {addresses, streets} = tinyCity({nodes: [node(9, 9, ADDRESS)]});
    expect(addresses.labels).toEqual(['High Street 4']);
    expect(addresses.points[1]).toBeCloseTo(at(9, 9).lat, 6);
    expect(streets.names).toEqual(['High Street', 'Mill Lane']);
    expect([...streets.starts]).toEqual([0, 3, 6]);
  });
});

describe('the city', () => {
  const path = line({highway: 'path'}, [0, 0], [50, 0]);

  it('takes its name from its town node, else its addresses, else the caller', () => {
    const addressed = node(0, 0, {'addr:city': 'Overby'});
    const town = node(5, 0, {place: 'town', name: 'Netherby'});
    const nameWith = (...nodes: (typeof town)[]) =>
      buildOsmCity(tinyExtract({nodes, ways: [path]}), {name: 'Given'}).info
        .name;
    expect([
      nameWith(addressed, town),
      nameWith(addressed),
      nameWith(),
    ]).toEqual(['Netherby', 'Overby', 'Given']);
  });

  it('credits OpenStreetMap unless the file names another source', () => {
    const creditFor = (copyright?: string) =>
      buildOsmCity({...tinyExtract({ways: [path]}), copyright}).info
        .attribution;
    expect(creditFor('OpenStreetMap and contributors')).toBe(
      '© OpenStreetMap contributors',
    );
    expect(creditFor()).toBe('© OpenStreetMap contributors');
    expect(creditFor('Made up')).toBe('Made up');
  });

  it('has its centre on the connected network, not on a stray path or stairs', () => {
    const {centre} = tinyCity({
      nodes: [node(20, 30, {place: 'city', name: 'X'})],
      ways: [
        line({highway: 'footway'}, [15, 28], [25, 28]),
        line({highway: 'steps'}, [25, 28], [100, -10]),
      ],
    }).info;
    expect(spotOf(centre)).toEqual([
      expect.closeTo(20, 1),
      expect.closeTo(-10, 1),
    ]);
  });

  it('leaves a way that runs far outside out of its bounds', () => {
    const grid = Array.from({length: 40}, (_, row) =>
      line(
        {highway: 'residential'},
        [0, row * 20],
        [row * 20, row * 20 + 5],
        [800, row * 20],
      ),
    );
    const {bounds} = tinyExtract({
      ways: [
        ...grid,
        line({highway: 'primary'}, [0, 0], [9000, 0], [30000, 0]),
      ],
    });
    expect(boundsContain(bounds, at(800, 780))).toBe(true);
    expect(boundsContain(bounds, at(2000, 0))).toBe(false);
  });
});
