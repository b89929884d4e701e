import { findTextChange } from '../../../webview/editor/model/findTextChange';
import { diffLines, getLineText, type Line } from '../../../webview/editor/model/lines';

const VERSION_INTERVAL_MS = 10 * 60 * 1000;
// About one sentence.
const LARGE_DELETION_LENGTH = 50;

interface RecordedEdit<State> {
  before: State;
  newLines: readonly Line[];
  timeMs: number;
}

function joinLineTexts(lines: readonly Line[]): string {
  return lines.map(getLineText).join('\n');
}

function countRemovedCharacters(oldLines: readonly Line[], newLines: readonly Line[]): number {
  const patch = diffLines(oldLines, newLines);
  if (!patch) return 0;
  const removedLines = oldLines.slice(patch.startIndex, patch.startIndex + patch.deleteCount);
  const change = findTextChange(joinLineTexts(removedLines), joinLineTexts(patch.insertedLines), 0);
  return change.end - change.start;
}

/**
 * Chooses the states of one sitting that become versions: before its first edit, every ten minutes
 * and before a large deletion. An edit only appends to a list, which is examined at the next save.
 */
export class VersionSelector<State extends { lines: readonly Line[] }> {
  private readonly edits: RecordedEdit<State>[] = [];
  private lastVersionTimeMs = -Infinity;
  /** Consecutive edits that remove text, as a held Backspace does, count as one deletion. */
  private deletion: { before: State; removedCount: number } | null = null;

  recordEdit(before: State, newLines: readonly Line[]): void {
    this.edits.push({ before, newLines, timeMs: Date.now() });
  }

  /** Returns the states chosen since the last call. */
  takeStates(): State[] {
    const states = new Set<State>();
    for (const edit of this.edits.splice(0)) {
      const stateBeforeDeletion = this.trackDeletion(edit);
      if (stateBeforeDeletion) states.add(stateBeforeDeletion);
      if (Math.abs(edit.timeMs - this.lastVersionTimeMs) >= VERSION_INTERVAL_MS) {
        states.add(edit.before);
        this.lastVersionTimeMs = edit.timeMs;
      }
    }
    return [...states];
  }

  /** Returns the state before the current deletion if `edit` makes it a large one. */
  private trackDeletion({ before, newLines }: RecordedEdit<State>): State | null {
    const removedCount = countRemovedCharacters(before.lines, newLines);
    const deletion = this.deletion ?? { before, removedCount: 0 };
    const wasLarge = deletion.removedCount >= LARGE_DELETION_LENGTH;
    deletion.removedCount += removedCount;
    this.deletion = removedCount > 0 ? deletion : null;
    if (wasLarge) return removedCount >= LARGE_DELETION_LENGTH ? before : null;
    return deletion.removedCount >= LARGE_DELETION_LENGTH ? deletion.before : null;
  }
}
