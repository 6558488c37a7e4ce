import type {Drawing, MapWay, Tags} from './Drawing';
import {box, oval, type Point} from './plane';
import {DISABLED_BAY, RAMP, SERVICE_DESK, address} from './tags';

const SQUARE = 'Market Square';

export function drawSquare(drawing: Drawing): void {
  const toilet = drawing.node(
    [40, 0],
    {amenity: 'toilets', wheelchair: 'yes', fee: 'no', opening_hours: '24/7'},
    2,
  );
  // prettier-ignore
  const gates: Point[] = [[40, 36], [-36, 32], [-40, 0], [-38, -28]];
  const square = drawing.area(
    [...gates, [40, -28], toilet],
    {
      highway: 'pedestrian',
      area: 'yes',
      name: SQUARE,
      surface: 'paving_stones',
    },
    1,
  );
  const centre = drawing.node(
    [0, 0],
    {place: 'town', name: 'Sample Town (fictional)'},
    1,
  );
  for (const gate of gates) {
    drawing.footway([drawing.nodeOn([square], gate), drawing.onSidewalk(gate)]);
  }
  const northGate = drawing.nodeOn([square], [0, 34]);
  drawing.footway(
    [
      drawing.nodeOn([square], [0, -28]),
      centre,
      northGate,
      drawing.onSidewalk(northGate.at),
    ],
    {name: SQUARE, tactile_paving: 'yes'},
    2,
  );
  drawing.area(oval([-20, 8], 4, 4), {natural: 'water', water: 'basin'});
  drawing.node([-43, -14], DISABLED_BAY, 3);

  drawTownHall(drawing, square);
  drawMarketHall(drawing, square);
  drawClockTower(drawing);
}

function drawTownHall(drawing: Drawing, square: MapWay): void {
  const hall = drawing.area(
    box([-28, -64], [28, -40]),
    {
      building: 'civic',
      amenity: 'townhall',
      name: 'Town Hall',
      wheelchair: 'yes',
      'toilets:wheelchair': 'yes',
      ...address(SQUARE, 1),
    },
    200,
  );
  const stepped = {entrance: 'main', wheelchair: 'no'};
  const main = drawing.door(hall, [0, -40], stepped, 201);
  drawing.steps([drawing.nodeOn([square], main.at), main], 8);
  const level = {entrance: 'secondary', wheelchair: 'yes'};
  const side = drawing.door(hall, [20, -40], level, 202);
  drawing.footway([drawing.nodeOn([square], side.at), side], RAMP, 203);
  drawing.node([4, -48], SERVICE_DESK, 204);
}

/** One building that holds several places, with a door in each state of access. */
function drawMarketHall(drawing: Drawing, square: MapWay): void {
  const hall = drawing.area(
    box([50, -24], [76, 30]),
    {
      building: 'retail',
      amenity: 'marketplace',
      name: 'Market Hall',
      ...address(SQUARE, 2),
    },
    300,
  );
  const doors: {y: number; tags: Tags}[] = [
    {y: 12, tags: {entrance: 'main', wheelchair: 'yes'}},
    {y: 24, tags: {entrance: 'yes', ref: 'B', wheelchair: 'limited'}},
    {y: -10, tags: {entrance: 'yes', ref: 'C', wheelchair: 'no'}},
    {y: -20, tags: {entrance: 'yes', ref: 'D'}},
  ];
  doors.forEach(({y, tags}, i) => {
    const door = drawing.door(hall, [50, y], tags, 301 + i);
    drawing.footway([drawing.nodeOn([square], door.at), door]);
  });
  drawing.node([68, 18], {shop: 'cheese', name: 'The Cheese Stall'}, 305);
  drawing.node([68, -12], {shop: 'seafood', name: 'Fresh Catch'}, 306);
}

/** Its one door is at the top of a flight of stairs. */
function drawClockTower(drawing: Drawing): void {
  const tower = drawing.area(
    box([6, 76], [24, 94]),
    {
      building: 'tower',
      tourism: 'museum',
      name: 'Clock Tower Museum',
      wheelchair: 'no',
      ...address('High Street', 100),
    },
    400,
  );
  const stepped = {entrance: 'main', wheelchair: 'no'};
  const door = drawing.door(tower, [15, 76], stepped, 401);
  const foot = drawing.node([15, 68]);
  drawing.footway([drawing.onSidewalk(foot.at), foot]);
  drawing.steps([foot, door], 14);
}
