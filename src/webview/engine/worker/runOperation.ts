import * as operations from '../../../pdf/operations';
import type { ToolContext } from '../../../pdf/toolContext';
import type { ByteSource } from '../../../utils/byteStreams';
import { ReadAheadSource } from '../../../utils/ReadAheadSource';
import { throttleProgress } from '../../../utils/throttleProgress';
import type { CallMethod } from '../../channel/Endpoint';
import {
  createDecodingReader,
  createRemoteSource,
  type SourceHandle,
} from '../../channel/remoteSources';
import { decodeArguments, type ByteFunction } from '../argumentCodec';
import type { AppMethods, OperationRequest } from '../messages';
import { RemoteOutput } from './RemoteOutput';

export async function runOperation(
  { operationId, name, args }: OperationRequest,
  callApp: CallMethod<AppMethods>,
  services: Pick<ToolContext, 'renderer' | 'recognizeImage'>,
): Promise<unknown> {
  const appSourceIds = new Map<ByteSource, number>();
  const output = new RemoteOutput(
    (segments) => callApp('writeOutput', operationId, segments),
    appSourceIds,
  );

  const readSource = createDecodingReader((...range) => callApp('readSourceAsBase64', ...range));

  function createSource(handle: SourceHandle): ByteSource {
    const source = new ReadAheadSource(createRemoteSource(handle, readSource));
    appSourceIds.set(source, handle.sourceId);
    return source;
  }

  function createFunction(functionIndex: number): ByteFunction {
    return async (...callArgs) => {
      const result = await callApp('callArgument', operationId, functionIndex, callArgs);
      return 'sourceId' in result
        ? createRemoteSource(result, readSource).read(0, result.size)
        : result;
    };
  }

  const context: ToolContext = {
    ...services,
    reportProgress: throttleProgress(
      (fraction) => void callApp('reportProgress', operationId, fraction),
    ),
    async createOutput(description = {}) {
      await Promise.all([output.flush(), callApp('createOutput', operationId, description)]);
      return output;
    },
    async reopenOutput() {
      await output.flush();
      return createSource(await callApp('reopenOutput', operationId));
    },
  };
  const operation = operations[name] as (...args: unknown[]) => unknown;
  const result = await operation(
    ...decodeArguments(args, { createSource, createFunction }),
    context,
  );
  await output.flush();
  return result;
}
