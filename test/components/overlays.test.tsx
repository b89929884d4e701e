import '../support/native/installNativeModules';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { launchApp, pressControl } from '../phone/phoneApp';
import { fakePhone } from '../support/native/fakePhone';
import { buildNoteRecord } from '../support/recordBuilders';

// The preset's mock omits the code that keeps the native text in step with `value`.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

async function pressInNoteMenu(...names: string[]): Promise<void> {
  for (const name of ['More options', ...names]) await pressControl(name);
}

beforeEach(() => {
  for (const note of [buildNoteRecord({ title: 'Soup' }), buildNoteRecord({ title: 'Stew' })]) {
    fakePhone.asyncStorageRows.set(`note:${note.id}`, JSON.stringify(note));
  }
  launchApp();
});

test.each([
  ['Folder name', ['Move to folder', 'New folder']],
  ['File name', ['Export']],
])('a keystroke in %s does not overwrite the native text', async (label, buttonNames) => {
  await pressInNoteMenu(...buttonNames);
  const field = await screen.findByLabelText(label);
  const setTextAndSelection = jest.fn();
  Object.assign(field.parent!.instance, { setTextAndSelection });

  fireEvent(field, 'change', { nativeEvent: { text: 'W', eventCount: 1 } });

  expect(setTextAndSelection).not.toHaveBeenCalled();
});

test("a sheet's title takes the screen reader's focus", async () => {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

  await pressInNoteMenu('Export');

  await waitFor(() =>
    expect(sendEvent.mock.lastCall).toMatchObject([
      { props: { children: 'Export note' } },
      'focus',
    ]),
  );
});

test("a field's error is announced", async () => {
  await pressInNoteMenu('Move to folder', 'New folder', 'Create');

  const alert = await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
});

test('a tap on the scrim closes only the keyboard while that is open', async () => {
  await pressInNoteMenu('Move to folder', 'New folder');
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  act(() => screen.UNSAFE_getByProps({ tabIndex: -1 }).props.onPress());
  isVisible.mockRestore();

  expect(screen.getByLabelText('Folder name')).toBeOnTheScreen();
});

test('opening a sheet dismisses the toast that would cover it', async () => {
  await pressInNoteMenu('Delete', 'Delete');
  await screen.findByText('Note deleted');

  await pressControl('More options');

  expect(screen.queryByText('Note deleted', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
