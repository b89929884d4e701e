import { useEffect } from 'react';

import { useDevice } from '../../hooks/services';
import { attemptCleanup } from '../../storage/attemptCleanup';

export function useDeletionOnUnmount(uri: string | undefined): void {
  const { fileSystem } = useDevice();
  useEffect(() => {
    if (uri === undefined) return undefined;
    return () => void attemptCleanup(fileSystem.deleteEntry(uri));
  }, [fileSystem, uri]);
}
