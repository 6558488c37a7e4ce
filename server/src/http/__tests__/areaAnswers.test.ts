import Fastify from 'fastify';

import {areaAnswers} from '../areaAnswers';

test('an area is worked out once for a city, and anew after an import', async () => {
  let city: any = {directory: 'Zürich'};
  let asked = 0;
  const send = areaAnswers({current: () => city} as any);
  const api = Fastify().get('/', (_request, reply) =>
    send(reply, name => ({name, asked: ++asked})),
  );
  const address = await api.listen({host: '127.0.0.1', port: 0});
  const get = async url => (await fetch(address + url)).json();

  expect(await get('/?bbox=a')).toEqual({name: 'Zürich', asked: 1});
  expect(await get('/?bbox=b')).toEqual({name: 'Zürich', asked: 2});
  expect(await get('/?bbox=a')).toEqual({name: 'Zürich', asked: 1});
  city = {directory: 'Aachen'};
  expect(await get('/?bbox=a')).toEqual({name: 'Aachen', asked: 3});
  await api.close();
});
