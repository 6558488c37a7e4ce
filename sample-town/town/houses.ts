import {BUSINESSES} from './businesses';
import type {Drawing, MapWay, Tags} from './Drawing';
import {Ground} from './Ground';
import {between, gap, lengthOf, poseAlong, step, type Point} from './plane';
import {STREETS} from './streetPlan';
import {STRETCHES} from './streets';
import {address} from './tags';

/** Within this of the centre, buildings are larger and stand closer to the street. */
const OLD_TOWN_RADIUS_M = 210;
const RETRY_STEP_M = 2;

/** Dealt to the businesses in turn. `null` leaves the door unmapped, as it often is. */
const DOORS: ({tags: Tags; path: boolean} | null)[] = [
  {tags: {wheelchair: 'yes'}, path: true},
  {tags: {wheelchair: 'limited'}, path: true},
  {tags: {}, path: false},
  {tags: {wheelchair: 'yes'}, path: true},
  {tags: {wheelchair: 'no', step_count: '2'}, path: true},
  null,
];

interface House {
  way: MapWay;
  front: Point;
}

/** Lines every street with numbered houses, and moves the businesses in. */
export function drawHouses(drawing: Drawing): void {
  const ground = new Ground();
  drawing.ways.forEach(way => ground.take(way));
  let dealt = 0;
  for (const {name} of STREETS) {
    const houses = [1, -1]
      .flatMap(side => drawRow(drawing, ground, name, side))
      .sort((a, b) => gap(a.front, [0, 0]) - gap(b.front, [0, 0]));
    const businesses = BUSINESSES[name] ?? [];
    const spacing = houses.length >= 2 * businesses.length ? 2 : 1;
    businesses.forEach((business, i) =>
      moveIn(drawing, houses[i * spacing], business, dealt++),
    );
  }
}

function drawRow(
  drawing: Drawing,
  ground: Ground,
  street: string,
  side: number,
): House[] {
  const line = STRETCHES.filter(one => one.street.name === street).flatMap(
    (stretch, i) => stretch.line.slice(i ? 1 : 0),
  );
  const houses: House[] = [];
  for (let alongM = 0; alongM < lengthOf(line) - 16;) {
    const old = gap(poseAlong(line, alongM).at, [0, 0]) < OLD_TOWN_RADIUS_M;
    // Sizes vary with the count of ways so far, which looks random and is the same on every run.
    const vary = (range: number) => (drawing.ways.length * 37) % range;
    const widthM = (old ? 13 : 10) + vary(old ? 8 : 5);
    const frontM = old ? 11 : 13 + vary(3);
    const backM = frontM + (old ? 14 + vary(11) : 9 + vary(4));
    const pose = poseAlong(line, alongM + widthM / 2);
    const outline = [
      step(pose, -widthM / 2, side * frontM),
      step(pose, widthM / 2, side * frontM),
      step(pose, widthM / 2, side * backM),
      step(pose, -widthM / 2, side * backM),
    ];
    if (!ground.isFree(outline)) {
      alongM += RETRY_STEP_M;
      continue;
    }
    const way = drawing.area(outline, {
      building: old ? 'apartments' : 'house',
      ...address(street, 2 * houses.length + (side > 0 ? 1 : 2)),
    });
    ground.take(way);
    houses.push({way, front: between(outline[0], outline[1], 0.5)});
    alongM += widthM + (old ? 1.5 : 7);
  }
  return houses;
}

function moveIn(
  drawing: Drawing,
  {way, front}: House,
  [tag, name]: [string, string],
  turn: number,
): void {
  const [key, value] = tag.split('=');
  const door = DOORS[turn % DOORS.length];
  Object.assign(way.tags, {building: 'yes', [key]: value, name});
  if (door?.tags.wheelchair) {
    way.tags.wheelchair = door.tags.wheelchair;
  }
  if (value === 'restaurant' || value === 'cafe') {
    way.tags['toilets:wheelchair'] =
      way.tags.wheelchair === 'yes' ? 'yes' : 'no';
  }
  if (door) {
    const node = drawing.door(way, front, {entrance: 'main', ...door.tags});
    if (door.path) {
      drawing.footway([drawing.onSidewalk(front), node]);
    }
  }
}
