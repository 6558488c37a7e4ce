import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import {createHttpApi} from '@/api/createHttpApi';
import {createDevice} from '@/device/createDevice';
import {putQueriesOnClock} from '@/putQueriesOnClock';

import App from './App';
import {name} from './app.json';
import './global.css';

putQueriesOnClock();
const api = createHttpApi(Config.NAVMAP_API_URL);
const device = createDevice();

AppRegistry.registerComponent(
  name,
  () => () => createElement(App, {api, device}),
);
