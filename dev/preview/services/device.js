import { deviceStore } from '../phone/deviceStore.js';
import { readBlob } from './files.js';

const { getState, setState, subscribe } = deviceStore;

export const keychain = {
  readSecret: async () => getState().keychainSecret,
  writeSecret: async keychainSecret => setState({ keychainSecret }),
  clearSecret: async () => setState({ keychainSecret: null }),
};

export const connectivity = {
  subscribe: listener => {
    listener(!getState().isAirplaneMode);
    return subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) {
        listener(!state.isAirplaneMode);
      }
    });
  },
};

export const backgroundTasks = {
  start: async (kind, notice) =>
    setState({
      backgroundTasks: { ...getState().backgroundTasks, [kind]: notice },
    }),
  stop: async kind => {
    const { [kind]: stoppedTask, ...runningTasks } = getState().backgroundTasks;
    setState({ backgroundTasks: runningTasks });
  },
};

const TONE_FREQUENCY_HZ = 880;
const TONE_DURATION_S = 0.25;
const TONE_GAIN = 0.1;
let audioContext;

export const sound = {
  playTone: async () => {
    setState({ toneCount: getState().toneCount + 1 });
    // Browsers block audio until the page has had a user gesture.
    if (navigator.userActivation.hasBeenActive) {
      audioContext ??= new AudioContext();
      const oscillator = new OscillatorNode(audioContext, {
        frequency: TONE_FREQUENCY_HZ,
      });
      oscillator
        .connect(new GainNode(audioContext, { gain: TONE_GAIN }))
        .connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(audioContext.currentTime + TONE_DURATION_S);
    }
  },
  startKeepAlive: async () => {},
  stopKeepAlive: async () => {},
};

export const haptics = {
  playTap: () => {},
  playSuccess: () => {},
  playWarning: () => {},
};

const recordShare = entry =>
  setState({ shares: [...getState().shares, entry] });

export const share = {
  shareFile: async ({ uri, mimeType, filename, title }) => {
    const blob = new Blob([await readBlob(uri)], { type: mimeType });
    recordShare({ title, filename, mimeType, uri: URL.createObjectURL(blob) });
  },
  shareText: async ({ message, title }) => recordShare({ title, message }),
};

export const crashReports = {
  setUserId: async () => {},
  recordError: async error => console.error('Crash report:', error),
};
