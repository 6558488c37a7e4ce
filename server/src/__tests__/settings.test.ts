import {readSettings} from '../settings';

test('an empty setting is unset, and the defaults are safe', () => {
  expect(readSettings({DATABASE_URL: '', NAVMAP_RATE_LIMIT: ' '})).toEqual({
    rateLimit: 1200,
    trustedProxies: [],
  });
});

test('proxies are a list', () => {
  expect(
    readSettings({NAVMAP_TRUST_PROXY: 'loopback, 10.0.0.0/8'}).trustedProxies,
  ).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', 'mysql://team:secret@db/city'],
  ['NAVMAP_SMTP_URL', 'team:secret@mail.example.org'],
  ['NAVMAP_SMTP_URL', 'smtp://team:secret%@mail.example.org'],
  ['NAVMAP_SMS_URL', 'ftp://secret.example.org'],
  ['NAVMAP_MAIL_FROM', 'secret'],
  ['NAVMAP_GTFS_RT_INTERVAL', '0'],
  ['NAVMAP_GTFS_RT_INTERVAL', '30000'],
  ['NAVMAP_RATE_LIMIT', '-1'],
  ['NAVMAP_TRUST_PROXY', 'true'],
  ['NAVMAP_TRUST_PROXY', '0.0.0.0/0'],
])('a wrong %s is named and not quoted', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(
    new RegExp(`^${name} must (?!.*secret)`),
  );
});
