import type { EditorState } from './editorState';

const MAX_STEP_COUNT = 500;
/** A longer pause in typing starts a new step. */
const STEP_TIMEOUT_MS = 1000;

/** What the note's title, its body or both hold. */
export type FieldValue =
  | { field: 'title'; title: string }
  | { field: 'body'; state: EditorState }
  | { field: 'both'; title: string; state: EditorState };

interface UndoStep {
  before: FieldValue;
  after: FieldValue;
}

/**
 * The edits of the title and the body, in one order. Steps hold whole states, which is cheap
 * because states share their unchanged lines.
 */
export class UndoHistory {
  private readonly undoSteps: UndoStep[] = [];
  private redoSteps: UndoStep[] = [];
  /** null if the last step is closed. */
  private lastEditTime: number | null = null;

  canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** Extends the last step if that is open, in the same field and at most `timeoutMs` old. */
  recordEdit(before: FieldValue, after: FieldValue, timeoutMs = STEP_TIMEOUT_MS): void {
    const now = performance.now();
    const isOpen = this.lastEditTime !== null && now - this.lastEditTime <= timeoutMs;
    const lastStep = this.undoSteps.at(-1);
    if (isOpen && lastStep?.after.field === after.field) lastStep.after = after;
    else this.undoSteps.push({ before, after });
    if (this.undoSteps.length > MAX_STEP_COUNT) this.undoSteps.shift();
    this.redoSteps = [];
    this.lastEditTime = now;
  }

  closeStep(): void {
    this.lastEditTime = null;
  }

  undoStep(): FieldValue | undefined {
    this.closeStep();
    const step = this.undoSteps.pop();
    if (step) this.redoSteps.push(step);
    return step?.before;
  }

  redoStep(): FieldValue | undefined {
    const step = this.redoSteps.pop();
    if (step) this.undoSteps.push(step);
    return step?.after;
  }
}
