import { v4 as createUuid } from 'uuid';
import { deviceStore } from './deviceStore.js';

// The gateway (vite/gatewayPlugin.js) reads these cookies on every request.
const writeCookie = (name, value) => {
  document.cookie = `${name}=${value}; path=/; SameSite=Strict`;
};

export const initializeNetwork = () => {
  writeCookie('device_id', createUuid());
  writeCookie('airplane_mode', deviceStore.getState().isAirplaneMode);
};

export const setAirplaneMode = async isAirplaneMode => {
  writeCookie('airplane_mode', isAirplaneMode);
  deviceStore.setState({ isAirplaneMode });
  if (isAirplaneMode) {
    await fetch('/gateway/disconnect', { method: 'POST' });
  }
};
