import fc from 'fast-check';

import {floorOf, levelsOf, parseAccess, parseLevels} from '..';

describe('levels', () => {
  it.each([
    ['1', [1]],
    ['-1-3', [-1, 0, 1, 2, 3]],
    ['-3--1', [-3, -2, -1]],
    ['0;-1', [-1, 0]],
    ['0; 1, 2', [0, 1, 2]],
    ['-0.5', [-0.5]],
    ['0,5', [0.5]],
    ['-0', [0]],
    ['0;1;e', [0, 1]],
    ['EG', []],
    ['', []],
    ['0-99999999', []],
  ])('reads "%s" as %j', (value, levels) => {
    expect(parseLevels(value)).toEqual(levels);
  });

  it('adds the levels that a thing repeats on', () => {
    expect(levelsOf({level: '0', repeat_on: '1-2'})).toEqual([0, 1, 2]);
  });

  it('gives a floor only for one whole level', () => {
    expect(
      ['2', '0;1', '0.5', undefined].map(level => floorOf({level})),
    ).toEqual([2, null, null, null]);
  });

  it('gives levels within the contract for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[-0-9;,. e]{0,12}$/), value =>
        parseLevels(value).every(level => level > -21 && level < 201),
      ),
      {seed: 1},
    );
  });
});

it('takes only the documented wheelchair values as known', () => {
  expect(
    ['yes', 'designated', 'limited', 'no', 'bad', undefined].map(parseAccess),
  ).toEqual(['yes', 'yes', 'limited', 'no', 'unknown', 'unknown']);
});
