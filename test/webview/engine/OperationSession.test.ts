import {
  createRemoteSource,
  SourceRegistry,
  type SourceHandle,
} from '../../../src/webview/channel/remoteSources';
import { OperationSession } from '../../../src/webview/engine/OperationSession';

function callFunctionReturning(bytes: Uint8Array, sources = new SourceRegistry()) {
  const session = new OperationSession(sources, {});
  return session.callArgument(
    session.registerFunction(async () => bytes),
    [],
  );
}

test("a function's short result needs no further call", async () => {
  expect(await callFunctionReturning(Uint8Array.of(1, 2))).toEqual(Uint8Array.of(1, 2));
});

test("a function's long result is released once read", async () => {
  const sources = new SourceRegistry();
  const handle = (await callFunctionReturning(new Uint8Array(1_300_000), sources)) as SourceHandle;

  const bytes = await createRemoteSource(handle, sources.readSource).read(0, handle.size);

  expect(bytes.length).toBe(1_300_000);
  await expect(sources.readSource(handle.sourceId, 0, 1)).rejects.toThrow('was released');
});
