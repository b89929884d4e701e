import { PdfError } from '../../pdf/PdfError';
import { RenderError } from '../../pdf/RenderError';
import { CodedError, type ErrorParams } from '../../utils/CodedError';
import { DeviceError } from '../../utils/DeviceError';
import { EngineError } from '../engine/EngineError';

export interface EncodedError {
  name: string;
  message: string;
  stack?: string;
  code?: string;
  params?: ErrorParams;
  cause?: EncodedError;
}

type CodedErrorClass = new (code: never, params?: ErrorParams, options?: ErrorOptions) => Error;

// Keyed explicitly, because the minifier renames classes.
const CODED_ERROR_CLASSES: Record<string, CodedErrorClass> = {
  DeviceError,
  EngineError,
  PdfError,
  RenderError,
};

export function encodeError(error: unknown): EncodedError {
  if (!(error instanceof Error)) return { name: 'Error', message: String(error) };
  const [name = error.name] =
    Object.entries(CODED_ERROR_CLASSES).find(([, errorClass]) => error instanceof errorClass) ?? [];
  return {
    name,
    message: error.message,
    stack: error.stack,
    ...(error instanceof CodedError && { code: error.code, params: error.params }),
    cause: error.cause === undefined ? undefined : encodeError(error.cause),
  };
}

/** Restores the class of a coded error, and of a `RangeError`, which reports a failed allocation. */
export function decodeError({ name, message, stack, code, params, cause }: EncodedError): Error {
  const options = cause && { cause: decodeError(cause) };
  const errorClass = CODED_ERROR_CLASSES[name];
  if (errorClass) return new errorClass(code as never, params, options);
  const error = new (name === 'RangeError' ? RangeError : Error)(message, options);
  return Object.assign(error, { name, stack });
}
