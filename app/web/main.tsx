import {cityInfoSchema} from '@navmap/core';
import {Provider} from 'jotai';
import {createRoot} from 'react-dom/client';

import type {Api} from '@/api/Api';
import {createHttpApi} from '@/api/createHttpApi';
import {readSavedAnswer} from '@/api/savedAnswers';
import {unfinishedTripSchema} from '@/atoms/guidance';
import {deviceStorage, readStored} from '@/atoms/storedAtom';
import {followBrowser} from '@/device/browser/followBrowser';
import {traveller} from '@/device/browser/traveller';
import {createDevice} from '@/device/createDevice.web';

import App from '../App';
import '../global.css';
import Panel from './panel/Panel';
import {routeAtom, transcriptAtom} from './panel/state';
import './preview.css';

const http = createHttpApi('');
const api: Api = {
  ...http,
  async route(request) {
    const answer = await http.route(request);
    if ('path' in answer && !request.lessOf) {
      traveller.set(routeAtom, answer);
    }
    return answer;
  },
};

// Undo, Resume and the preview's other route change the route with no request.
deviceStorage.addOnValueChangedListener(key => {
  const trip =
    key === 'unfinishedTrip' &&
    readStored(deviceStorage, key, unfinishedTripSchema);
  if (trip && trip.plan.route.id !== traveller.get(routeAtom)?.id) {
    traveller.set(routeAtom, trip.plan.route);
  }
});

const device = createDevice();
device.speaker.listen(({text}) =>
  traveller.set(transcriptAtom, said => [...said, text]),
);

http
  .city()
  .catch(() => readSavedAnswer('city', cityInfoSchema)?.value)
  .then(city => city && followBrowser(city));

createRoot(document.getElementById('phone')!).render(
  <App api={api} device={device} />,
);
createRoot(document.getElementById('panel')!).render(
  <Provider store={traveller}>
    <Panel api={http} />
  </Provider>,
);
