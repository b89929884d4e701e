import { listenToHost, postToHost } from '../../hostBridge';
import { decodeBase64, encodeBase64 } from '../base64';
import type { AssetKind, HostMethods, PageMethods } from '../messages';
import { RpcEndpoint } from '../RpcEndpoint';

// Without a JIT, the host encodes an input chunk or decodes an output chunk in under 10 ms.
const INPUT_CHUNK_BYTES = 512 * 1024;
// Longer messages outlive minor garbage collections, which raises the peak memory of a long job.
const OUTPUT_CHUNK_BYTES = 64 * 1024;

let endpoint: RpcEndpoint<PageMethods, HostMethods>;

/** Must run before the other functions of this module. */
export async function connectToHost(handlers: PageMethods): Promise<void> {
  endpoint = new RpcEndpoint(postToHost, handlers);
  listenToHost((message) => endpoint.receiveMessage(message));
  await endpoint.callMethod('signalReady', null);
}

export async function readSourceRange(
  sourceId: number,
  start: number,
  end: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(end - start);
  for (let offset = start; offset < end; offset += INPUT_CHUNK_BYTES) {
    const length = Math.min(INPUT_CHUNK_BYTES, end - offset);
    const base64 = await endpoint.callMethod('readSource', { sourceId, offset, length });
    bytes.set(decodeBase64(base64), offset - start);
  }
  return bytes;
}

export async function readAsset(kind: AssetKind, fileName: string): Promise<Uint8Array> {
  return decodeBase64(await endpoint.callMethod('readAsset', { kind, fileName }));
}

/** Waits for the reply to each chunk, so that the host's UI runs between chunks. */
export async function sendOutput(bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += OUTPUT_CHUNK_BYTES) {
    const base64 = encodeBase64(bytes.subarray(offset, offset + OUTPUT_CHUNK_BYTES));
    await endpoint.callMethod('appendOutput', { base64 });
  }
}

/** Sends the zlib stream of `chunks`, which are produced only as fast as they are consumed. */
export async function sendDeflatedOutput(chunks: Iterator<Uint8Array<ArrayBuffer>>): Promise<void> {
  const input = new ReadableStream<BufferSource>({
    pull(controller) {
      const chunk = chunks.next();
      if (chunk.done) controller.close();
      else controller.enqueue(chunk.value);
    },
  });
  const deflated = new Response(input.pipeThrough(new CompressionStream('deflate')));
  await sendOutput(new Uint8Array(await deflated.arrayBuffer()));
}
