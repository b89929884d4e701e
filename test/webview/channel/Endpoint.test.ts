import { PdfError } from '../../../src/pdf/PdfError';
import { Endpoint, type Methods } from '../../../src/webview/channel/Endpoint';
import { decodeMessage, encodeMessage } from '../../../src/webview/channel/messageCodec';

function connectTo<Remote extends Methods>(methods: Remote) {
  const local: Endpoint<Methods, Remote> = new Endpoint({
    methods: {},
    sendMessage: (message) => remote.receiveMessage(decodeMessage(encodeMessage(message))),
  });
  const remote = new Endpoint({
    methods,
    sendMessage: (message) => local.receiveMessage(decodeMessage(encodeMessage(message))),
  });
  return local;
}

test('replies reach their calls in any order', async () => {
  const endpoint = connectTo({
    wait: (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs, delayMs)),
  });

  const replies = [20, 0].map((delayMs) => endpoint.callMethod('wait', delayMs));

  expect(await Promise.all(replies)).toEqual([20, 0]);
});

test('bytes and any text cross unchanged', async () => {
  const endpoint = connectTo({ echo: (value: unknown) => value });
  const value = { bytes: Uint8Array.of(0, 128, 255), text: '"\u0001bytes" \u2028 \ud83d' };

  expect(await endpoint.callMethod('echo', value)).toEqual(value);
});

test.each([
  new PdfError('pageOutOfRange', { count: 3 }),
  new RangeError('Array buffer allocation failed'),
])('%p keeps its class and message', async (error) => {
  const endpoint = connectTo({ fail: () => Promise.reject(error) });

  const received = await endpoint.callMethod('fail').catch((reason) => reason);

  expect([received.constructor, received.message]).toEqual([error.constructor, error.message]);
});

test('closing rejects a pending call', async () => {
  const endpoint = connectTo({ hang: () => new Promise(() => {}) });
  const reply = endpoint.callMethod('hang');

  endpoint.close(new Error('closed'));

  await expect(reply).rejects.toThrow('closed');
});
