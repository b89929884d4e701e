import { isUnreadablePdfError, PdfError } from '../pdf/PdfError';
import type { PdfInput } from '../pdf/toolContext';
import { throwIfCancelled } from '../utils/TimeSlicer';
import type { InputFacts, InputServices } from './jobInput';

export interface InspectionContext extends Pick<InputServices, 'engine' | 'renderer'> {
  signal: AbortSignal | undefined;
}

const LOCKED_FACTS: InputFacts = { lock: 'needsPassword', pageCount: 0 };

export function hasPdfErrorCode(error: unknown, code: PdfError['code']): boolean {
  return error instanceof PdfError && error.code === code;
}

export async function inspectImage(): Promise<InputFacts> {
  return { lock: 'none', pageCount: 1 };
}

export async function inspectForEditing(
  input: PdfInput,
  { engine, signal }: InspectionContext,
): Promise<InputFacts> {
  const inspection = await engine.runOperation('inspectPdf', [input], { signal });
  return inspection.lock === 'needsPassword' ? LOCKED_FACTS : inspection;
}

/** An archive stores its inputs unchanged, so their encryption method is irrelevant. */
export async function inspectForArchiving(
  input: PdfInput,
  context: InspectionContext,
): Promise<InputFacts> {
  try {
    return await inspectForEditing(input, context);
  } catch (error) {
    if (hasPdfErrorCode(error, 'unsupportedEncryption')) return LOCKED_FACTS;
    throw error;
  }
}

/** Resolves with undefined unless the renderer finds an encrypted document with all its pages. */
async function inspectWithRenderer(
  { source, password }: PdfInput,
  { renderer, signal }: InspectionContext,
): Promise<InputFacts | undefined> {
  try {
    const document = await renderer.openDocument(source, password, signal);
    document.close();
    if (!document.isEncrypted || document.hasMissingPages) return undefined;
    const lock = password ? 'openedWithPassword' : 'opensWithoutPassword';
    return { lock, pageCount: document.pageCount };
  } catch (error) {
    throwIfCancelled(signal);
    if (hasPdfErrorCode(error, 'incorrectPassword')) throw error;
    return hasPdfErrorCode(error, 'passwordRequired') ? LOCKED_FACTS : undefined;
  }
}

/** Rejects an unencrypted file, and accepts one that can only be rebuilt as images. */
export async function inspectForUnlocking(
  input: PdfInput,
  context: InspectionContext,
): Promise<InputFacts> {
  try {
    const facts = await inspectForEditing(input, context);
    if (facts.lock === 'none') throw new PdfError('notLocked');
    return facts;
  } catch (error) {
    const facts = isUnreadablePdfError(error) && (await inspectWithRenderer(input, context));
    if (!facts) throw error;
    return { ...facts, isRenderOnly: true };
  }
}
