import '../support/native/installNativeModules';

import { screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { phoneKeyValueStore } from '../../src/phone/phoneKeyValueStore';
import { launchApp } from '../phone/phoneApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('the splash is hidden once the first screen shows', async () => {
  launchApp();

  await screen.findByText('No notes yet');

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the splash does not cover a launch error', async () => {
  jest.spyOn(phoneKeyValueStore, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  launchApp();

  await screen.findByRole('button', { name: 'Try again' });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the splash stays while the storage is opening', async () => {
  const getItem = jest.spyOn(phoneKeyValueStore, 'getItem').mockReturnValue(new Promise(() => {}));
  launchApp();

  await waitFor(() => expect(getItem).toHaveBeenCalled());

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});
