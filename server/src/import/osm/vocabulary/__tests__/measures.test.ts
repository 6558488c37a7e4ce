import {parseKerbHeightM, parseSlope, parseWidthM} from '../measures';

test.each([
  ['1,2', 1.2],
  ['1.2 m', 1.2],
  ['80cm', 0.8],
  ['2\'6"', 0.762],
  ['0.8;2', 0.8],
  ['1-2', 1],
  ['narrow', null],
  ['0', 0],
])('a width of %s is %s m', (value, metres) => {
  expect(parseWidthM(value)?.toFixed(3)).toBe(metres?.toFixed(3));
});

test.each([
  ['3 cm', 0.03],
  ['0.03', 0.03],
  ['0,03 m', 0.03],
  ['30 mm', 0.03],
  ['3', 0.03],
  ['0', 0],
  ['0.02;0.12', 0.12],
  ['>3 cm', 0.031],
  ['low', null],
])('a kerb of %s is %s m high', (value, metres) => {
  expect(parseKerbHeightM(value)).toBe(metres);
});

test.each([
  ['-10%', 10, -1],
  ['5°', 8.7, 1],
  ['7,5 %', 7.5, 1],
  ['1:12', 8.3, 1],
  ['0%', 0, 0],
  ['up', null, 1],
  ['down', null, -1],
  ['yes', null, 0],
  ['no', 0, 0],
  ['3%;-9%', 9, -1],
])('an incline of %s is %s per cent, rising %s', (value, percent, rise) => {
  expect(parseSlope(value)).toEqual({percent, rise});
});
