import { PDFName, PDFNull, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { getOneOrMany } from '../core/pdfObjects';
import { RefMap } from '../core/RefMap';

interface UndoRecord {
  dict: PDFDict;
  key: PDFName;
  value: PDFObject | undefined;
}

function assignEntry({ dict, key, value }: UndoRecord): void {
  if (value) dict.set(key, value);
  else dict.delete(key);
}

/** Edits dictionaries in place with an undo log, so that Split parses its input only once. */
export class ReversibleEditor {
  /** For the writer, which then follows no omitted reference, whichever object still holds it. */
  readonly replacements = new RefMap<PDFObject>();
  private readonly omittedDirectObjects = new Set<PDFObject | undefined>();
  private readonly undoLog: UndoRecord[] = [];

  /** A direct object is only marked: the caller removes it from its container. */
  omitObject(entry: PDFObject): void {
    if (entry instanceof PDFRef) this.replacements.set(entry, PDFNull);
    else this.omittedDirectObjects.add(entry);
  }

  isOmitted(entry: PDFObject | undefined): boolean {
    return entry instanceof PDFRef
      ? this.replacements.get(entry) !== undefined
      : this.omittedDirectObjects.has(entry);
  }

  /** An undefined `value` deletes the entry. */
  setEntry(dict: PDFDict, key: PDFName | string, value: PDFObject | undefined): void {
    const name = typeof key === 'string' ? PDFName.of(key) : key;
    const previousValue = dict.get(name);
    if (previousValue === value) return;
    this.undoLog.push({ dict, key: name, value: previousValue });
    assignEntry({ dict, key: name, value });
  }

  deleteEntries(dict: PDFDict | undefined, ...keys: (PDFName | string)[]): void {
    if (!dict) return;
    for (const key of keys) this.setEntry(dict, key, undefined);
  }

  /** Removes omitted objects from the array at `key`, where the writer would leave nulls. */
  removeOmittedElements(dict: PDFDict | undefined, key: string): void {
    if (!dict) return;
    const elements = getOneOrMany(dict, key);
    const keptElements = elements.filter((element) => !this.isOmitted(element));
    if (keptElements.length < elements.length) {
      this.setEntry(dict, key, dict.context.obj(keptElements));
    }
  }

  undoEdits(): void {
    for (let record = this.undoLog.pop(); record; record = this.undoLog.pop()) {
      assignEntry(record);
    }
  }
}
