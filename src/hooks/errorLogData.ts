import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { version } from '../../package.json';
import { MIME_TYPES } from '../records/records';
import { attachErrorLogWriter, type ErrorLogEntry } from '../utils/errorLog/errorLog';
import { formatErrorLog } from '../utils/errorLog/formatErrorLog';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';
import { useShowError } from './toasts';

const SHARED_FILE_NAME = 'Deckle error log.txt';

/** Waits for `isStorageOpen`, because nothing may be written to data of a newer format. */
export function useErrorLogPersistence(isStorageOpen: boolean): void {
  const storage = useStorage();
  useEffect(() => {
    if (!isStorageOpen) return undefined;
    return attachErrorLogWriter((entry) => storage.appendToErrorLog(entry));
  }, [storage, isStorageOpen]);
}

export function useErrorLog(): UseQueryResult<ErrorLogEntry[]> {
  const storage = useStorage();
  return useQuery({
    queryKey: CACHE_KEYS.errorLog,
    queryFn: () => storage.getErrorLog(),
    // `logError` does not update the cache.
    gcTime: 0,
  });
}

export function useErrorLogSharing(): (entries: readonly ErrorLogEntry[]) => void {
  const { fileSystem, externalApps } = useDevice();
  const showError = useShowError();

  async function shareEntries(entries: readonly ErrorLogEntry[]): Promise<void> {
    const text = formatErrorLog(entries, `Deckle ${version}, ${Platform.OS} ${Platform.Version}`);
    const uri = fileSystem.resolveUri('cache', SHARED_FILE_NAME);
    const writer = await fileSystem.createWriter(uri);
    try {
      await writer.write(new TextEncoder().encode(text));
    } finally {
      await writer.close();
    }
    await externalApps.shareFile(uri, MIME_TYPES.txt);
  }

  return (entries) => void shareEntries(entries).catch(showError);
}
