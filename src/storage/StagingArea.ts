import type { FileSystem, FileWriter } from '../device/fileSystem';
import { attemptCleanup } from './attemptCleanup';
import type { WrittenOutput } from './outputFiles';
import type { OutputProducer } from './storage';

/** Holds one job's outputs under the cache root until they are complete. */
export class StagingArea {
  private readonly fileSystem: FileSystem;
  private readonly createId: () => string;
  private readonly outputs: WrittenOutput[] = [];

  constructor(fileSystem: FileSystem, createId: () => string) {
    this.fileSystem = fileSystem;
    this.createId = createId;
  }

  getOutputUri(outputId: string): string {
    return this.fileSystem.resolveUri('cache', `staging/${outputId}`);
  }

  /** Runs `produce`, and closes every file that it created whether or not it succeeds. */
  async writeOutputs(produce: OutputProducer): Promise<WrittenOutput[]> {
    const openWriters = new Set<FileWriter>();
    try {
      await produce(async (draft) => {
        const output = { id: this.createId(), draft, sizeBytes: 0 };
        this.outputs.push(output);
        const writer = await this.fileSystem.createWriter(this.getOutputUri(output.id));
        openWriters.add(writer);
        return {
          ...writer,
          reopen: async () => {
            if (openWriters.delete(writer)) await writer.close();
            return this.fileSystem.openSource(this.getOutputUri(output.id));
          },
        };
      });
      for (const writer of openWriters) {
        openWriters.delete(writer);
        await writer.close();
      }
      for (const output of this.outputs) {
        const uri = this.getOutputUri(output.id);
        if (output.draft.isTemporary) await this.fileSystem.deleteEntry(uri);
        else output.sizeBytes = (await this.fileSystem.openSource(uri)).size;
      }
      return this.outputs.filter(({ draft }) => !draft.isTemporary);
    } finally {
      for (const writer of openWriters) await attemptCleanup(writer.close());
    }
  }

  async deleteOutputs(): Promise<void> {
    for (const { id } of this.outputs) await this.fileSystem.deleteEntry(this.getOutputUri(id));
  }
}
