import type { EditorState } from './editorState';

const MAX_STEP_COUNT = 500;

interface UndoStep {
  before: EditorState;
  after: EditorState;
}

/** Steps hold whole states, which is cheap because states share their unchanged lines. */
export class UndoHistory {
  private readonly undoSteps: UndoStep[] = [];
  private redoSteps: UndoStep[] = [];

  canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  recordEdit(before: EditorState, after: EditorState, extendsLastStep: boolean): void {
    const lastStep = this.undoSteps.at(-1);
    if (lastStep && extendsLastStep) lastStep.after = after;
    else this.undoSteps.push({ before, after });
    if (this.undoSteps.length > MAX_STEP_COUNT) this.undoSteps.shift();
    this.redoSteps = [];
  }

  undoStep(): EditorState | undefined {
    const step = this.undoSteps.pop();
    if (step) this.redoSteps.push(step);
    return step?.before;
  }

  redoStep(): EditorState | undefined {
    const step = this.redoSteps.pop();
    if (step) this.undoSteps.push(step);
    return step?.after;
  }
}
