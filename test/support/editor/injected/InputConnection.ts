import {
  createDomRange,
  dispatchBeforeInput,
  dispatchKeyDown,
  getRangeOffsets,
  getRoot,
  getSelectionOffsets,
  replaceSelection,
  setEngineSelection,
} from './textField';

function dispatchCompositionEvent(type: string, data: string) {
  getRoot().dispatchEvent(new CompositionEvent(type, { data, bubbles: true }));
}

/**
 * The calls of Android's `InputConnection`, with the events and the order of steps that Blink's
 * `InputMethodController` gives them.
 */
export class InputConnection {
  /** Live, so that it collapses if the editor replaces the composed text's node. */
  private compositionRange = new Range();

  setComposingRegion(start: number, end: number) {
    if (!this.isComposing()) dispatchCompositionEvent('compositionstart', '');
    this.compositionRange = createDomRange(start, end);
  }

  setComposingText(text: string) {
    this.dispatchUnidentifiedKey();
    if (!this.isComposing()) dispatchCompositionEvent('compositionstart', '');
    // The composition is in place before the editor sees `input`.
    const markText = () => {
      const { endContainer, endOffset } = getSelection()!.getRangeAt(0);
      this.compositionRange.setStart(endContainer, endOffset - text.length);
      this.compositionRange.setEnd(endContainer, endOffset);
    };
    addEventListener('input', markText, true);
    this.replaceComposition(text);
    removeEventListener('input', markText, true);
    if (text === '') dispatchCompositionEvent('compositionend', '');
  }

  commitText(text: string) {
    this.dispatchUnidentifiedKey();
    if (this.isComposing()) {
      this.replaceComposition(text);
      dispatchCompositionEvent('compositionend', text);
    } else if (dispatchBeforeInput('insertText', { data: text })) {
      replaceSelection(text);
    }
  }

  finishComposingText() {
    if (!this.isComposing()) return;
    const text = this.compositionRange.toString();
    this.compositionRange = new Range();
    dispatchCompositionEvent('compositionend', text);
  }

  /** Ignores cancellation, and sets the caret by its text offset after the `input` event. */
  deleteSurroundingText(beforeLength: number) {
    this.dispatchUnidentifiedKey();
    const end = getSelectionOffsets().start;
    const start = end - beforeLength;
    setEngineSelection(start, end);
    dispatchBeforeInput('deleteContentBackward');
    replaceSelection('');
    setEngineSelection(start);
  }

  private isComposing() {
    return !this.compositionRange.collapsed;
  }

  private dispatchUnidentifiedKey() {
    dispatchKeyDown({ key: 'Unidentified', isComposing: this.isComposing() });
  }

  private replaceComposition(text: string) {
    if (this.isComposing()) {
      const { start, end } = getRangeOffsets(this.compositionRange);
      setEngineSelection(start, end);
    }
    this.compositionRange = new Range();
    dispatchCompositionEvent('compositionupdate', text);
    dispatchBeforeInput('insertCompositionText', { data: text, cancelable: false });
    replaceSelection(text);
  }
}
