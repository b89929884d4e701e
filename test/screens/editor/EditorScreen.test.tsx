// The page is scripted here, so that a test controls when its messages arrive.
import '../../support/native/installNativeModules';

import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState, Dimensions } from 'react-native';

import { App } from '../../../src/App';
import type { WebViewHostProps } from '../../../src/device/webViewHost';
import { EditorScreen } from '../../../src/screens/editor/EditorScreen';
import type { ChannelMessage } from '../../../src/webview/channel/Endpoint';
import type { EditorEvent, EditorRequest } from '../../../src/webview/editor/messages';
import { getActiveFormat } from '../../../src/webview/editor/model/formatCommands';
import { createTestDevice } from '../../support/createTestDevice';
import { MemoryStorage } from '../../support/MemoryStorage';
import { buildNoteRecord } from '../../support/recordBuilders';
import { parseLines, parseState } from '../../webview/editor/stateNotation';

const receiveRequest = jest.fn<void, [EditorRequest]>();

const backHandlers = new Set<() => void>();

function interceptBackAction(handler: () => void) {
  backHandlers.add(handler);
  return () => void backHandlers.delete(handler);
}

function ScriptedHost({ ref }: WebViewHostProps) {
  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      JSON.parse(message).args.forEach((request: EditorRequest) => receiveRequest(request)),
    requestFocus: () => {},
  }));
  return null;
}

function getHostProps() {
  return screen.UNSAFE_getByType(ScriptedHost).props as WebViewHostProps;
}

async function postMessage(message: ChannelMessage) {
  await act(async () => getHostProps().onMessage(JSON.stringify(message)));
}

function postEvent(event: EditorEvent) {
  return postMessage({ type: 'call', method: 'handleEvent', args: [event] });
}

function postFirstLine(text: string) {
  const patch = { startIndex: 0, deleteCount: 1, insertedLines: parseLines(text) };
  return postEvent({ type: 'linesChanged', patch });
}

async function enterBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('background')));
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
}

async function openStoredNote() {
  const storage = new MemoryStorage();
  const note = buildNoteRecord({ title: 'Plan', bodyHtml: '<p>old</p>', bodyText: 'old' });
  await storage.saveNote(note);
  await renderAsync(
    <App
      storage={storage}
      device={{ ...createTestDevice(), interceptBackAction, EditorHost: ScriptedHost }}
    />,
  );
  const card = await screen.findByText('Plan');
  await act(async () => fireEvent.press(card));
  await waitFor(getHostProps);
  return { note, getStoredNotes: async () => (await storage.getNotes()).notes };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('leaves the note unchanged if the user goes back before the page has loaded', async () => {
  const { note, getStoredNotes } = await openStoredNote();

  await pressButtons('Back');
  await waitForEditorToClose();

  expect(await getStoredNotes()).toEqual([note]);
});

it('keeps the body when the title is edited before the page has loaded', async () => {
  const { getStoredNotes } = await openStoredNote();

  fireEvent.changeText(screen.getByLabelText('Title'), '');
  await pressButtons('Back');
  await waitForEditorToClose();

  expect(await getStoredNotes()).toMatchObject([{ title: '', bodyText: 'old' }]);
});

it('saves in the background, where no timer fires', async () => {
  const { getStoredNotes } = await openStoredNote();
  await postMessage({ type: 'ready' });

  await postFirstLine('abc');
  await enterBackground();

  expect(await getStoredNotes()).toMatchObject([{ bodyText: 'abc' }]);
});

it('loads the unsaved text into the page that replaces a crashed one', async () => {
  await openStoredNote();
  await postMessage({ type: 'ready' });
  await postFirstLine('unsaved');

  act(() => getHostProps().onCrash());
  await postMessage({ type: 'ready' });

  expect(receiveRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: 'loadLines', lines: parseLines('unsaved') }),
  );
});

it('saves and leaves if the page crashes instead of answering', async () => {
  const { getStoredNotes } = await openStoredNote();
  await postMessage({ type: 'ready' });
  await postFirstLine('abc');
  const { onCrash } = getHostProps();

  await pressButtons('Back');
  act(() => onCrash());
  await waitForEditorToClose();

  expect(await getStoredNotes()).toMatchObject([{ bodyText: 'abc' }]);
});

it('leaves the back action to a screen that covers the find sheet', async () => {
  await openStoredNote();
  await pressButtons('More options', 'Find and replace');
  expect(backHandlers.size).toBe(1);

  await act(async () => screen.UNSAFE_getByType(EditorScreen).props.navigation.navigate('Folders'));

  expect(backHandlers.size).toBe(0);
});

it.each([
  [390, false],
  [844, true],
])(
  'with a focused body in a window of height %i, title visibility is %s',
  async (height, isVisible) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), height } });
    await openStoredNote();
    const format = getActiveFormat(parseState('old|'));

    await postEvent({
      type: 'statusChanged',
      status: { format, isFocused: true, canUndo: false, canRedo: false, search: null },
    });

    expect(screen.queryByLabelText('Title') !== null).toBe(isVisible);
  },
);
