const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Coarser with distance, so that a figure never sounds more exact than a position is. */
function roundedMetres(metres: number): number {
  const grain = metres < 20 ? 1 : metres < 100 ? 5 : 10;
  return Math.round(metres / grain) * grain;
}

const kilometres = (metres: number) => Math.round(metres / 100) / 10;

/** "40 m", "1.2 km" */
export function writtenDistance(metres: number): string {
  const rounded = roundedMetres(metres);
  return rounded < 1000 ? `${rounded} m` : `${kilometres(metres)} km`;
}

/** "40 metres", "1.2 kilometres" */
export function spokenDistance(metres: number): string {
  const rounded = roundedMetres(metres);
  return rounded < 1000
    ? counted(rounded, 'metre')
    : counted(kilometres(metres), 'kilometre');
}

export function compassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % 8];
}

export function clockHour(bearing: number, heading: number): number {
  return Math.round(((bearing - heading + 360) % 360) / 30) || 12;
}

/** "3 o'clock" from the way the traveller faces, or "east" where that is not known. */
export function directionWords(
  bearing: number,
  heading: number | null,
): string {
  return heading === null
    ? compassPoint(bearing)
    : `${clockHour(bearing, heading)} o'clock`;
}

/** "ground floor", "floor 2", "floor minus 1": a speech engine may skip a minus sign. */
export function floorWords(floor: number): string {
  if (floor === 0) {
    return 'ground floor';
  }
  return floor < 0 ? `floor minus ${-floor}` : `floor ${floor}`;
}
