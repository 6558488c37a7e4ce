import {buildDirectory, spreadPlaceAccess} from '..';
import {east, HERE, place} from './someRecords';

const HOUSES = 3000;

test.each([
  ['the directory', records => buildDirectory(records, HERE)],
  ["the doors' access", spreadPlaceAccess],
])('no step of building %s goes through all the houses', (_name, build) => {
  const touched = new Set();
  const watched = record =>
    new Proxy(record, {get: (_, key) => touched.add(record) && record[key]});
  const houses = Array.from({length: HOUSES}, (_, at) =>
    place(`h${at}`, `Markt ${at}`, {
      ...east(at),
      address: `Markt ${at}`,
      category: 'address',
    }),
  );
  const steps = build({
    places: houses.map(watched),
    entrances: houses.map(({id}) =>
      watched({id: `${id}-door`, placeId: id, approximate: true}),
    ),
    facilities: [],
    crossings: [],
    beacons: [],
    indoorMaps: [],
  });
  let [most, done] = [0, false];
  while (!done) {
    touched.clear();
    done = steps.next().done;
    most = Math.max(most, touched.size);
  }
  expect(most).toBeLessThan(HOUSES / 5);
});
