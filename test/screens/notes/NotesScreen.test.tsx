import '../../support/native/installNativeModules';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../../src/App';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/components/controls/PressFilter';
import { pressControl } from '../../phone/phoneApp';
import { createTestDevice } from '../../support/createTestDevice';
import { MemoryStorage } from '../../support/MemoryStorage';
import { buildNoteRecord } from '../../support/recordBuilders';

const NOTE = buildNoteRecord({ title: 'Soup' });

let storage: MemoryStorage;
let device: ReturnType<typeof createTestDevice>;

beforeEach(() => {
  storage = new MemoryStorage();
  storage.notes.set(NOTE.id, NOTE);
  device = createTestDevice(storage.fileSystem);
});

function renderApp() {
  render(<App storage={storage} device={device} />);
}

async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

test('skeleton cards show until the notes have loaded', async () => {
  const getNotes = jest.spyOn(storage, 'getNotes').mockReturnValue(new Promise(() => {}));
  renderApp();

  await waitFor(() => expect(getNotes).toHaveBeenCalled());

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('the first notes show while the rest load, and a search does not yet report none', async () => {
  await storage.setFirstNoteIds([NOTE.id]);
  jest.spyOn(storage, 'getNotes').mockReturnValue(new Promise(() => {}));
  renderApp();
  await screen.findByText('Soup');

  fireEvent.changeText(screen.getByLabelText('Search notes'), 'stew');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Duplicate stores an unpinned copy with the same body and colour', async () => {
  storage.notes.set(NOTE.id, { ...NOTE, pinned: true, colorIndex: 2 });
  renderApp();

  await pressButtons('More options', 'Duplicate');
  await screen.findByText('Soup (copy)');

  expect([...storage.notes.values()]).toMatchObject([
    { title: 'Soup', pinned: true },
    { bodyHtml: NOTE.bodyHtml, colorIndex: 2, pinned: false },
  ]);
});

test('Send as text shares the title and the list markers', async () => {
  storage.notes.set(NOTE.id, { ...NOTE, bodyHtml: '<ul><li>leeks</li></ul>' });
  renderApp();

  await pressButtons('More options', 'Send as text');

  await waitFor(() =>
    expect(device.externalApps.shareText).toHaveBeenCalledWith('Soup\n\n• leeks'),
  );
});

test('Recently deleted opens from the list', async () => {
  renderApp();

  await pressControl('Recently deleted');

  expect(await screen.findByText('No deleted notes')).toBeOnTheScreen();
});

test('a failed read is shown as an error that can be retried, not as an empty list', async () => {
  jest.spyOn(storage, 'getNotes').mockRejectedValueOnce(new Error('read failed'));
  renderApp();
  await screen.findByText("Your notes couldn't be loaded");

  await pressControl('Try again');

  expect(await screen.findByText('Soup')).toBeOnTheScreen();
});

test('unreadable notes are reported above the rest', async () => {
  jest.spyOn(storage, 'getNotes').mockResolvedValue({ notes: [NOTE], unreadableCount: 2 });
  renderApp();

  expect(await screen.findByText(/^2 notes couldn't be read/)).toBeOnTheScreen();
  expect(screen.getByText('Soup')).toBeOnTheScreen();
});

test.each([
  [true, 2],
  [false, 0],
])('with haptics set to %s, pin and delete play %i taps', async (haptics, tapCount) => {
  await storage.updateSettings({ haptics });
  renderApp();

  await pressButtons('More options', 'Pin', 'More options', 'Delete', 'Delete');
  await screen.findByText('Note deleted');

  expect(device.playHaptic).toHaveBeenCalledTimes(tapCount);
});

test('an autosave does not render the list behind the editor', async () => {
  renderApp();
  fireEvent.press(await screen.findByText('Soup'));

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Stew');
  await waitFor(() => expect(storage.notes.get(NOTE.id)?.title).toBe('Stew'));
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));

  expect(screen.getByText('Soup', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['tap', { nativeEvent: { pageX: 300, pageY: 480 } }],
  ['keyboard or screen-reader press', { nativeEvent: {} }],
])('a double %s on Continue does not confirm Clear all data twice', async (_name, event) => {
  renderApp();
  fireEvent.press(await screen.findByText('Settings'));
  await pressControl('Clear all data');
  jest.useFakeTimers();

  await act(async () => fireEvent.press(screen.getByText('Continue'), event));
  await act(async () => fireEvent.press(screen.getByText('Erase everything'), event));
  jest.useRealTimers();

  expect(screen.getByText('Erase everything for good?')).toBeOnTheScreen();
  expect(storage.notes.size).toBe(1);
});

test('a keyboard confirms Clear all data once the double-tap timeout has passed', async () => {
  renderApp();
  fireEvent.press(await screen.findByText('Settings'));
  await pressControl('Clear all data');
  const event = { nativeEvent: {} };
  jest.useFakeTimers();

  await act(async () => fireEvent.press(screen.getByText('Continue'), event));
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  jest.useRealTimers();
  fireEvent.press(screen.getByText('Erase everything'), event);

  expect(await screen.findByText('All data cleared')).toBeOnTheScreen();
});
