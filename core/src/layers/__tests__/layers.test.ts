import fc from 'fast-check';

import {
  accessStates,
  ALL_LAYER_IDS,
  areaBounds,
  areaHolds,
  boundsAround,
  boundsContain,
  countFigure,
  countInView,
  countWithin,
  editions,
  emptyReason,
  facilityTitle,
  facilityTypes,
  layerFilter,
  hiddenWords,
  layersOf,
  placeGroupOf,
  planAreas,
  switchLayers,
} from '../..';

const facility = (type, access = 'yes', inEditions = editions) => ({
  type,
  access,
  editions: inEditions,
});
const wheelchair = {edition: 'wheelchair', layersOn: ALL_LAYER_IDS};
const blind = {edition: 'blind', layersOn: ALL_LAYER_IDS};
const filterByLayers = (all, {edition, layersOn}) =>
  layerFilter(all, edition)(layersOn);
const statesShown = (type, choice) =>
  filterByLayers(
    accessStates.map(access => facility(type, access)),
    choice,
  ).shown.map(shown => shown.access);

describe('the layer table', () => {
  it('has five wheelchair layers and twelve blind ones', () => {
    expect(layersOf('wheelchair').map(layer => layer.name)).toEqual([
      'Accessible entrances',
      'Toilets',
      'Lifts',
      'Ramps',
      'Accessible parking',
    ]);
    expect(layersOf('blind').map(layer => layer.name)).toEqual([
      'Entrances',
      'Toilets',
      'Lifts',
      'Ramps',
      'Tactile paths',
      'Service desks',
      'Crossings',
      'Food and drink',
      'Shops',
      'Health and services',
      'Stops and stations',
      'Other places',
    ]);
  });

  it.each(editions)('gives each %s layer a type of its own', edition => {
    const types = layersOf(edition).map(layer => layer.type);
    expect(new Set(types).size).toBe(types.length);
  });
});

it.each([
  ['fast_food', 'food'],
  ['supermarket', 'shops'],
  ['dentist', 'services'],
  ['tram_stop', 'stops'],
  ['museum', 'other'],
  ['constructor', 'other'],
])('puts a place of category %s in the layer for %s', (category, group) => {
  expect(placeGroupOf(category)).toBe(group);
});

describe('the filter', () => {
  it.each([
    ['entrance', ['yes', 'limited']],
    ['parking', ['yes', 'limited']],
    ['toilet', ['yes', 'limited', 'unknown']],
    ['lift', ['yes', 'limited', 'unknown']],
    ['ramp', ['yes', 'limited', 'unknown']],
    ['tactile_path', []],
    ['service_desk', []],
  ])('shows a wheelchair user each %s that is one of %j', (type, states) => {
    expect(statesShown(type, wheelchair)).toEqual(states);
  });

  it('shows a blind traveller every state of access, and no parking', () => {
    for (const type of facilityTypes) {
      expect(statesShown(type, blind)).toEqual(
        type === 'parking' ? [] : accessStates,
      );
    }
  });

  it('shows a facility only in its editions', () => {
    const toilets = [facility('toilet', 'yes', ['blind'])];
    expect(filterByLayers(toilets, blind).shown).toEqual(toilets);
    expect(filterByLayers(toilets, wheelchair)).toMatchObject({
      shown: [],
      hidden: 0,
    });
  });

  it('counts entrances of unknown access, and only those, while their layer is on', () => {
    const all = ['entrance', 'parking'].flatMap(type =>
      accessStates.map(access => facility(type, access)),
    );
    expect(filterByLayers(all, wheelchair).undrawn).toBe(1);
    expect(filterByLayers(all, {...wheelchair, layersOn: []}).undrawn).toBe(0);
  });

  it('loses nothing: whatever a layer counts is either shown or hidden', () => {
    const anyFacility = fc.record({
      type: fc.constantFrom(...facilityTypes),
      access: fc.constantFrom(...accessStates),
      editions: fc.subarray([...editions]),
    });
    fc.assert(
      fc.property(
        fc.array(anyFacility, {size: 'medium'}),
        fc.constantFrom(...editions),
        fc.subarray([...ALL_LAYER_IDS, 'toilets', 'wheelchair.benches']),
        (all, edition, layersOn) => {
          const some = filterByLayers(all, {edition, layersOn});
          const every = filterByLayers(all, {edition, layersOn: ALL_LAYER_IDS});
          expect(some.counts).toEqual(every.counts);
          expect(some.total).toBe(some.shown.length);
          expect(some.total + some.hidden).toBe(every.shown.length);
          for (const {id, type} of layersOf(edition)) {
            expect(some.shown.filter(one => one.type === type)).toHaveLength(
              layersOn.includes(id) ? some.counts[id] : 0,
            );
          }
        },
      ),
      {seed: 3},
    );
  });
});

