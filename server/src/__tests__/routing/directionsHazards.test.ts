import {hazardWords} from '@navmap/core';

import {node, path, way} from './tinyMap';
import {blind, middleOf, wheel} from './tinyRouter';

const stretch = (tags, from, to) =>
  way({highway: 'footway', ...tags}, [from, 0], [to, 0]);
/** The only way, with tags on its middle 60 m. */
const over = tags => ({
  ways: [stretch({}, 0, 20), stretch(tags, 20, 80), stretch({}, 80, 100)],
});
const through = tags => ({
  nodes: [node([50, 0], tags)],
  ways: [path([0, 0], [50, 0], [100, 0])],
});
const spoken = route => route.hazards.map(hazardWords);

describe('a hazard', () => {
  test.each([
    [{surface: 'sett'}, 'Cobbles for 60 metres', '60 m of cobbles'],
    [
      {smoothness: 'bad'},
      'Rough or soft ground for 60 metres',
      '60 m of ground that may be rough or soft',
    ],
    [
      {incline: '7%'},
      'Uphill, 7 percent, for 60 metres',
      '60 m of slope, up to 7%',
    ],
    [
      {incline: 'down'},
      'Downhill, steepness not known, for 60 metres',
      '60 m of slope of unknown steepness',
    ],
    [
      {width: '1'},
      'Narrow for 60 metres, 100 centimetres wide',
      '60 m of narrow path, down to 100 cm',
    ],
  ])('tagged %j has its place on the path', (tags, words, notice) => {
    const route = wheel(over(tags));
    expect(route.hazards).toMatchObject([
      {fromIndex: 1, toIndex: 2, atM: 20, lengthM: 60},
    ]);
    expect(spoken(route)).toEqual([words]);
    expect(route.noticeFacts[route.notices.indexOf(notice)].severity).toBe(
      'warning',
    );
  });

  test('goes downhill on the way back', () => {
    expect(
      spoken(wheel(over({incline: '7%'}), {from: [100, 0], to: [0, 0]})),
    ).toEqual(['Downhill, 7 percent, for 60 metres']);
  });

  test.each([
    [10, ['Cobbles for 100 metres']],
    [40, ['Cobbles for 30 metres', 'Cobbles for 30 metres']],
  ])('with a gap of %d m is told as %j', (gapM, words) => {
    const ways = [
      stretch({surface: 'sett'}, 0, 30),
      stretch({}, 30, 30 + gapM),
      stretch({surface: 'sett', lit: 'yes'}, 30 + gapM, 100),
    ];
    const route = wheel({ways});
    expect(spoken(route)).toEqual(words);
    expect(route.notices).toContain(`${100 - gapM} m of cobbles`);
  });

  test('can be a kerb away from any crossing', () => {
    const route = wheel(through({barrier: 'kerb'}));
    expect(spoken(route)).toEqual(["The kerb's height is not known"]);
    expect(route.notices).toContain('1 kerb of unknown height');
  });
});

test('slopes are said not to be mapped where most of the route has none', () => {
  const notice = 'Slopes are not mapped';
  expect(wheel(over({})).notices).toContain(notice);
  expect(wheel(over({incline: '2%'})).notices).not.toContain(notice);
});

describe('a blind traveller is told', () => {
  test.each([
    ['chain', 'chain'],
    ['block', 'block'],
    ['lift_gate', 'boom barrier'],
    ['something_new', 'barrier of unknown kind'],
  ])('barrier=%s by its name', (barrier, name) => {
    expect(middleOf(blind(through({barrier})))).toEqual([
      `Continue straight and pass the ${name} towards Library`,
    ]);
  });

  test.each([
    [through({ford: 'yes'}), 'A ford, where water crosses the path'],
    [over({tidal: 'yes'}), 'The tide can cover this path'],
    [over({fee: 'yes'}), 'There is a fee'],
    [over({access: 'customers'}), 'For customers only'],
    [over({opening_hours: 'ask at the desk'}), 'It may be shut at times'],
  ])('what the only way holds (%#)', (map, words) => {
    const route = blind(map);
    expect(route.steps.slice(1, -1)).toMatchObject([
      {kind: 'caution', brief: words},
    ]);
    expect(
      route.noticeFacts.find(
        ({kind}) => kind === route.steps[1].cautions[0].kind,
      ),
    ).toMatchObject({severity: 'warning'});
  });
});

test('a marked hazard is among the warnings, before she sets off', () => {
  const route = blind({
    ways: [
      way({highway: 'footway', hazard: 'falling_rocks'}, [0, 0], [100, 0]),
    ],
  });
  expect(route.notices).toContain('The map marks a hazard on the way');
});
