import {type LatLng, moved, type Route} from '../..';
import {ACROSS, routeThrough, turn, Walker} from './routes';

/** A walker whose fixes lie off her true position, by an error that changes slowly. */
class Drifter extends Walker {
  private eastM = 0;
  private northM = 0;
  private goal = {eastM: 0, northM: 0};

  /** Has been through enough drift for the matcher to expect it. */
  static settled(route: Route) {
    return new Drifter(route)
      .driftTo(6, 0)
      .walkTo(30)
      .driftTo(-6, 0)
      .walkTo(70);
  }

  driftTo(eastM: number, northM: number) {
    this.goal = {eastM, northM};
    return this;
  }

  override second(truth: LatLng) {
    const nudge = (gapM: number) => Math.max(-0.5, Math.min(0.5, gapM));
    this.eastM += nudge(this.goal.eastM - this.eastM);
    this.northM += nudge(this.goal.northM - this.northM);
    super.second(moved(moved(truth, 0, this.northM), 90, this.eastM));
  }
}

describe('drift', () => {
  test('behind a sharp corner does not hold the match there, so the next crossing is told', () => {
    const crossing = {kind: 'crossing', instruction: 'Cross Ring'} as const;
    const route = routeThrough([
      [0, 0],
      [0, 120, turn('right', 'Quay')],
      [16, 103, crossing],
      [64, 52],
    ]);
    const trip = Drifter.settled(route).driftTo(-10, -3).walkTo(141);
    expect(trip.texts.join()).toMatch(/cross Ring/i);
  });

  test('towards a door round a corner does not carry her to it', () => {
    const route = routeThrough([
      [0, 0],
      [0, 120, turn('left', 'the yard')],
      [-8, 120],
    ]);
    const trip = Drifter.settled(route).driftTo(-9, 5).walkTo(117);
    expect(trip.state.phase.state).toBe('active');
    expect(trip.walkTo().stay(3).state.phase.state).toBe('arrived');
  });

  test('to and fro at a kerb is not taken for walking back', () => {
    const trip = Drifter.settled(ACROSS).driftTo(-4, 0).walkTo(100);
    trip.driftTo(-4, 12).stay(30).driftTo(-4, -13).stay(70);
    expect(trip.texts.join()).not.toMatch(/wrong way/);
  });
});

describe('a route that comes back', () => {
  test('is followed across a short cut', () => {
    const loop = routeThrough([
      [0, 0],
      [0, 100, turn('right', 'the ramp')],
      [8, 100, turn('right', 'the upper path')],
      [8, 0],
    ]);
    const trip = new Walker(loop).walkTo(80);
    trip.stray(180, 10, trip.stray(90, 8));
    expect(trip.state.progress.alongM).toBe(138);
  });

  test('does not hide a wrong turn that leads away from both of its arms', () => {
    const notch = routeThrough([
      [0, 0],
      [0, 100],
      [3.5, 93],
      [7, 100],
      [7, 0],
    ]);
    const trip = new Walker(notch).walkTo(100);
    trip.stray(30, 15);
    expect(trip.texts.at(-1)).toMatch(/^Off the route/);
  });
});
