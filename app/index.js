// Must be first: it defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App.js';
import appManifest from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices.js';

const services = createNativeServices();

const ReleaseRoot = () => <App services={services} />;

AppRegistry.registerComponent(appManifest.name, () => ReleaseRoot);
