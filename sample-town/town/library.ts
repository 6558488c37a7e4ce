import type {Drawing, Tags} from './Drawing';
import {LIBRARY_CENTRE, box, type Point} from './plane';
import {DISABLED_BAY, RAMP, SERVICE_DESK, address} from './tags';

export const LIBRARY_WAY_ID = 100;

/** A point given in metres from the library's middle. Its walls are at x ±22 and y ±15. */
export const inLibrary = (x: number, y: number): Point => [
  LIBRARY_CENTRE[0] + x,
  LIBRARY_CENTRE[1] + y,
];

/** For each floor: the rooms to the south-west, south-east and north-west. */
const ROOM_NAMES = [
  ["Children's books", 'Newspapers', 'Talking books and braille'],
  ['Fiction', 'Music and film', 'Reading room'],
  ['Local history', 'Study room', 'Lecture hall'],
];

export function drawLibrary(drawing: Drawing): void {
  const library = drawing.area(
    box(inLibrary(-22, -15), inLibrary(22, 15)),
    {
      building: 'civic',
      'building:levels': '3',
      amenity: 'library',
      name: 'City Library',
      wheelchair: 'yes',
      'wheelchair:description': 'Use the ramp on the east side.',
      ...address('Garden Street', 100),
    },
    LIBRARY_WAY_ID,
  );

  drawing.area(box(inLibrary(-30, -29), inLibrary(36, -18)), {
    landuse: 'grass',
  });

  const main = drawing.door(
    library,
    inLibrary(0, -15),
    {entrance: 'main', wheelchair: 'no', level: '0'},
    101,
  );
  const stairFoot = drawing.node(inLibrary(0, -21));
  drawing.footway([drawing.onSidewalk(stairFoot.at), stairFoot]);
  drawing.steps([stairFoot, main], 6);

  const side = drawing.door(
    library,
    inLibrary(22, 0),
    {
      entrance: 'secondary',
      name: 'East entrance',
      wheelchair: 'yes',
      step_count: '0',
      automatic_door: 'motion',
      level: '0',
    },
    102,
  );
  const rampFoot = drawing.node(inLibrary(40, 0));
  drawing.footway([drawing.onSidewalk(inLibrary(40, -30)), rampFoot]);
  drawing.footway([rampFoot, side], RAMP, 103);
  drawing.node(inLibrary(44, -22), DISABLED_BAY, 104);

  drawing.node(
    inLibrary(6, 6),
    {highway: 'elevator', level: '0;1;2', wheelchair: 'yes'},
    105,
  );
  drawing.node(inLibrary(2, -7), SERVICE_DESK, 106);
  ROOM_NAMES.forEach((names, level) => drawFloor(drawing, level, names));
}

function drawFloor(drawing: Drawing, floor: number, names: string[]): void {
  const level = String(floor);
  const space = (
    [west, south, east, north]: number[],
    tags: Tags,
    doorX?: number,
  ) => {
    const way = drawing.area(
      box(inLibrary(west, south), inLibrary(east, north)),
      {indoor: 'room', ...tags, level},
    );
    if (doorX !== undefined) {
      drawing.door(way, inLibrary(doorX, 0), {door: 'hinged', level});
    }
  };
  space([-22, -3, 22, 3], {indoor: 'corridor'});
  space([-5, -15, 5, -3], {indoor: 'area', name: floor ? 'Lounge' : 'Foyer'});
  space([-22, -15, -5, -3], {name: names[0]}, -12);
  space([5, -15, 22, -3], {name: names[1]}, 12);
  space([-22, 3, -4, 15], {name: names[2]}, -12);
  space([-4, 3, 3, 15], {room: 'stairs', stairs: 'yes'}, 0);
  space([3, 3, 9, 9], {room: 'elevator'}, 6);
  space([9, 3, 22, 15], {room: 'toilets'}, 15);
  drawing.node(
    inLibrary(15, 9),
    {amenity: 'toilets', level, wheelchair: floor === 2 ? 'limited' : 'yes'},
    110 + floor,
  );
}
