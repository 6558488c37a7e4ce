import {hoursReaderFor} from '../openingHours';

const aachen = hoursReaderFor({
  timeZone: 'Europe/Berlin',
  country: 'DE',
  centre: {lat: 50.776, lng: 6.084},
});
const shanghai = hoursReaderFor({
  timeZone: 'Asia/Shanghai',
  country: null,
  centre: {lat: 31.23, lng: 121.47},
});

test.each([
  ['Mo-Fr 08:00-18:00', '2026-01-05T07:59+01:00', 'shut'],
  ['Mo-Fr 08:00-18:00', '2026-01-05T08:00+01:00', 'open'],
  ['Mo-Fr 08:00-18:00', '2026-07-06T17:59+02:00', 'open'],
  ['Mo-Fr 08:00-18:00', '2026-07-06T18:00+02:00', 'shut'],
  ['Fr 22:00-03:00', '2026-01-10T00:30+01:00', 'open'],
  ['Mo-Sa 08:00-18:00; PH off', '2026-10-03T12:00+02:00', 'shut'],
  ['Mo-Sa 08:00-18:00; PH off', '2026-10-10T12:00+02:00', 'open'],
  ['sunrise-sunset', '2026-06-21T21:40+02:00', 'open'],
  ['sunrise-sunset', '2026-06-21T22:05+02:00', 'shut'],
  ['"by appointment"', '2026-01-05T12:00+01:00', 'unknown'],
])('in Aachen, %s at %s is %s', (hours, time, openness) => {
  expect(aachen(hours)!(Date.parse(time))).toBe(openness);
});

test.each([
  ['2026-06-21T04:35+08:00', 'shut'],
  ['2026-06-21T05:05+08:00', 'open'],
  ['2026-06-21T18:45+08:00', 'open'],
  ['2026-06-21T19:15+08:00', 'shut'],
])('the sun keeps the clock of a city far away: %s is %s', (time, openness) => {
  expect(shanghai('sunrise-sunset')!(Date.parse(time))).toBe(openness);
});

test('hours that cannot be read, or that need unknown holidays, are null', () => {
  expect(aachen('ask at the bar')).toBeNull();
  expect(shanghai('Mo-Fr 08:00-18:00; PH off')).toBeNull();
});
