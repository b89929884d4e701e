import '../support/native/installNativeModules';

import { screen, waitFor } from '@testing-library/react-native';

import { logUncaughtErrors } from '../../src/phone/logUncaughtErrors';
import { phoneKeyValueStore } from '../../src/phone/phoneKeyValueStore';
import { launchApp, pressControl } from '../phone/phoneApp';
import { receiveFile } from '../support/native/externalAppModules';
import { fakePhone, IS_IOS } from '../support/native/fakePhone';
import { documentPickerModule } from '../support/native/pickerModules';

const TAB_ROLE = IS_IOS ? 'button' : 'tab';

async function shareErrorLog(): Promise<string> {
  await pressControl('Share error log');
  await waitFor(() => expect(receiveFile).toHaveBeenCalled());
  return receiveFile.mock.lastCall[0].content;
}

test("a native failure can be shared after a restart, without the file's name", async () => {
  documentPickerModule.getDocumentAsync.mockRejectedValueOnce(
    new Error('java.lang.SecurityException: cannot read Salary.pdf'),
  );
  launchApp();
  await pressControl(/^PDF Tools/, TAB_ROLE);
  await pressControl('View');
  await waitFor(() => expect(fakePhone.asyncStorageRows.has('errorLog')).toBe(true));
  screen.unmount();
  launchApp();

  await pressControl(/^Settings/, TAB_ROLE);
  await pressControl(/^About/);
  await pressControl('Error log');
  const text = await shareErrorLog();

  expect(text).toMatch(/Error pickFailed\nat .*\nCaused by Error: SecurityException/);
  expect(text).not.toContain('Salary');
});

test('the cause of a failed launch can be shared', async () => {
  jest.spyOn(phoneKeyValueStore, 'getItem').mockRejectedValueOnce(new Error('SQLiteException'));
  launchApp();

  expect(await shareErrorLog()).toContain('Error: SQLiteException');
});

test('a fatal error is stored before React Native ends the process', async () => {
  launchApp();
  await screen.findByText('No notes yet');
  const storedAtExit = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(fakePhone.asyncStorageRows.get('errorLog'))),
  );
  logUncaughtErrors();

  ErrorUtils.getGlobalHandler()(new RangeError('Invalid array length'), true);

  expect(await storedAtExit).toMatch(/"fatal".*RangeError/);
});
