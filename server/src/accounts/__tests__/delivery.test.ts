import {once} from 'node:events';
import {connect, createServer} from 'node:net';

import {createTransport} from 'nodemailer';

import {
  listenOnLoopback,
  mailServer,
  newStore,
  serve,
} from '../../__tests__/testServer';
import {mailOptions} from '../delivery';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['smtp://team:secret@mail.example.org', 'ETLS'],
  ['smtp://127.0.0.1.example.org', 'ETLS'],
  ['smtp://mail.example.org?opportunisticTLS=true', 'ETLS'],
  ['smtp://127.0.0.1?requireTLS=true', 'ETLS'],
  ['smtp://mail.example.org?requireTLS=false', 'sent'],
  ['smtp://mail.example.org?ignoreTLS=true', 'sent'],
  ['smtp://localhost', 'sent'],
  ['smtp://[::1]', 'sent'],
])('where %s offers no TLS, the outcome is %s', async (url, expected) => {
  const {port, inbox} = await mailServer();
  const outcome = await createTransport({
    ...mailOptions(url),
    // Whatever host is named, the test's own server answers.
    getSocket(_options, give) {
      const connection = connect(port, '127.0.0.1', () =>
        give(null, {connection}),
      );
    },
  })
    .sendMail({
      from: 'map@example.org',
      to: 'ada@example.org',
      text: 'The code is 123456',
    })
    .then(
      () => 'sent',
      ({code}) => code,
    );
  expect([outcome, inbox.length]).toEqual([
    expected,
    expected === 'sent' ? 1 : 0,
  ]);
});

test("a mail server that never ends its answer is dropped inside the app's 10 s, also during shut-down", async () => {
  const dawdler = createServer(socket => {
    socket.write('220 Hello\r\n');
    const dribble = setInterval(() => socket.write('250-Wait\r\n'), 20);
    socket
      .on('close', () => clearInterval(dribble))
      .on('error', () => {})
      .resume();
  });
  const port = await listenOnLoopback(dawdler);
  const {call, servers} = await serve(await newStore('SQLite', []), {
    env: {NAVMAP_SMTP_URL: `smtp://127.0.0.1:${port}`},
  });
  const deadline = new AbortController();
  const timeout = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(deadline.signal);

  const answer = call('POST /auth/code', {body: {contact: 'ada@example.org'}});
  const [socket] = await once(dawdler, 'connection');
  await once(socket, 'data');
  const dropped = new Promise(resolve => socket.on('close', resolve));
  const stopped = servers[0].stop();
  expect(timeout.mock.calls).toEqual([[8000]]);
  deadline.abort();
  expect((await answer).body.code).toBe('code_not_sent');
  await Promise.all([dropped, stopped]);
});
