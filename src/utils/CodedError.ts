export type ErrorParams = Readonly<Record<string, string | number>>;

/** An expected failure. The screens translate `code` and interpolate `params` into the message. */
export abstract class CodedError<Code extends string> extends Error {
  readonly code: Code;
  readonly params: ErrorParams;

  constructor(code: Code, params: ErrorParams = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(params)}`, options);
    this.code = code;
    this.params = params;
  }
}
