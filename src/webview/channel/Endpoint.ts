import { decodeError, encodeError, type EncodedError } from './errorCodec';

/** What one side of a channel offers the other. */
export type Methods = Record<string, (...args: never[]) => unknown>;

/** A call without an `id` gets no reply. */
type CallMessage = { type: 'call'; id?: number; method: string; args: unknown[] };

/** pell reads the editor's channel too, so no `type` may be one of its own. */
export type ChannelMessage =
  | CallMessage
  | { type: 'ready' }
  | { type: 'result'; id: number; value: unknown }
  | { type: 'error'; id: number; error: EncodedError };

export type CallMethod<Remote extends Methods> = <Name extends keyof Remote & string>(
  method: Name,
  ...args: Parameters<Remote[Name]>
) => Promise<Awaited<ReturnType<Remote[Name]>>>;

interface EndpointOptions<Local> {
  methods: Local;
  sendMessage(message: ChannelMessage): void;
  /** The other side has called `signalReady`. */
  onReady?(): void;
}

interface PendingCall {
  resolve(value: never): void;
  reject(error: Error): void;
}

/** One side of a typed two-way channel. Replies are matched to calls by id. */
export class Endpoint<Local extends Methods, Remote extends Methods> {
  private readonly options: EndpointOptions<Local>;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextId = 1;
  private closeReason: Error | undefined;

  constructor(options: EndpointOptions<Local>) {
    this.options = options;
  }

  /** Rejects with the error that the remote method throws. */
  readonly callMethod: CallMethod<Remote> = (method, ...args) =>
    new Promise((resolve, reject) => {
      if (this.closeReason) throw this.closeReason;
      const id = this.nextId++;
      this.pendingCalls.set(id, { resolve, reject });
      this.sendMessage({ type: 'call', id, method, args });
    });

  /** Calls a remote method without a reply. */
  notify<Name extends keyof Remote & string>(
    method: Name,
    ...args: Parameters<Remote[Name]>
  ): void {
    this.sendMessage({ type: 'call', method, args });
  }

  signalReady(): void {
    this.sendMessage({ type: 'ready' });
  }

  receiveMessage(message: ChannelMessage): void {
    if (this.closeReason) return;
    if (message.type === 'ready') return this.options.onReady?.();
    if (message.type === 'call') {
      if (message.id === undefined) this.invokeMethod(message);
      else void this.answerCall(message.id, message);
      return;
    }
    const pendingCall = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if (message.type === 'result') pendingCall?.resolve(message.value as never);
    else pendingCall?.reject(decodeError(message.error));
  }

  /** Rejects every pending and later call with `reason`, and ignores further messages. */
  close(reason: Error): void {
    this.closeReason ??= reason;
    for (const { reject } of this.pendingCalls.values()) reject(reason);
    this.pendingCalls.clear();
  }

  private invokeMethod({ method, args }: CallMessage): unknown {
    const handler = this.options.methods[method];
    if (!handler) throw new Error(`unknown method ${method}`);
    return handler(...(args as never[]));
  }

  private async answerCall(id: number, message: CallMessage): Promise<void> {
    try {
      this.sendMessage({ type: 'result', id, value: await this.invokeMethod(message) });
    } catch (error) {
      this.sendMessage({ type: 'error', id, error: encodeError(error) });
    }
  }

  private sendMessage(message: ChannelMessage): void {
    if (!this.closeReason) this.options.sendMessage(message);
  }
}
