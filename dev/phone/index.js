// Must be first: it defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../../app/App.js';
import appManifest from '../../app/app.json';
import { createNativeServices } from '../../app/src/services/native/createNativeServices.js';
import { createLocalBilling } from '../standIns/localBilling.js';
import { createLocalPush } from '../standIns/localPush.js';

const services = {
  ...createNativeServices(),
  billing: createLocalBilling(),
  push: createLocalPush(),
};

const DevRoot = () => <App services={services} />;

AppRegistry.registerComponent(appManifest.name, () => DevRoot);
