import { View } from 'react-native';
import { createLocalBilling } from '../../../dev/standIns/localBilling.js';
import { createLocalPush } from '../../../dev/standIns/localPush.js';
import { createMemoryKeychain } from '../memoryKeychain.js';
import { createMemoryRealtime } from '../memoryRealtime.js';
import { createMemorySqlite } from '../memorySqlite.js';

const mockAsync = result => jest.fn(async () => result);

/** A subscribe function. A test calls its `emit(value)` to notify listeners. */
const createSubscription = (...initialValues) => {
  const listeners = new Set();
  const subscribe = listener => {
    listeners.add(listener);
    initialValues.forEach(value => listener(value));
    return () => {
      listeners.delete(listener);
    };
  };
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
};

const createPermissionMocks = () => ({
  getPermission: mockAsync('granted'),
  requestPermission: mockAsync('granted'),
  openSettings: mockAsync(),
});

const createNotifications = () => {
  const alertsById = new Map();
  return {
    ...createPermissionMocks(),
    schedule: async alert => {
      alertsById.set(alert.id, alert);
    },
    display: mockAsync(),
    listScheduled: async () => [...alertsById.values()],
    cancel: async ids => ids.forEach(id => alertsById.delete(id)),
    onOpen: createSubscription(),
  };
};

const createFiles = () => {
  const contentsByName = new Map();
  const toUri = name => `file:///${name}`;
  const writeFile = async (name, content) => {
    contentsByName.set(name, content);
    return toUri(name);
  };
  return {
    importFile: (sourceUri, name) => writeFile(name, sourceUri),
    getUri: async name => (contentsByName.has(name) ? toUri(name) : null),
    removeFile: async name => contentsByName.delete(name),
    removeDirectory: async directoryName =>
      [...contentsByName.keys()]
        .filter(name => name.startsWith(`${directoryName}/`))
        .forEach(name => contentsByName.delete(name)),
    getUploadPart: async (name, type) => ({ uri: toUri(name), name, type }),
    download: mockAsync({ status: 404 }),
    downloadToCache: mockAsync({ status: 404, uri: null }),
    writeCacheFile: writeFile,
    clearCache: mockAsync(),
    readText: async uri => contentsByName.get(uri.replace(toUri(''), '')),
  };
};

/** Confirm with `fireEvent(getByTestId('date-time-picker'), 'confirm', date)`. */
const DateTimePicker = props => <View testID="date-time-picker" {...props} />;

/**
 * In-memory services for screen tests. The phone starts offline, and signed in
 * if `session` ({token, user}) is given. Other options replace whole services.
 */
export const createMemoryServices = ({ session, ...overrides } = {}) => ({
  config: { apiUrl: 'https://api.example.test', appVersion: '1.0.0' },
  keychain: createMemoryKeychain(session),
  sqlite: createMemorySqlite(),
  connectivity: { subscribe: createSubscription(false) },
  realtime: createMemoryRealtime(),
  location: { ...createPermissionMocks(), watchFixes: createSubscription() },
  motion: { watchSamples: createSubscription() },
  backgroundTasks: { start: mockAsync(), stop: mockAsync() },
  notifications: createNotifications(),
  sound: {
    playTone: mockAsync(),
    startKeepAlive: mockAsync(),
    stopKeepAlive: mockAsync(),
  },
  haptics: {
    playTap: jest.fn(),
    playSuccess: jest.fn(),
    playWarning: jest.fn(),
  },
  files: createFiles(),
  photoPicker: { pickPhotos: mockAsync([]) },
  documentPicker: { pickDocument: mockAsync(null) },
  share: { shareFile: mockAsync(), shareText: mockAsync() },
  crashReports: { setUserId: mockAsync(), recordError: mockAsync() },
  views: { DateTimePicker, Map: null },
  billing: createLocalBilling(),
  push: createLocalPush(),
  ...overrides,
});
