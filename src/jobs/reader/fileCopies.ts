import type { FileSystem } from '../../device/fileSystem';
import type { OutputFile } from '../../records/records';
import type { FileReference } from '../../storage/createFileReference';
import type { Storage } from '../../storage/storage';
import { withRangeCopy } from '../../utils/byteStreams';
import type { ProgressContext } from '../../utils/progress';
import { throwIfCancelled, TimeSlicer } from '../../utils/TimeSlicer';
import type { Engine } from '../../webview/engine/engine';

interface CopyContext extends ProgressContext {
  fileSystem: FileSystem;
  signal: AbortSignal;
}

/** Adds a byte-for-byte copy of `file` to Files, so a locked PDF stays locked. */
export async function keepPickedFile(
  file: FileReference,
  storage: Storage,
  { fileSystem, signal, reportProgress }: CopyContext,
): Promise<OutputFile> {
  const source = await fileSystem.openSource(file.uri);
  const slicer = new TimeSlicer(signal);
  let copiedLength = 0;
  const [keptFile] = await storage.addFiles(async (createFile) => {
    const sink = await createFile({ name: file.name, kind: 'pdf', source: 'kept' });
    async function write(chunk: Uint8Array): Promise<void> {
      await sink.write(chunk);
      copiedLength += chunk.length;
      reportProgress(copiedLength / source.size);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      throwIfCancelled(signal);
    }
    await withRangeCopy({ write }).copyRange(source, 0, source.size);
  });
  return keptFile!;
}

/** The caller deletes `copyUri`, also after a rejection. */
export async function writeUnlockedCopy(
  { uri, name, password }: FileReference,
  copyUri: string,
  engine: Engine,
  { fileSystem, signal, reportProgress }: CopyContext,
): Promise<void> {
  const source = await fileSystem.openSource(uri);
  const writer = await fileSystem.createWriter(copyUri);
  try {
    await engine.runOperation('unlockPdf', [{ name, source, password }], {
      signal,
      onProgress: reportProgress,
      createOutput: async () => ({
        ...writer,
        reopen: () => fileSystem.openSource(copyUri),
      }),
    });
  } finally {
    await writer.close();
  }
}
