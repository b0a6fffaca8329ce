import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useOverlayStore } from '../../app/src/components/feedback/overlayStore.js';
import { PillButton, Screen, Sheet } from '../../app/src/components/index.js';
import { renderPushedScreen } from '../support/screens/renderPushedScreen.js';

/** Calls the listeners from newest to oldest until one handles the press, as Android does. */
const pressBackButton = () =>
  act(() => {
    BackHandler.addEventListener.mock.calls.findLast(([, listener]) =>
      listener(),
    );
  });

const SteppedScreen = () => {
  const [step, setStep] = useState(1);
  return (
    <Screen
      title={`Step ${step}`}
      onBack={step === 2 ? () => setStep(1) : undefined}
    >
      <PillButton label="Next" onPress={() => setStep(2)} />
    </Screen>
  );
};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
});

test('the back button returns to the previous step', async () => {
  await renderPushedScreen(SteppedScreen);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Next' }));

  pressBackButton();

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
});

test('a sheet stops hosting confirmations when its screen is covered', async () => {
  await renderPushedScreen(({ navigation }) => (
    <Sheet title="Details" onClose={() => {}}>
      <PillButton label="Open" onPress={() => navigation.push('Home')} />
    </Sheet>
  ));

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Open' }),
  );

  expect(useOverlayStore.getState().sheetIds).toEqual([]);
});
