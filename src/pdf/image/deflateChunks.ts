/** Returns the zlib stream of `chunks`, which are produced only as fast as they are consumed. */
export async function deflateChunks(
  chunks: Iterator<Uint8Array<ArrayBuffer>>,
): Promise<Uint8Array> {
  const input = new ReadableStream<BufferSource>({
    pull(controller) {
      const chunk = chunks.next();
      if (chunk.done) controller.close();
      else controller.enqueue(chunk.value);
    },
  });
  const deflated = new Response(input.pipeThrough(new CompressionStream('deflate')));
  return new Uint8Array(await deflated.arrayBuffer());
}
