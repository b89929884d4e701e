import path from 'node:path';

import { buildSync } from 'esbuild';

import { EDITOR_HTML } from '../../../src/webview/editor/editorHtml';
import type {
  EditorEvent,
  EditorRequest,
  EditorStatus,
} from '../../../src/webview/editor/messages';
import type { FormatCommand } from '../../../src/webview/editor/model/formatCommands';
import { applyLinePatch, type Line } from '../../../src/webview/editor/model/lines';
import type { ClipboardContent } from '../../../src/webview/editor/model/NoteClipboard';
import { createDeliveryScript } from '../../../src/webview/channel/bridge';
import { decodeError } from '../../../src/webview/channel/errorCodec';
import { decodeMessage, encodeMessage } from '../../../src/webview/channel/messageCodec';
import {
  formatCaretState,
  formatLines,
  parseLines,
  parseState,
} from '../../webview/editor/stateNotation';
import { openBrowserWindow, type BrowserWindow } from './browserWindow';
import type * as InjectedModule from './injected/main';

type Injected = typeof InjectedModule;

const SECTION_BREAK_IN_LIST = /<\/(ol|ul)><\/div><div[^>]*><\1[^>]*>/g;

function bundleInjectedScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'injected/main.ts')],
    bundle: true,
    write: false,
    globalName: 'injected',
  });
  return `${outputFiles[0]!.text}; void (window.injected = injected)`;
}

/** The editor's WebView exactly as it ships, in the engine under test, with this as its host. */
class EditorWebView {
  status: EditorStatus | undefined;
  /** The title that Undo or Redo last asked for. */
  restoredTitle: string | undefined;
  private readonly injectedScript = bundleInjectedScript();
  private window!: BrowserWindow;
  private lines: readonly Line[] = [];

  async launch() {
    this.window = await openBrowserWindow();
    await this.reload();
  }

  close() {
    return this.window.close();
  }

  async reload() {
    await this.window.loadHtml(EDITOR_HTML, this.injectedScript);
  }

  /** Loads and focuses a note in the notation of `parseState`. */
  async openNote(markedHtml: string) {
    const { lines, selection } = parseState(markedHtml);
    this.lines = lines;
    this.restoredTitle = undefined;
    await this.sendRequest({ type: 'loadLines', lines, maxBodyBytes: 1_000_000 });
    await this.sendRequest({ type: 'setFocus', isFocused: true });
    await this.callInjected('selectRange', selection);
  }

  async sendRequest(request: EditorRequest) {
    const message = encodeMessage({ type: 'call', method: 'handleRequest', args: [request] });
    await this.runScript(createDeliveryScript(message));
  }

  applyFormat(command: FormatCommand) {
    return this.sendRequest({ type: 'applyFormat', command });
  }

  /** Calls a function of `injected/main.ts` inside the WebView. */
  callInjected<Name extends keyof Injected>(name: Name, ...args: Parameters<Injected[Name]>) {
    return this.runScript<Awaited<ReturnType<Injected[Name]>>>(
      `return injected.${name}(...${JSON.stringify(args)})`,
    );
  }

  async pressKeys(...keys: string[]) {
    await this.window.pressKeys(keys);
    await this.runScript('');
  }

  /** A line break in `text` presses Enter. */
  typeText(text: string) {
    return this.pressKeys(...[...text].map((key) => (key === '\n' ? 'Enter' : key)));
  }

  paste(content: Partial<ClipboardContent>) {
    return this.callInjected('dispatchClipboardEvent', 'paste', content);
  }

  /** Returns the note as the host would store it, after checking that the DOM shows the same. */
  async readBodyHtml() {
    const displayedHtml = await this.callInjected('getDisplayedHtml');
    const bodyHtml = formatLines(this.lines);
    expect(formatLines(parseLines(displayedHtml.replace(SECTION_BREAK_IN_LIST, '')))).toBe(
      bodyHtml,
    );
    return bodyHtml;
  }

  /** Like `readBodyHtml`, with "|" at the end of the DOM selection. */
  async readMarkedHtml() {
    await this.readBodyHtml();
    const caret = await this.callInjected('getCaretPosition');
    const selection = { start: caret, end: caret };
    return formatCaretState({ lines: this.lines, selection, pendingMarks: null });
  }

  /** Runs a function body, and then handles the messages that the WebView has posted. */
  private async runScript<Value>(script: string): Promise<Value> {
    const { value, messages } = await this.window.evaluate<{ value: Value; messages: string[] }>(
      `injected.runAction(() => { ${script} })`,
    );
    for (const message of messages.map(decodeMessage)) {
      if (message.type !== 'call') continue;
      if (message.method === 'reportError') throw decodeError(message.args[0] as never);
      this.handleEvent(message.args[0] as EditorEvent);
    }
    return value;
  }

  private handleEvent(event: EditorEvent) {
    if (event.type === 'linesChanged') this.lines = applyLinePatch(this.lines, event.patch);
    if (event.type === 'statusChanged') this.status = event.status;
    if (event.type === 'titleChanged') this.restoredTitle = event.title;
  }
}

/** One WebView serves a whole test file. */
export function setUpEditorWebView() {
  const editor = new EditorWebView();
  beforeAll(() => editor.launch());
  afterAll(() => editor.close());
  return editor;
}
