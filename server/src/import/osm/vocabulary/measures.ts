import {oneOf} from './values';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
const LENGTH = new RegExp(`^[<>~=\\s]*${NUMBER}\\s*(mm|cm|m|ft|in|"|')?`);
const FEET_AND_INCHES = /^(\d+)'\s*(\d+)"?$/;
const SLOPE = new RegExp(
  `^[<>~=\\s]*([-+−]?)\\s*${NUMBER}\\s*(%|°|:\\s*\\d+)?`,
);

const UNIT_M: Record<string, number> = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
  ft: 0.3048,
  "'": 0.3048,
  in: 0.0254,
  '"': 0.0254,
};
/** No kerb is this many metres high, so the mapper meant centimetres. */
const KERB_MEANT_CM_FROM = 0.5;
export const STEEP_PERCENT = 15;

const isLevelWord = oneOf('no flat level');

const decimal = (text: string) => Number(text.replace(',', '.'));
const toMillimetre = (metres: number) => Math.round(metres * 1000) / 1000;

function lengthsM(value: string | undefined, bareUnitM: (n: number) => number) {
  return (value?.toLowerCase().split(/;|(?<=\d)\s*-\s*/) ?? []).flatMap(
    part => {
      const imperial = FEET_AND_INCHES.exec(part);
      if (imperial) {
        return (
          Number(imperial[1]) * UNIT_M.ft + Number(imperial[2]) * UNIT_M.in
        );
      }
      const [, digits, unit] = LENGTH.exec(part) ?? [];
      if (digits === undefined) {
        return [];
      }
      const amount = decimal(digits);
      return toMillimetre(amount * (unit ? UNIT_M[unit] : bareUnitM(amount)));
    },
  );
}

/** The narrowest of values such as `1,2`, `80 cm` and `2'6"`. */
export function parseWidthM(...values: (string | undefined)[]): number | null {
  const widths = values
    .filter(Boolean)
    .flatMap(value => lengthsM(value, () => UNIT_M.m));
  return widths.length > 0 ? Math.min(...widths) : null;
}

/** The highest of values such as `3 cm`, `0.03` and `0.02;0.12`. */
export function parseKerbHeightM(value: string | undefined): number | null {
  const heights = lengthsM(value, amount =>
    amount >= KERB_MEANT_CM_FROM ? UNIT_M.cm : UNIT_M.m,
  );
  if (heights.length === 0) {
    return null;
  }
  const isLowerBound = value?.trimStart().startsWith('>');
  return Math.max(...heights) + (isLowerBound ? UNIT_M.mm : 0);
}

export interface Slope {
  /** Null where no figure is given. */
  percent: number | null;
  /** 1 for up, -1 for down, 0 where unknown. */
  rise: number;
}

function parseOneSlope(value: string): Slope {
  const [, sign, digits, unit] = SLOPE.exec(value) ?? [];
  if (digits === undefined) {
    return {
      percent: value.includes('steep')
        ? STEEP_PERCENT
        : isLevelWord(value)
          ? 0
          : null,
      rise: Number(value.includes('up')) - Number(value.includes('down')),
    };
  }
  const amount = decimal(digits);
  let percent = amount;
  if (unit === '°') {
    percent = Math.tan((Math.min(amount, 89) * Math.PI) / 180) * 100;
  } else if (unit?.startsWith(':')) {
    percent = (amount / Math.max(1, Number(unit.slice(1)))) * 100;
  }
  const direction = sign === '' || sign === '+' ? 1 : -1;
  // 1:12, the steepest ramp that building codes allow, must read as 8.3.
  return {
    percent: Math.round(percent * 10) / 10,
    rise: amount === 0 ? 0 : direction,
  };
}

/** The steepest of values such as `-10%`, `5°`, `1:12` and `up`. */
export function parseSlope(value: string | undefined): Slope {
  return value === undefined
    ? {percent: null, rise: 0}
    : value
        .split(';')
        .map(parseOneSlope)
        .reduce((a, b) => ((b.percent ?? 0) > (a.percent ?? 0) ? b : a));
}
