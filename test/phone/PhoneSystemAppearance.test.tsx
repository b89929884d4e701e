import '../support/native/installNativeModules';

import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance } from 'react-native';

import { IS_IOS } from '../support/native/fakePhone';
import { launchApp, pressControl } from './phoneApp';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

async function selectTheme(name: string): Promise<void> {
  await pressControl(name, 'radio');
  await screen.findByRole('radio', { name, checked: true });
}

beforeEach(async () => {
  launchApp();
  await pressControl('Settings', IS_IOS ? 'button' : 'tab');
  await selectTheme('Dark');
});

test('the Dark theme overrides the native colour scheme', () => {
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the Dark theme gives the navigation bar light buttons', () => {
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});

test('the System theme removes the override', async () => {
  await selectTheme('System');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
