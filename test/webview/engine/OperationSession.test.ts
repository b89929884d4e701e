import { createRemoteSource, SourceRegistry } from '../../../src/webview/channel/remoteSources';
import { OperationSession } from '../../../src/webview/engine/OperationSession';

test.each([0, 1_300_000])("a function's result of %d bytes is released once read", async (size) => {
  const sources = new SourceRegistry();
  const session = new OperationSession(sources, {});
  const functionIndex = session.registerFunction(async () => new Uint8Array(size));
  const handle = await session.callArgument(functionIndex, []);

  const bytes = await createRemoteSource(handle, sources.readSource).read(0, size);

  expect(bytes.length).toBe(size);
  await expect(sources.readSource(handle.sourceId, 0, 1)).rejects.toThrow('was released');
});
