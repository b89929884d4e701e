import '../support/native/installNativeModules';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../phone/phoneApp';
import { fakePhone, IS_IOS } from '../support/native/fakePhone';
import { buildNoteRecord } from '../support/recordBuilders';

const TAB_ROLE = IS_IOS ? 'button' : 'tab';

/** As when the taps are queued while the JavaScript thread is busy. */
async function pressBeforeNextRender(...names: string[]): Promise<void> {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
}

beforeEach(() => {
  const note = buildNoteRecord({ title: 'Soup' });
  fakePhone.asyncStorageRows.set(`note:${note.id}`, JSON.stringify(note));
  launchApp();
});

test('a double tap on Export writes one file', async () => {
  await pressControl('More options');
  await pressControl('Export');
  await pressControl('TXT', 'radio');

  await pressBeforeNextRender('Export', 'Export');
  await pressControl('Files', TAB_ROLE);

  expect(await screen.findAllByText(/^Soup.*\.txt$/)).toHaveLength(1);
});

test('taps on two tool tiles open only the first tool', async () => {
  await pressControl('PDF Tools', TAB_ROLE);

  await pressBeforeNextRender('Merge', 'Split');

  expect(screen.getByRole('heading', { name: 'Merge' })).toBeOnTheScreen();
});
