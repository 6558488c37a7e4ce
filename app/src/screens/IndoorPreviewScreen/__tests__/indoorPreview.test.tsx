import {screen} from '@testing-library/react-native';
import {expectGone, expectShown, openPlace} from '@testing/actions';
import {aFacility, spot} from '@testing/fixtures';
import {openApp, pass, press} from '@testing/openApp';

import {layOutPlan} from '../planLayout';

const lngLat = (eastM: number, northM: number) => {
  const {lng, lat} = spot(eastM, northM);
  return [lng, lat];
};

function box(
  kind: string,
  name: string,
  [west, south, east, north]: number[],
): any {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: {kind, name},
    geometry: {
      type: 'Polygon',
      coordinates: [ring.map(([x, y]) => lngLat(x, y))],
    },
  };
}

const OUTLINE = box('outline', '', [0, 0, 40, 20]);
const SHAFT = box('lift', 'Lift A', [0, 0, 3, 3]);
const floor = (level: number, name: string, ...shapes: any[]): any => ({
  level,
  name,
  geojson: {type: 'FeatureCollection', features: [OUTLINE, ...shapes]},
});
const floors = [
  floor(-1, 'Cellar'),
  floor(
    0,
    'Ground floor',
    SHAFT,
    box('room', 'Foyer', [10, 0, 30, 20]),
    box('room', '', [30, 0, 40, 9]),
  ),
  floor(
    1,
    'Floor 1',
    SHAFT,
    box('room', 'Room 10', [5, 0, 9, 9]),
    box('room', 'Room 9', [20, 0, 29, 9]),
  ),
];
const data = {
  indoorMaps: [{buildingId: 'b1', floors}],
  facilities: [
    aFacility('toilet', {id: 'own', floor: 0, ...spot(35, 15)}),
    aFacility('lift', {id: 'lift', ...spot(1.5, 1.5)}),
    aFacility('ramp', {id: 'ramp', ...spot(45, 5)}),
    aFacility('toilet', {
      id: 'tenant',
      placeId: 'p2',
      placeName: 'Café Müller',
      floor: 1,
      ...spot(35, 15),
    }),
    aFacility('toilet', {
      id: 'next-door',
      placeId: 'p3',
      placeName: 'Museum',
      floor: 1,
      ...spot(60, 15),
    }),
  ],
};

const markers = () =>
  screen
    .queryAllByTestId(/^plan-marker-/, {includeHiddenElements: true})
    .map(marker => marker.props.testID.replace('plan-marker-', ''));

describe.each(['blind', 'wheelchair'])('in the %s edition', edition => {
  const drawn = (...ids: string[]) => (edition === 'blind' ? [] : ids);

  test('each floor has its own rooms and facilities, from the ground floor on', async () => {
    await openApp({stored: {edition}, data});
    await openPlace();
    await press('Indoor preview');
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Ground floor',
    );
    expectShown(
      'Foyer',
      '1 room with no name on the map',
      'Toilet, ground floor',
      'Lift',
    );
    expectShown('Not on any floor plan', 'Ramp');
    expect(markers()).toEqual(drawn('own', 'lift'));
    expect(screen.queryAllByLabelText(/^Map around City Library/)).toHaveLength(
      drawn('map').length,
    );

    await press('Floor 1', 'radio');
    expect(
      screen.getAllByText(/^Room \d/).map(room => room.props.children),
    ).toEqual(['Room 9', 'Room 10']);
    expectShown('Toilet, floor 1', 'Lift');
    expect(markers()).toEqual(drawn('tenant', 'lift'));

    await press('Cellar', 'radio');
    expectShown('None to show', 'No rooms are mapped');
    expectGone('Lift');
  });

  test('a row says whose a toilet is, and where it is from the lift or the stairs', async () => {
    const stairs = [
      box('stairs', '', [34, 4, 36, 6]),
      box('stairs', '', [0, 18, 2, 20]),
    ];
    const ofCafe = {placeId: 'p2', placeName: 'Café Müller', floor: 0};
    await openApp({
      stored: {edition},
      data: {
        indoorMaps: [
          {
            buildingId: 'b1',
            floors: [
              floor(
                0,
                'Ground floor',
                SHAFT,
                ...stairs,
                box('room', 'Foyer', [26, 0, 32, 9]),
              ),
            ],
          },
        ],
        facilities: [
          data.facilities[0],
          aFacility('entrance', {
            id: 'guess',
            ...ofCafe,
            fromPlace: true,
            approximate: true,
            ...spot(9, 9),
          }),
          aFacility('toilet', {id: 'tenant', ...ofCafe, ...spot(4, 2)}),
          aFacility('toilet', {
            id: 'somewhere',
            ...ofCafe,
            approximate: true,
            ...spot(9, 9),
          }),
        ],
      },
    });
    await openPlace();
    await press('Indoor preview');
    expectShown(
      edition === 'blind'
        ? 'Part of City Library. About 10 metres north of the stairs by Foyer'
        : 'Part of City Library. About 35 metres east of the lift',
      'Part of Café Müller. Beside the lift',
      'Part of Café Müller',
    );
    expect(markers()).toEqual(drawn('own', 'tenant', 'somewhere'));
  });

  test('a layer that is off hides its facilities, and says so', async () => {
    const {phone} = await openApp({
      stored: {edition, layersOn: [`${edition}.toilets`]},
      data,
    });
    await openPlace();
    await press('Indoor preview');
    expectGone(/Lift/, 'Ramp');
    expect(screen.getAllByText('1 hidden by your layers')).toHaveLength(2);
    expect(markers()).toEqual(drawn('own'));
    expect(phone.heard).toEqual(
      edition === 'blind'
        ? [
            'Ground floor. 1 facility and 1 room listed. 1 hidden by your layers.',
          ]
        : [],
    );
  });

  test('it shows that it is loading, that it failed, that it has no floors, and then works offline', async () => {
    const {backend, restart} = await openApp({stored: {edition}, data});
    await openPlace();
    Object.assign(backend.network, {delayMs: 1000, offline: true});
    await press('Indoor preview');
    expectShown('Loading the floors');
    await pass(1000);
    expectShown('Needs connection');

    Object.assign(backend.network, {delayMs: 0, offline: false});
    backend.data.indoorMaps = [];
    await press('Try again');
    expectShown('No floors are mapped');

    backend.data.indoorMaps = data.indoorMaps;
    await press('Back');
    await press('Indoor preview');
    backend.network.offline = true;
    await restart();
    await openPlace();
    await press('Indoor preview');
    expectShown('Offline, showing saved data', 'Foyer');
  });
});

test('a plan keeps its proportions, with north up', () => {
  const {spotOf, heightDp, middleOf} = layOutPlan(floors, 440);
  const rounded = (values: number[]) => values.map(Math.round);
  expect(rounded(spotOf(lngLat(0, 20) as any))).toEqual([20, 20]);
  expect(rounded(spotOf(lngLat(40, 0) as any))).toEqual([420, 220]);
  expect(heightDp).toBeCloseTo(240, 1);
  expect(rounded(Object.values(middleOf(SHAFT)))).toEqual([35, 205, 15]);
});
