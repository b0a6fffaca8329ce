import axios, { AxiosError } from 'axios';

// Screen tests open no sockets: every request fails as it does offline.
axios.defaults.adapter = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

// The Jest mocks that these libraries publish for their native modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
