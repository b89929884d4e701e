import '../support/native/installNativeModules';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createPhoneStorage } from '../../src/phone/createPhoneStorage';
import { phoneDevice } from '../../src/phone/phoneDevice';
import { IS_IOS } from '../support/native/fakePhone';
import { fakeScreenLock, localAuthenticationModule } from '../support/native/screenLockModules';
import { buildNoteRecord } from '../support/recordBuilders';
import { launchApp, pressControl } from './phoneApp';

const NOTE_TITLE = 'Diary';

async function launchLockedApp() {
  const storage = createPhoneStorage();
  await storage.open();
  await storage.saveNote(buildNoteRecord({ title: NOTE_TITLE }));
  await storage.updateSettings({ appLockDelaySeconds: 0 });
  launchApp();
  await screen.findByText(NOTE_TITLE, { includeHiddenElements: true });
}

async function setLockSwitch(value: boolean) {
  await pressControl(/^Settings/, IS_IOS ? 'button' : 'tab');
  fireEvent(await screen.findByLabelText('App lock'), 'valueChange', value);
}

/** The testing library's switch role and matcher know only the iOS view. */
function isLockSwitchOn() {
  return screen.getByLabelText('App lock').props[IS_IOS ? 'value' : 'on'];
}

function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
}

test('an open picker explains going to the background only on Android', async () => {
  const pick = phoneDevice.pickers.pickPhotos(1);

  expect(phoneDevice.screenLock.isSystemDialogOpen()).toBe(!IS_IOS);
  await pick;
});

test('turning the lock on hides the app in the switcher', async () => {
  launchApp();

  await setLockSwitch(true);

  await waitFor(() => expect(fakeScreenLock.isHiddenInSwitcher).toBe(true));
});

test('the lock cannot be turned on without a passcode', async () => {
  fakeScreenLock.hasPasscode = false;
  launchApp();

  await setLockSwitch(true);

  await screen.findByText(/^Set a screen lock/);
  expect(isLockSwitchOn()).toBe(false);
});

test('the lock stays on if the prompt for turning it off fails', async () => {
  await launchLockedApp();
  await screen.findByText(NOTE_TITLE);
  fakeScreenLock.promptError = 'lockout';

  await setLockSwitch(false);

  await screen.findByText(/^The phone couldn't confirm/);
  expect(isLockSwitchOn()).toBe(true);
});

test('notes are hidden from a screen reader until the owner is confirmed', async () => {
  fakeScreenLock.promptError = 'lockout';
  await launchLockedApp();
  await screen.findByText(/^The phone couldn't confirm/);
  expect(screen.queryByText(NOTE_TITLE)).toBeNull();

  fakeScreenLock.promptError = undefined;
  await pressControl('Unlock');

  expect(await screen.findByText(NOTE_TITLE)).toBeVisible();
});

test('the prompt accepts the passcode in place of biometrics', async () => {
  await phoneDevice.screenLock.authenticateOwner({ message: 'Unlock', cancelLabel: 'Cancel' });

  expect(localAuthenticationModule.authenticateAsync).toHaveBeenCalledWith(
    expect.not.objectContaining({ disableDeviceFallback: true }),
  );
});

test('the owner gets in after removing the passcode', async () => {
  fakeScreenLock.hasPasscode = false;
  await launchLockedApp();
  await screen.findByText(/^This phone no longer has a screen lock/);

  await pressControl('Unlock');

  expect(await screen.findByText(NOTE_TITLE)).toBeVisible();
});

test('notes are hidden as soon as the app leaves the foreground', async () => {
  await launchLockedApp();
  await screen.findByText(NOTE_TITLE);

  changeAppState(IS_IOS ? 'inactive' : 'background');

  expect(screen.getByText(NOTE_TITLE, { includeHiddenElements: true })).not.toBeVisible();
});
