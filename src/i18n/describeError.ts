import type { ParseKeys, TFunction } from 'i18next';

import { JobError } from '../jobs/JobError';
import { PdfError } from '../pdf/PdfError';
import { RenderError } from '../pdf/RenderError';
import { StorageError } from '../storage/StorageError';
import { TransferError } from '../transfer/TransferError';
import { CodedError } from '../utils/CodedError';
import { DeviceError } from '../utils/DeviceError';
import { EngineError } from '../webview/engine/EngineError';

function getMessageKey(error: unknown): ParseKeys {
  if (error instanceof DeviceError) return `deviceErrors.${error.code}`;
  if (error instanceof EngineError) return `engineErrors.${error.code}`;
  if (error instanceof JobError) return `jobErrors.${error.code}`;
  if (error instanceof PdfError) return `pdfErrors.${error.code}`;
  if (error instanceof RenderError) return `renderErrors.${error.code}`;
  if (error instanceof StorageError) return `storageErrors.${error.code}`;
  if (error instanceof TransferError) return `transferErrors.${error.code}`;
  return 'common.unexpectedError';
}

/** Returns the message that the user sees for any thrown value. */
export function describeError(error: unknown, t: TFunction, { namesFile = true } = {}): string {
  const params = error instanceof CodedError ? error.params : {};
  const { fileName, pageNumber } = params;
  const values = { message: t(getMessageKey(error), params), fileName, pageNumber };
  if (fileName && namesFile) {
    return t(pageNumber ? 'errorLocations.page' : 'errorLocations.file', values);
  }
  return pageNumber ? t('errorLocations.pageOnly', values) : values.message;
}