describe('switching', () => {
  it("leaves the other edition's choice alone", () => {
    expect(switchLayers(ALL_LAYER_IDS, layersOf('wheelchair'), false)).toEqual(
      layersOf('blind').map(layer => layer.id),
    );
  });

  it('ignores unknown ids and repeats', () => {
    const [, toilets] = layersOf('blind');
    expect(
      switchLayers(['benches', 'blind.lifts', 'blind.lifts'], [toilets], true),
    ).toEqual(['blind.toilets', 'blind.lifts']);
  });
});

describe('areas', () => {
  const world = [-180, -90, 180, 90];

  it('puts every point of a view in exactly one planned area, whose request covers it', () => {
    // Whole thousandths, so that many points fall on a line between areas.
    const degrees = max => fc.integer({min: -max, max}).map(n => n / 1000);
    fc.assert(
      fc.property(degrees(70_000), degrees(179_000), (lat, lng) => {
        const holders = planAreas(boundsAround({lat, lng}, 600), world).filter(
          area => areaHolds(area, {lat, lng}),
        );
        expect(holders).toHaveLength(1);
        expect(boundsContain(areaBounds(holders[0]), {lat, lng})).toBe(true);
      }),
      {seed: 3, numRuns: 2000},
    );
  });

  it('loads nothing for a view outside the city or far too wide', () => {
    expect(planAreas([1, 1, 1.01, 1.01], [6, 50, 7, 51])).toBe('outside_city');
    expect(planAreas([6, 50, 6.2, 50.2], [6, 50, 7, 51])).toBe('too_wide');
  });

  it('loads all of a small town however wide the view', () => {
    expect(planAreas(world, [6.001, 50.001, 6.015, 50.005])).toHaveLength(2);
  });
});

describe('an empty view', () => {
  const reason = (all, coverage, layersOn = ALL_LAYER_IDS) => {
    const choice = {edition: 'wheelchair', layersOn};
    return emptyReason(filterByLayers(all, choice), coverage);
  };

  it('says which kind of empty it is', () => {
    const toilets = [facility('toilet')];
    expect(reason(toilets, 'complete')).toBeNull();
    expect(reason(toilets, 'complete', ['wheelchair.lifts'])).toBe(
      'none_in_view',
    );
    expect(reason([], 'complete', ['blind.lifts'])).toBe('layers_off');
    expect(reason([], 'complete', ['wheelchair.lifts'])).toBe('none_in_view');
    expect(reason([], 'too_wide')).toBe('too_wide');
    expect(reason([], 'offline')).toBe('offline');
    expect(reason([], 'outside_city', [])).toBe('outside_city');
  });
});

describe('the words', () => {
  it.each(['loading', 'offline', 'too_wide', 'outside_city', 'no_position'])(
    'never give 0 or an exact count when coverage is %s',
    coverage => {
      expect(countFigure(0, coverage)).toBe('?');
      expect(countFigure(3, coverage)).toBe('3+');
      expect(countInView(0, coverage)).toBe('count not known');
      expect(countWithin(0, coverage, 200)).toBe('count not known');
      expect(countInView(3, coverage)).toBe('at least 3 in view');
      expect(hiddenWords(4, coverage)).toBe('At least 4 hidden by your layers');
    },
  );

  it('give a true 0, and the radius as it is set', () => {
    expect(countWithin(0, 'complete', 125)).toBe('0 within 125 metres');
  });

  it('name a stand-alone facility once', () => {
    const title = (placeName, standalone) =>
      facilityTitle({type: 'toilet', placeName, standalone});
    expect(title('Toilet on Markt', true)).toBe('Toilet on Markt');
    expect(title('Toilet on the Hill', false)).toBe(
      'Toilet, Toilet on the Hill',
    );
  });
});
