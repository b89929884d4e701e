type Methods = Record<string, (params: never) => Promise<unknown>>;

type RpcRequest = { type: 'request'; id: number; method: string; params: unknown };
type RpcMessage =
  | RpcRequest
  | { type: 'result'; id: number; value: unknown }
  | { type: 'error'; id: number; description: string };

interface PendingCall {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/** One end of a two-way call channel over string messages. Replies are matched to calls by id. */
export class RpcEndpoint<Local extends Methods, Remote extends Methods> {
  private readonly postMessage: (message: string) => void;
  private readonly handlers: Local;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextId = 1;

  constructor(postMessage: (message: string) => void, handlers: Local) {
    this.postMessage = postMessage;
    this.handlers = handlers;
  }

  callMethod<Name extends keyof Remote & string>(
    method: Name,
    params: Parameters<Remote[Name]>[0],
  ): ReturnType<Remote[Name]> {
    const id = this.nextId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
      this.sendMessage({ type: 'request', id, method, params });
    }) as ReturnType<Remote[Name]>;
  }

  receiveMessage(text: string): void {
    const message = JSON.parse(text) as RpcMessage;
    if (message.type === 'request') {
      void this.answerRequest(message);
      return;
    }
    const pendingCall = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if (message.type === 'result') pendingCall?.resolve(message.value);
    else pendingCall?.reject(new Error(message.description));
  }

  private async answerRequest({ id, method, params }: RpcRequest): Promise<void> {
    try {
      const handler = this.handlers[method];
      if (!handler) throw new Error(`unknown method ${method}`);
      this.sendMessage({ type: 'result', id, value: await handler(params as never) });
    } catch (error) {
      this.sendMessage({ type: 'error', id, description: `${method} failed: ${String(error)}` });
    }
  }

  private sendMessage(message: RpcMessage): void {
    this.postMessage(JSON.stringify(message));
  }
}
