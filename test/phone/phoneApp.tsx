// Drives the component that index.ts registers.
import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { IS_IOS } from '../support/native/fakePhone';
import { NativeWebView } from '../support/native/NativeWebView';
import { queueDocumentPick } from '../support/native/pickerModules';

// Chromium starts, and lazily loaded modules are compiled, inside these waits.
configure({ asyncUtilTimeout: 40_000 });
// The query cache's five-minute collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
// Expo first registers a placeholder under the same name.
const RootComponent = registerComponent.mock.calls.findLast(([name]) => name === 'main')![1]();

export function launchApp(): void {
  render(<RootComponent />);
}

/** Of several matches, presses the last: sheets and dialogs render after the screen. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
}

export function findWebView(): Promise<NativeWebView> {
  return waitFor(() => screen.UNSAFE_getByType(NativeWebView).instance);
}

export async function findNoteBody() {
  const page = await (await findWebView()).pendingPage;
  const body = page.getByRole('textbox', { name: 'Note', exact: true });
  await waitFor(() => body.waitFor());
  return body;
}

/** Leaves the editor open. */
export async function writeNewNote(text: string): Promise<void> {
  await pressControl('New note');
  const body = await findNoteBody();
  await waitFor(() => body.pressSequentially(text));
  await screen.findByText(new RegExp(`${text.length} characters`));
}

export async function openToolWithFiles(
  toolName: string,
  files: Record<string, Uint8Array>,
): Promise<void> {
  // React Navigation exposes a tab as a button on iOS.
  await pressControl(/^PDF Tools/, IS_IOS ? 'button' : 'tab');
  await pressControl(toolName);
  queueDocumentPick(files);
  await pressControl(/^Choose PDF/);
  for (const name of Object.keys(files)) await screen.findByText(name);
}
