/** The way that lies ahead. */
export interface Onward {
  noun:
    | 'path'
    | 'sidewalk'
    | 'road'
    | 'square'
    | 'corridor'
    | 'tunnel'
    | 'bridge'
    | 'ramp'
    | 'platform';
  /** Empty where it has none. */
  name: string;
  /** The name is that of the street alongside a mere path. */
  alongside: boolean;
  /** The traveller is on a way of this name already. */
  staying: boolean;
  /** The next thing on the route that has a name. */
  towards: string;
}

export function wayWords({noun, name, alongside, towards}: Onward): string {
  if (name === '') {
    return `the ${noun} towards ${towards}`;
  }
  return alongside ? `the ${noun} along ${name}` : name;
}

/** Where an instruction would otherwise name nothing. */
export const leadingTo = ({name, towards}: Onward) =>
  `towards ${name || towards}`;
