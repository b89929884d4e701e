// An operation's arguments are data, except for sources and functions, which cross as handles.
import type { ByteSource } from '../../utils/byteStreams';
import type { SourceHandle } from '../channel/remoteSources';

export type ByteFunction = (...args: unknown[]) => Promise<Uint8Array>;

interface ArgumentEncoder {
  registerSource(source: ByteSource): SourceHandle;
  registerFunction(byteFunction: ByteFunction): number;
}

interface ArgumentDecoder {
  createSource(handle: SourceHandle): ByteSource;
  createFunction(functionIndex: number): ByteFunction;
}

// The control character keeps them apart from any key that comes from a user's text.
const SOURCE_KEY = '\u0001source';
const FUNCTION_KEY = '\u0001function';

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
}

function isByteSource(value: object): value is ByteSource {
  return 'size' in value && 'read' in value && typeof value.read === 'function';
}

function isClassInstance(value: object): boolean {
  const prototype = Object.getPrototypeOf(value);
  return !Array.isArray(value) && prototype !== null && Object.getPrototypeOf(prototype) !== null;
}

function mapChildren(container: object, mapChild: (child: unknown) => unknown): unknown {
  if (Array.isArray(container)) return container.map(mapChild);
  return Object.fromEntries(
    Object.entries(container).map(([key, child]) => [key, mapChild(child)]),
  );
}

/** Omits class instances, such as the thumbnail cache that a listed input carries. */
export function encodeArguments(args: readonly unknown[], encoder: ArgumentEncoder): unknown[] {
  function encodeValue(value: unknown): unknown {
    if (typeof value === 'function') {
      return { [FUNCTION_KEY]: encoder.registerFunction(value as ByteFunction) };
    }
    if (!isContainer(value)) return value;
    if (isByteSource(value)) return { [SOURCE_KEY]: encoder.registerSource(value) };
    return isClassInstance(value) ? undefined : mapChildren(value, encodeValue);
  }
  return args.map(encodeValue);
}

export function decodeArguments(args: readonly unknown[], decoder: ArgumentDecoder): unknown[] {
  function decodeValue(value: unknown): unknown {
    if (!isContainer(value)) return value;
    if (SOURCE_KEY in value) return decoder.createSource(value[SOURCE_KEY] as SourceHandle);
    if (FUNCTION_KEY in value) return decoder.createFunction(value[FUNCTION_KEY] as number);
    return mapChildren(value, decodeValue);
  }
  return args.map(decodeValue);
}
