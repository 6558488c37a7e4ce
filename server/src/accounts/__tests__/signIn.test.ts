import {LIMITS} from '@navmap/core';

import {
  atOnce,
  describeOnEachDatabase,
  mailServer,
  newStore,
  serve,
  smsGateway,
  statuses,
} from '../../__tests__/testServer';
import {deliveryChooser} from '../../http/deliveryChooser';
import {readSettings} from '../../settings';
import {readContact} from '../contact';
import {forgetExpired} from '../signIn';

test.each([
  [' Ada@Example.ORG ', 'ada@example.org'],
  ['ada @example. org', 'ada@example.org'],
  ['ａｄａ＠example.org', 'ada@example.org'],
  ['+49 (0) 241 123-456', '+49241123456'],
  ['0049 241/123.456', '+49241123456'],
  ['\u202a+49\u00a0241\u2011123456\u202c', '+49241123456'],
  ['0241 123456', '+49241123456'],
  ['+49 0241 123456', '+49241123456'],
  ['(0049) 241 123456', '+49241123456'],
  ['(0049) 0151 23456789', '+4915123456789'],
  ['49 151 23456789', '+4915123456789'],
  ['+41 44 668 18 00', '+41446681800'],
  ['+999 123456', '+999123456'],
])('in Germany, "%s" is the contact %s', async (typed, address) => {
  expect(await readContact(typed, 'DE')).toMatchObject({address});
});

test.each([
  ['CN', '138 0013 8000', '+8613800138000'],
  ['IT', '02 3661 8300', '+390236618300'],
  ['IT', '393 123 4567', '+393931234567'],
  ['IN', '91234 56789', '+919123456789'],
  ['US', '(0049) 241 123456', '+49241123456'],
  [null, '0241 123456', '0241123456'],
])('in the country %s, "%s" is %s', async (country, typed, address) => {
  expect(await readContact(typed, country)).toMatchObject({address});
});

test.each(['ada', '12', 'a@example.org,b@example.org', 'Ada <a@example.org>'])(
  '"%s" is no contact',
  async typed => {
    await expect(readContact(typed, 'DE')).rejects.toThrow(
      'Enter an e-mail address',
    );
  },
);

test.each([
  ['127.0.0.1', true],
  ['::1', true],
  ['0.0.0.0', false],
  ['::', false],
  ['192.0.2.7', false],
])('with no delivery, a server on %s prints codes: %s', (address, prints) => {
  const deliveryFor = deliveryChooser({settings: readSettings({})});
  const request = {headers: {}, server: {server: {address: () => ({address})}}};
  expect(Boolean(deliveryFor(request).email)).toBe(prints);
});

