import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useForegroundStore } from '../../app/src/hooks/useForegroundUpdates.js';

const setAppState = appState =>
  act(() => {
    AppState.currentState = appState;
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(appState);
  });

const renderDistance = () => {
  const store = createStore(() => ({ distanceM: 0 }));
  const { result } = renderHook(() =>
    useForegroundStore(store, state => state.distanceM),
  );
  const setDistance = distanceM => act(() => store.setState({ distanceM }));
  return { result, setDistance };
};

test('renders a change in the foreground', () => {
  const { result, setDistance } = renderDistance();
  setAppState('active');

  setDistance(100);

  expect(result.current).toBe(100);
});

test('does not render a change in the background', () => {
  const { result, setDistance } = renderDistance();
  setAppState('background');

  setDistance(100);

  expect(result.current).toBe(0);
});

test('renders the latest state on return to the foreground', () => {
  const { result, setDistance } = renderDistance();
  setAppState('background');
  setDistance(100);

  setAppState('active');

  expect(result.current).toBe(100);
});
