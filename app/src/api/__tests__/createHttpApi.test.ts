import {once} from 'node:events';
import {createServer} from 'node:http';

import {createHttpApi} from '../createHttpApi';

test('a call that gets no answer fails after 10 seconds, and no sooner, with "Needs connection"', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const {port} = silent.address() as any;
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const failed = jest.fn();
  const call = createHttpApi(`http://127.0.0.1:${port}`).city().catch(failed);
  await once(silent, 'request');

  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(failed.mock.calls[0][0]).toMatchObject({
    status: null,
    message: 'Needs connection',
  });
  silent.close().closeAllConnections();
});
