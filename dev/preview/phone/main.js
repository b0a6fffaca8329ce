import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../../app/App.js';
import { features } from '../../../app/src/navigation/features.js';
import { navigationRef } from '../../../app/src/navigation/openScreen.js';
import { createPhone } from './createPhone.js';

// On by default on a phone only. It hides the tabs that are not selected.
enableScreens();

const { services, controls } = createPhone();
window.phoneControls = controls;
// The screens benchmark opens every registered screen through these.
window.appControls = { features, navigationRef };

document.documentElement.classList.toggle(
  'has-system-bars',
  new URLSearchParams(window.location.search).has('systemBars'),
);

// A phone has its fonts before the first layout.
Promise.all([...document.fonts].map(font => font.load())).then(() => {
  AppRegistry.registerComponent('Hoofspoor', () => App);
  AppRegistry.runApplication('Hoofspoor', {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
});