/** Moves the date alone, so that sockets and their timers run as ever. */
function minutesLater(minutes: number) {
  jest.useFakeTimers({
    now: Date.now() + minutes * 60_000,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
afterEach(() => jest.useRealTimers());

describeOnEachDatabase('signing in', engine => {
  let store, api;
  beforeAll(async () => {
    store = await newStore(engine, []);
    api = await serve(store);
  });
  const ask = (contact, {call} = api, headers = {}) =>
    call('POST /auth/code', {body: {contact}, headers});
  const verify = (contact, code, {call} = api) =>
    call('POST /auth/verify', {body: {contact, code}});
  const wrong = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
  const rows = table =>
    store.database.read(db => db.selectFrom(table).selectAll().execute());

  test('a code goes by e-mail through a real SMTP server, and is in no reply', async () => {
    const mail = await mailServer();
    const mailing = await serve(store, {
      env: {
        NAVMAP_SMTP_URL: mail.url,
        NAVMAP_MAIL_FROM: 'Map <map@example.org>',
      },
    });
    expect(await ask('Mail@Example.org', mailing)).toMatchObject({
      status: 204,
      body: '',
    });
    expect(mail.inbox).toMatchObject([
      {from: 'map@example.org', to: ['mail@example.org']},
    ]);
    const {body} = await verify(
      'mail@example.org',
      mail.inbox[0].code,
      mailing,
    );
    expect((await mailing.call('GET /favourites', body)).status).toBe(200);
    expect((await ask('+49241123456', mailing)).body.message).toBe(
      'Sign-in by phone is unavailable. Use your e-mail address.',
    );
    expect(mailing.printed).toEqual([]);
  });

  test("a code goes to a phone through the team's gateway", async () => {
    const gateway = await smsGateway();
    const texting = await serve(store, {
      env: {NAVMAP_SMS_URL: gateway.url.replace('//', '//team:p%40ss@')},
    });
    await ask('+49 241 555-000', texting);
    const [{to, text, login}] = gateway.sent;
    expect([to, login]).toEqual(['+49241555000', `Basic ${btoa('team:p@ss')}`]);
    const [code] = /\d{6}/.exec(text);
    expect((await verify('0049241555000', code, texting)).status).toBe(200);

    gateway.answer = async () => 500;
    expect((await ask('+49241555000', texting)).body.code).toBe(
      'code_not_sent',
    );
    expect(texting.logged).toEqual([
      'A code could not be sent by phone (HTTP 500).',
    ]);
  });

  test('a dead mail server gives a clear error, uses up no sends, and recovers', async () => {
    const mail = await mailServer();
    const mailing = await serve(store, {env: {NAVMAP_SMTP_URL: mail.url}});
    expect((await ask('nobody@example.org', mailing)).status).toBe(503);
    await mail.close();
    for (let n = 0; n < LIMITS.codesPerContactPerHour; n++) {
      expect(await ask('outage@example.org', mailing)).toMatchObject({
        status: 503,
        body: {code: 'code_not_sent'},
      });
    }
    const {inbox} = await mailServer(mail.port);
    expect((await ask('outage@example.org', mailing)).status).toBe(204);
    expect(inbox).toHaveLength(1);
    expect(mailing.logged).toHaveLength(6);
    expect(mailing.logged.join()).not.toContain('example.org');
  });

  test('with no delivery, a server behind a proxy prints no code', async () => {
    const proxied = await serve(store, {
      env: {NAVMAP_TRUST_PROXY: 'loopback'},
      count: 1,
    });
    const direct = await serve(store, {count: 1});
    for (const [server, headers] of [
      [proxied, {}],
      [direct, {'x-forwarded-for': '203.0.113.5'}],
    ]) {
      expect(await ask('far@example.org', server, headers)).toMatchObject({
        status: 503,
        body: {message: 'Sign-in is unavailable on this server.'},
      });
      expect(server.printed).toEqual([]);
    }
  });

  test('a wrong code is 401, and the right one works once, even in a race', async () => {
    await ask('once@example.org');
    const code = api.lastCode();
    expect(await verify('once@example.org', wrong(code))).toMatchObject({
      status: 401,
      body: {code: 'wrong_code'},
    });
    expect((await verify('other@example.org', code)).status).toBe(401);
    const race = await atOnce(3, () => verify('once@example.org', code));
    expect(statuses(race)).toEqual([200, 401, 401]);
  });

  test('guesses are limited, even when they are made at once', async () => {
    await ask('guess@example.org');
    const code = api.lastCode();
    const guesses = await atOnce(12, () =>
      verify('guess@example.org', wrong(code)),
    );
    expect(guesses.filter(({body}) => body.code === 'wrong_code')).toHaveLength(
      LIMITS.triesPerCode,
    );
    expect((await verify('guess@example.org', code)).status).toBe(401);
  });

  test('a code lasts 10 minutes', async () => {
    await ask('soon@example.org');
    await ask('late@example.org');
    const [soon, late] = api.printed.slice(-2).map(line => line.slice(-6));
    minutesLater(9);
    expect((await verify('soon@example.org', soon)).status).toBe(200);
    minutesLater(1);
    expect((await verify('late@example.org', late)).body.code).toBe(
      'code_expired',
    );
  });

  test('sends to a contact are limited by the hour and by the day', async () => {
    for (let hour = 0; hour < 4; hour++) {
      const sends = await atOnce(6, () => ask('many@example.org'));
      expect(statuses(sends)).toEqual([204, 204, 204, 204, 204, 429]);
      minutesLater(61);
    }
    const {status, headers} = await ask('MANY@example.org');
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(19 * 3600);
  });

  test('sends for one client are limited, whoever they go to', async () => {
    const limited = await serve(store, {env: {NAVMAP_RATE_LIMIT: '1000'}});
    await ask('first@example.org', limited);
    await store.database.write(db =>
      db
        .updateTable('quotas')
        .set({used: LIMITS.codesPerClientPerHour - 1})
        .where('name', 'like', 'codes from %')
        .execute(),
    );
    expect((await ask('second@example.org', limited)).status).toBe(204);
    expect((await ask('third@example.org', limited)).status).toBe(429);
  });

  test('case and spacing make no second account', async () => {
    const before = (await rows('users')).length;
    await api.signIn('Same@Example.org');
    await api.signIn(' same @example.ORG');
    expect(await rows('users')).toHaveLength(before + 1);
  });

  test('a code may be typed in two halves', async () => {
    await ask('halves@example.org');
    const code = api.lastCode().replace(/.../, '$& ');
    expect((await verify('halves@example.org', code)).status).toBe(200);
  });

  test('a token lapses after 180 days unused, and a read or a write renews it', async () => {
    const [idle, reader, writer] = [
      await api.signIn(),
      await api.signIn(),
      await api.signIn(),
    ];
    const read = async token =>
      (await api.call('GET /favourites', {token})).status;
    minutesLater(179 * 24 * 60);
    expect(await read(reader)).toBe(200);
    await api.call('POST /feedback', {
      token: writer,
      body: {category: 'bug', text: 'It broke', appEdition: 'blind'},
    });
    minutesLater(24 * 60);
    expect(await Promise.all([idle, reader, writer].map(read))).toEqual([
      401, 200, 200,
    ]);
    expect((await api.call('DELETE /account', {token: idle})).body.code).toBe(
      'sign_in_needed',
    );
    minutesLater(30 * 24 * 60);
    await forgetExpired(store.database);
    expect(await rows('sessions')).toHaveLength(2);
  });

  test('a repeated deletion is told that the account is gone, on any of its phones', async () => {
    const token = await api.signIn('twice@example.org');
    const other = await api.signIn('twice@example.org');
    await api.call('DELETE /account', {token});
    const anew = await api.signIn('twice@example.org');
    for (const again of [token, other]) {
      expect(await api.call('DELETE /account', {token: again})).toMatchObject({
        status: 401,
        body: {code: 'account_deleted'},
      });
    }
    expect((await api.call('GET /favourites', {token: anew})).status).toBe(200);
  });

  test('signing out revokes that token alone', async () => {
    const token = await api.signIn('two@example.org');
    const other = await api.signIn('two@example.org');
    expect((await api.call('POST /auth/sign-out', {token})).status).toBe(204);
    expect((await api.call('GET /favourites', {token})).status).toBe(401);
    expect((await api.call('GET /favourites', {token: other})).status).toBe(
      200,
    );
  });

  test('the database holds no contact, code or token', async () => {
    const token = await api.signIn('secret@example.org');
    await ask('secret@example.org');
    const stored = JSON.stringify(
      await Promise.all(
        ['users', 'sessions', 'sign_in_codes', 'quotas'].map(rows),
      ),
    );
    expect(stored).toContain('code_hash');
    for (const secret of [token, api.lastCode(), 'example.org', '127.0.0.1']) {
      expect(stored).not.toContain(secret);
    }
  });

  test('codes and counts are forgotten once they expire, and not before', async () => {
    await ask('tidy@example.org');
    await forgetExpired(store.database);
    expect(await rows('sign_in_codes')).not.toEqual([]);
    minutesLater(48 * 60);
    await forgetExpired(store.database);
    expect([await rows('sign_in_codes'), await rows('quotas')]).toEqual([
      [],
      [],
    ]);
  });
});
