export const DEVICE_STORAGE_KEY = 'preview.device';

export const PERMISSION_STATUSES = {
  location: ['undetermined', 'granted', 'approximate', 'denied', 'disabled'],
  notifications: ['undetermined', 'granted', 'denied'],
  camera: ['granted', 'denied', 'unavailable'],
  motion: ['granted', 'unavailable'],
};

export const INITIAL_DEVICE_STATE = {
  keychainSecret: null,
  isAirplaneMode: false,
  clockOffsetMs: 0,
  textScale: 1,
  permissions: {
    location: 'undetermined',
    notifications: 'undetermined',
    camera: 'granted',
    motion: 'granted',
  },
  gait: null,
  route: null,
  routeOffsetM: 0,
  lastPosition: null,
  playbackRate: 1,
  scheduledAlerts: [],
  displayedAlerts: [],
  purchaseOutcome: 'purchased',
  receipts: [],
  toneCount: 0,
  openedSettings: null,
  shares: [],
  backgroundTasks: {},
};
