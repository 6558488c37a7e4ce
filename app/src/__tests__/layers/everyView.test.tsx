import {
  ALL_LAYER_IDS,
  facilityTitle,
  facilityWords,
  layerFilter,
  layersOf,
} from '@navmap/core';
import {openPlace} from '@testing/actions';
import {CENTRE, LEVEL_DOOR, spot} from '@testing/fixtures';
import {openApp, press} from '@testing/openApp';
import {screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {answerStorage, stampStorage} from '@/api/savedAnswers';
import {deviceStorage} from '@/atoms/storedAtom';

import {
  checked,
  FACILITIES,
  facilityMarkers,
  facilityRows,
  markers,
} from './views';

// Each on a floor of its own, so that the indoor preview's rows can be told apart.
const facilities = FACILITIES.map((one, index) => ({...one, floor: index + 1}));
const corner = ({lng, lat}) => [lng, lat];
const outline = {
  type: 'Feature',
  properties: {kind: 'outline', name: ''},
  geometry: {
    type: 'Polygon',
    coordinates: [[CENTRE, spot(9, 0), spot(9, 9), CENTRE].map(corner)],
  },
};
const floors = [
  {
    level: 0,
    name: 'Ground floor',
    geojson: {type: 'FeatureCollection', features: [outline]},
  },
];
const data = {facilities, indoorMaps: [{buildingId: 'b1', floors}]};

const titles = (rows: string[]) =>
  rows.map(row => row.split(', ').slice(0, 2).join(', ')).sort();
const onScreen = () =>
  facilities.filter(
    one => screen.queryAllByText(facilityWords(one)).length > 0,
  );

async function inSettings(edition, job) {
  if (edition === 'wheelchair') {
    await press('Menu');
  }
  await press('Settings');
  await job();
  await press('Back');
}

/** Drives the real screens beside a model that is nothing but the edition and a list of ids. */
async function journey(firstEdition) {
  [deviceStorage, answerStorage, stampStorage].forEach(one => one.clearAll());
  const app = await openApp({stored: {edition: firstEdition}, data});
  const model = {edition: firstEdition, layersOn: ALL_LAYER_IDS};
  const {network} = app.backend;
  let wasOffline = false;
  const expected = () => layerFilter(facilities, model.edition)(model.layersOn);

  function expectControls(role) {
    const {counts} = expected();
    // An area first met offline is not saved, which leaves a count open.
    const open = wasOffline ? '(at least )?' : '';
    expect(checked(role)).toEqual(
      layersOf(model.edition)
        .filter(({id}) => model.layersOn.includes(id))
        .map(({id, name}) =>
          expect.stringMatching(`^${name}.*, ${open}${counts[id]} `),
        ),
    );
  }
  async function switching(ids, on, act) {
    model.layersOn = model.layersOn
      .filter(id => !ids.includes(id))
      .concat(on ? ids : []);
    if (model.edition === 'wheelchair') {
      return act('checkbox');
    }
    await inSettings('blind', async () => {
      await act('switch');
      expectControls('switch');
    });
  }

  return {
    toggle(index) {
      const layers = layersOf(model.edition);
      const {id, name} = layers[index % layers.length];
      return switching([id], !model.layersOn.includes(id), role =>
        press(new RegExp(`^${name}`), role),
      );
    },
    all() {
      const ids = layersOf(model.edition).map(({id}) => id);
      const on = !ids.every(id => model.layersOn.includes(id));
      return switching(ids, on, () => press(on ? 'All on' : 'All off'));
    },
    async changeEdition() {
      const from = model.edition;
      model.edition = from === 'blind' ? 'wheelchair' : 'blind';
      await inSettings(from, () =>
        press(
          from === 'blind' ? 'Wheelchair edition' : 'Blind edition',
          'radio',
        ),
      );
    },
    async search() {
      if (network.offline) {
        await press('Search');
        return press('Back');
      }
      await openPlace();
      const notDoors = some => some.filter(({type}) => type !== 'entrance');
      // Place detail obeys the edition and no layer.
      expect(notDoors(onScreen())).toEqual(
        notDoors(facilities).filter(one =>
          one.editions.includes(model.edition),
        ),
      );
      await press(/^Indoor preview/);
      expect(onScreen()).toEqual(expected().shown);
      for (let screens = 3; screens > 0; screens--) {
        await press('Back');
      }
    },
    restart: app.restart,
    changeNetwork() {
      network.offline = !network.offline;
      wasOffline = true;
    },
    async expectAgreement() {
      const {shown, hidden} = expected();
      const wanted = shown.map(facilityTitle).sort();
      if (model.edition === 'wheelchair') {
        expectControls('checkbox');
        expect(titles(facilityMarkers())).toEqual(wanted);
        await press('List view');
        expect(titles(facilityRows())).toEqual(wanted);
        await press('Map view');
      } else {
        await press('Radar');
        expect(titles(facilityRows())).toEqual(wanted);
        expect(
          screen.queryAllByText(
            new RegExp(`\\b${hidden} hidden by your layers`),
          ),
        ).toHaveLength(hidden > 0 ? 1 : 0);
        await press('Back');
      }
    },
  };
}

const ACTIONS = [
  'toggle',
  'toggle',
  'toggle',
  'all',
  'changeEdition',
  'search',
  'search',
  'restart',
  'changeNetwork',
];

it.each(['wheelchair', 'blind'])(
  'keeps every view in step with the filter through any journey from the %s edition',
  async edition => {
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(ACTIONS, {minLength: ACTIONS.length}),
        fc.array(fc.nat(29), {
          minLength: ACTIONS.length,
          maxLength: ACTIONS.length,
        }),
        async (actions, layerIndexes) => {
          const traveller = await journey(edition);
          await traveller.expectAgreement();
          for (const [step, action] of actions.entries()) {
            await traveller[action](layerIndexes[step]);
            await traveller.expectAgreement();
          }
          screen.unmount();
        },
      ),
      {seed: edition.length, numRuns: 2, endOnFailure: true},
    );
  },
);

