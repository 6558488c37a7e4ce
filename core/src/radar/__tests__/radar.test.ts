import {
  inHeldOrder,
  landmarkTitle,
  moved,
  radarBearing,
  radarCallout,
  radarEntries,
  radarSummary,
  untoldNearest,
} from '../..';

const here = {lat: 50.7766, lng: 6.0837};
const place = (name, bearing, metres) => ({
  id: name,
  name,
  type: 'other',
  category: 'building',
  floor: null,
  ...moved(here, bearing, metres),
});
const toilet = {
  id: 'Toilet on Markt',
  type: 'toilet',
  placeName: 'Toilet on Markt',
  standalone: true,
  floor: 0,
  ...moved(here, 90, 40),
};
const places = [
  place('Bakery', 0, 60),
  place('Bank', 180, 20),
  place('Cinema', 270, 150),
  place('Zoo', 0, 230),
];
const radarTitle = entry => landmarkTitle(entry.landmark);
const entries = radarEntries(here, null, [...places, toilet]);

it('lists the nearest first', () => {
  expect(inHeldOrder(entries, 200, []).map(radarTitle)).toEqual([
    'Bank',
    'Toilet on Markt',
    'Bakery',
    'Cinema',
  ]);
});

it.each([
  [0, "40 m, 3 o'clock"],
  [90, "40 m, 12 o'clock"],
  [180, "40 m, 9 o'clock"],
  [null, '40 m, east'],
])('words a toilet due east, at heading %s, as "%s"', (heading, words) => {
  expect(radarBearing(entries[1], heading)).toBe(words);
});

it('keeps a held order, and adds what comes into range at the end', () => {
  const held = inHeldOrder(entries, 200, []).map(entry => entry.key);
  const later = radarEntries(moved(here, 0, 150), null, [...places, toilet]);
  expect(inHeldOrder(later, 200, held).map(radarTitle)).toEqual([
    'Bank',
    'Toilet on Markt',
    'Bakery',
    'Cinema',
    'Zoo',
  ]);
});

it('tells those behind one door from her own floor outwards', () => {
  const mall = [3, 1, 0].map(floor => ({
    ...place(`On ${floor}`, 0, 30),
    floor,
  }));
  expect(radarEntries(here, null, mall).map(radarTitle)).toEqual([
    'On 0',
    'On 1',
    'On 3',
  ]);
  expect(radarEntries(here, 3, mall).map(radarTitle)).toEqual([
    'On 3',
    'On 1',
    'On 0',
  ]);
});

it('never holds on to what a layer has hidden', () => {
  const held = entries.map(entry => entry.key);
  expect(
    inHeldOrder(radarEntries(here, null, places), 200, held).map(radarTitle),
  ).not.toContain('Toilet on Markt');
});

it('calls out the nearest few, then only those that are new among them', () => {
  const first = untoldNearest(entries, new Set());
  expect(radarCallout(first, 0)).toBe(
    "Bank, building, 20 metres, 6 o'clock. Toilet on Markt, 40 metres, 3 o'clock. Bakery, building, 60 metres, 12 o'clock.",
  );
  const told = new Set(first.map(entry => entry.key));
  expect(untoldNearest(entries, told)).toEqual([]);
  const later = radarEntries(moved(here, 270, 120), null, [...places, toilet]);
  expect(untoldNearest(later, told).map(radarTitle)).toEqual(['Cinema']);
});

it.each([
  ['Barbarossa', 'bar', 'Barbarossa, bar'],
  ['Corner Bar', 'bar', 'Corner Bar'],
  ['Cash machine, Town Bank', 'atm', 'Cash machine, Town Bank'],
])('says once what kind of place "%s" is', (name, category, said) => {
  const found = radarEntries(here, null, [{...place(name, 0, 20), category}]);
  expect(radarCallout(found, 0)).toBe(`${said}, 20 metres, 12 o'clock.`);
});

it('never says that there is nothing when it does not know', () => {
  expect(radarSummary(0, 200, true)).toBe('Nothing to list within 200 metres');
  expect(radarSummary(0, 200, false)).toBe(
    'What is within 200 metres is not known',
  );
  expect(radarSummary(2, 200, false)).toBe('At least 2 within 200 metres');
});
