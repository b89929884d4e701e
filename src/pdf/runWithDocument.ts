import type { Renderer, RendererDocument } from './renderer';
import type { PdfInput } from './toolContext';

/** Keeps a file open in the renderer for as long as `operation` runs. */
export async function runWithDocument<Result>(
  renderer: Renderer,
  { source, password }: Pick<PdfInput, 'source' | 'password'>,
  operation: (document: RendererDocument) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const document = await renderer.openDocument(source, password, signal);
  try {
    return await operation(document);
  } finally {
    document.close();
  }
}
