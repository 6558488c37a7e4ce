import {aRoute, CENTRE, LEVEL_DOOR, spot} from '@testing/fixtures';
import {openApp, pass, press} from '@testing/openApp';
import {SPEECH_MS} from '@testing/standInDevice';

function walking(app: Awaited<ReturnType<typeof openApp>>) {
  async function stand(seconds: number, eastM: number, northM: number) {
    for (let second = 0; second < seconds; second++) {
      app.phone.moveTo(spot(eastM, northM));
      await pass(1000);
    }
  }
  return {
    ...app,
    stand,
    async north(fromM: number, toM: number, strideM = 10) {
      for (let northM = fromM; northM <= toM; northM += strideM) {
        await stand(1, 0, northM);
      }
    },
    lastRequest: () =>
      app.backend.calls.findLast(({name}) => name === 'route')!.args[0] as any,
  };
}

/** By way of Search and the preview. The stand-in's route runs 200 m north from the centre, then 200 m east to the door. */
export async function setOff(
  button: string,
  {stored = {}, ...options}: any = {},
) {
  const app = await openApp({
    ...options,
    stored: {edition: 'blind', ...stored},
  });
  for (const name of [/^Search/, /^City Library/, 'Go', 'Show route']) {
    await press(name);
  }
  await pass(2 * SPEECH_MS);
  app.phone.heard.length = 0;
  await press(button);
  return walking(app);
}

/** On the same route, straight from Home, which costs far less. */
export async function resume({
  stored = {},
  route = aRoute(CENTRE, LEVEL_DOOR, 'walk_blind'),
  ...options
}: any = {}) {
  const request = {origin: CENTRE, entranceId: 'e2', profile: route.profile};
  const unfinishedTrip = {plan: {route, request}, at: Date.now()};
  const app = await openApp({
    ...options,
    stored: {edition: 'blind', unfinishedTrip, ...stored},
  });
  await press(/^Resume/);
  return walking(app);
}
