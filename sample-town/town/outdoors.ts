import type {Drawing, Tags} from './Drawing';
import {box, curveThrough, oval, shifted, type Point} from './plane';

const RIVER_HALF_WIDTH_M = 14;

export function drawRiver(drawing: Drawing): void {
  // prettier-ignore
  const course = curveThrough([
    [-470, -120], [-340, -158], [-200, -166], [-60, -151], [50, -142],
    [180, -142], [300, -122], [410, -84], [500, -92],
  ]);
  drawing.line(course, {waterway: 'river', name: 'River Sample'});
  drawing.area(
    [
      ...shifted(course, RIVER_HALF_WIDTH_M),
      ...shifted(course, -RIVER_HALF_WIDTH_M).reverse(),
    ],
    {natural: 'water', water: 'river'},
  );
  drawFootbridge(drawing);
}

/** Each end has stairs and a lift up to the deck. */
function drawFootbridge(drawing: Drawing): void {
  const x = 50;
  const deck: Tags = {bridge: 'yes', layer: '1', level: '1'};
  const ends = [
    {footY: -104, topY: -118, liftId: 501},
    {footY: -180, topY: -166, liftId: 502},
  ].map(({footY, topY, liftId}) => {
    const foot = drawing.node([x, footY]);
    const top = drawing.node([x, topY]);
    const lift = drawing.node(
      [x + 8, topY],
      {highway: 'elevator', level: '0;1', wheelchair: 'yes'},
      liftId,
    );
    drawing.footway([drawing.onSidewalk(foot.at), foot]);
    drawing.steps([foot, top], 28, {level: '0;1'});
    drawing.footway([foot, [x + 8, footY], lift], {level: '0'});
    drawing.footway([lift, top], deck);
    return top;
  });
  drawing.footway(ends, {...deck, name: 'Mill Footbridge'}, 500);
}

export function drawParks(drawing: Drawing): void {
  drawing.area(
    // prettier-ignore
    [[-189, 39], [-130, 45], [-65, 56], [-76, 188], [-140, 186], [-200, 181]],
    {leisure: 'park', name: 'Linden Park', wheelchair: 'yes'},
    600,
  );
  const pond: Point = [-135, 118];
  drawing.area(oval(pond, 24, 16), {natural: 'water', water: 'pond'});
  const loop = drawing.area(oval(pond, 38, 30), {
    highway: 'footway',
    surface: 'asphalt',
    name: 'Pond Walk',
  });
  // prettier-ignore
  const paths: [through: Point[], surface: string][] = [
    [[[-72, 66], [-92, 74]], 'asphalt'],
    [[[-192, 172], [-172, 160]], 'asphalt'],
    [[[-170, 46], [-166, 70]], 'fine_gravel'],
    [[[-92, 180], [-98, 160]], 'grass'],
  ];
  for (const [[gate, bend], surface] of paths) {
    const [street, end] = [
      drawing.onSidewalk(gate),
      drawing.nodeOn([loop], bend),
    ];
    const curve = curveThrough([street.at, bend, end.at]).slice(1, -1);
    drawing.footway([street, ...curve, end], {surface});
  }
  drawing.node([-92, 122], {amenity: 'toilets'}, 601);

  drawing.area(
    // prettier-ignore
    [[-40, -103], [38, -99], [38, -123], [-40, -130]],
    {leisure: 'park', name: 'Riverside Green'},
  );
  drawing.area(box([-20, -318], [85, -256]), {landuse: 'grass'});
  const carPark = drawing.area(box([122, -40], [160, -8]), {
    amenity: 'parking',
    name: 'Mill Lane Car Park',
    capacity: '40',
    'capacity:disabled': '4',
    fee: 'yes',
  });
  const exit = drawing.nodeOn([carPark], [122, -24]);
  drawing.footway([drawing.onSidewalk(exit.at), exit]);
}