it("applies the layers on the route's map, and hides no part of the route", async () => {
  const seenWith = async layersOn => {
    const {backend} = await openApp({
      stored: {edition: 'wheelchair', layersOn},
      data: {facilities: [{...facilities[3], ...spot(100, 100)}]},
    });
    const plainRoute = backend.answers.route;
    backend.answers.route = async request => {
      const route = await plainRoute(request);
      const [depart, ...rest] = route.steps;
      const crossing = {
        ...depart,
        ...spot(0, 50),
        kind: 'crossing',
        instruction: 'Cross',
      };
      const stairs = {
        ...depart,
        ...spot(0, 90),
        kind: 'stairs',
        instruction: 'Go up the stairs',
      };
      return {...route, steps: [depart, crossing, stairs, ...rest]};
    };
    await openPlace();
    await press('Go');
    await press('Show route');
    const seen = {
      layers: facilityMarkers(),
      route: markers().filter(name => !facilityMarkers().includes(name)),
      line: screen.getAllByTestId('line')[0].props.coordinates,
      asked: backend.calls.filter(
        ({name}) => name === 'route' || name === 'search',
      ),
    };
    screen.unmount();
    return seen;
  };
  const on = await seenWith(ALL_LAYER_IDS);
  const off = await seenWith([]);
  expect(on.layers).toEqual(['Lift, Station, Accessible, floor 4']);
  expect(off.layers).toEqual([]);
  expect(off.route).toEqual([
    'Head north on Market Street',
    'Cross',
    'Go up the stairs',
    'Turn right about 90 degrees onto Book Lane',
    `Destination: ${LEVEL_DOOR.name}`,
  ]);
  expect(off.line).toEqual(on.line);
  const withoutTime = calls =>
    JSON.stringify(calls, (key, value) => (key === 'at' ? undefined : value));
  expect(withoutTime(off.asked)).toBe(withoutTime(on.asked));
});
