// Replays the event sequences that ProseMirror, Lexical and CKEditor report for each keyboard. They
// are not recordings, and a sequence reported for several keyboards is given to one of them.
import { InputConnection } from './InputConnection';
import {
  dispatchBeforeInput,
  dispatchKeyDown,
  getPlainText,
  getSelectionOffsets,
  replaceSelection,
  selectOffsets,
  sendKey,
  setEngineSelection,
  waitForTimers,
} from './textField';

interface SoftKeyboard {
  typeCharacter(character: string): void;
  pressEnter(): void;
  pressBackspace(): void;
  /** Presses space, which replaces the last `length` characters with `word`. */
  autocorrect(length: number, word: string): void;
  /** Replaces the last `length` characters with `word` and a space. */
  pickSuggestion(length: number, word: string): void;
  swipeDelete(length: number): void;
  /** `text` revises `previousText`, which is empty at the start of an utterance. */
  updateDictation(previousText: string, text: string): void;
  /** The selection or the text has changed for another reason than a key. */
  restartInput(): void;
  finishInput(): void;
}

export type KeyboardAction = {
  [Name in keyof SoftKeyboard]: [Name, ...Parameters<SoftKeyboard[Name]>];
}[keyof SoftKeyboard];

const LETTER = /\p{L}/u;

function hasSelection() {
  return !getSelection()!.isCollapsed;
}

/** Returns the letters on both sides of the selection's end. */
function findWordAtCaret() {
  const text = getPlainText();
  const caret = getSelectionOffsets().end;
  const head = /\p{L}*$/u.exec(text.slice(0, caret))![0];
  const tail = /^\p{L}*/u.exec(text.slice(caret))![0];
  return { head, tail, start: caret - head.length, end: caret + tail.length };
}

/** Composes every word, and marks any old word that the caret touches (ckeditor5#12456). */
class Gboard implements SoftKeyboard {
  protected readonly connection = new InputConnection();
  /** Kept here, as on a phone, so that a composition that the editor breaks repeats its text. */
  protected composedText = '';

  typeCharacter(character: string) {
    if (LETTER.test(character)) return this.composeText(this.composedText + character);
    this.finishInput();
    this.connection.commitText(character);
  }

  pressEnter() {
    this.finishInput();
    sendKey('Enter');
  }

  pressBackspace() {
    if (this.composedText) return this.composeText(this.composedText.slice(0, -1));
    this.finishInput();
    this.deleteBackward();
  }

  autocorrect(length: number, word: string) {
    this.retypeWord(length, word);
  }

  pickSuggestion(length: number, word: string) {
    if (!this.composedText) return this.retypeWord(length, word);
    this.commitWord(`${this.composedText.slice(0, -length)}${word} `);
  }

  swipeDelete(length: number) {
    this.finishInput();
    const { end } = getSelectionOffsets();
    selectOffsets(end - length, end);
    this.connection.commitText('');
  }

  updateDictation(previousText: string, text: string) {
    if (previousText === '') this.finishInput();
    this.connection.setComposingText(text);
  }

  /** Also marks a word while several lines are selected (ckeditor5#12369). */
  restartInput() {
    this.finishInput();
    const { head, tail, start, end } = findWordAtCaret();
    if (start < end) this.connection.setComposingRegion(start, end);
    if (tail === '' && !hasSelection()) this.composedText = head;
  }

  finishInput() {
    this.composedText = '';
    this.connection.finishComposingText();
  }

  protected deleteBackward() {
    if (hasSelection() || getSelectionOffsets().end === 0) sendKey('Backspace');
    else this.connection.deleteSurroundingText(1);
  }

  protected commitWord(text: string) {
    this.composedText = '';
    this.connection.commitText(text);
  }

  /** Deletes the word and inserts another (w3c/input-events#181). */
  private retypeWord(length: number, word: string) {
    this.finishInput();
    this.connection.deleteSurroundingText(length);
    this.connection.commitText(`${word} `);
  }

  private composeText(text: string) {
    if (!this.composedText) this.finishInput();
    this.composedText = text;
    this.connection.setComposingText(text);
  }
}

/** Its Enter and Backspace cannot be cancelled, and Enter can be part of the composed text. */
class SamsungKeyboard extends Gboard {
  override pressEnter() {
    if (this.composedText) return this.commitWord(`${this.composedText}\n`);
    this.finishInput();
    sendKey('Enter', { cancelable: false });
  }

  override autocorrect(length: number, word: string) {
    this.pickSuggestion(length, word);
  }

  protected override deleteBackward() {
    sendKey('Backspace', { cancelable: false });
  }
}

/** Commits each letter, rewrites the whole word at a space, and sends text in place of keys. */
class SwiftKey extends Gboard {
  override typeCharacter(character: string) {
    this.finishInput();
    const { head, start } = findWordAtCaret();
    if (character !== ' ' || head === '' || hasSelection()) return this.commitWord(character);
    this.connection.setComposingRegion(start, start + head.length);
    this.commitWord(`${head} `);
  }

  override pressEnter() {
    this.finishInput();
    this.connection.commitText('\n');
  }

  override swipeDelete(length: number) {
    this.finishInput();
    this.connection.deleteSurroundingText(length);
  }
}

/** Composes nothing, and replaces ranges instead. */
class IosKeyboard implements SoftKeyboard {
  typeCharacter(character: string) {
    if (dispatchKeyDown({ key: character })) this.replaceText('insertText', 0, character);
  }

  pressEnter() {
    sendKey('Enter');
  }

  pressBackspace() {
    sendKey('Backspace');
  }

  autocorrect(length: number, word: string) {
    this.replaceText('insertReplacementText', length, word);
    this.typeCharacter(' ');
  }

  /** A deletion and an insertion in one task, as for each Korean syllable (lexical#8475). */
  pickSuggestion(length: number, word: string) {
    this.replaceText('deleteContentBackward', length, '');
    this.replaceText('insertText', 0, `${word} `);
  }

  swipeDelete(length: number) {
    this.replaceText('deleteContentBackward', length, '');
  }

  /** Each revision replaces the whole utterance (lexical#8711). */
  updateDictation(previousText: string, text: string) {
    this.replaceText('insertText', previousText.length, text);
  }

  restartInput() {}

  finishInput() {}

  /** Replaces the `length` characters before the caret or, if that is 0, the selection. */
  private replaceText(inputType: string, length: number, text: string) {
    const { end } = getSelectionOffsets();
    if (length > 0) setEngineSelection(end - length, end);
    const data = inputType === 'insertText' ? text : null;
    if (dispatchBeforeInput(inputType, { data })) replaceSelection(text);
  }
}

const KEYBOARD_CLASSES = { Gboard, Samsung: SamsungKeyboard, SwiftKey, iOS: IosKeyboard };

export type KeyboardName = keyof typeof KEYBOARD_CLASSES;

let keyboard: SoftKeyboard;

export function switchKeyboard(name: KeyboardName) {
  keyboard = new KEYBOARD_CLASSES[name]();
}

/** Performs each action in a task of its own. */
export async function performKeyboardActions(...actions: KeyboardAction[]) {
  for (const [name, ...args] of actions) {
    Reflect.apply(keyboard[name], keyboard, args);
    await waitForTimers();
  }
}
