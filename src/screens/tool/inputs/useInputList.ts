import { useEffect, useState, useSyncExternalStore } from 'react';

import { InputList, type InputListState } from '../../../jobs/InputList';
import type { FileReference } from '../../../storage/createFileReference';
import type { ToolId } from '../../../records/records';
import { useJobServices } from '../useJobServices';

export interface InputListProps {
  toolId: ToolId;
  inputList: InputListState & { list: InputList };
}

/** Holds the screen's inputs, starting with `initialFiles`, and releases them on unmount. */
export function useInputList(
  toolId: ToolId,
  initialFiles: FileReference[] | undefined,
): InputListProps['inputList'] {
  const services = useJobServices();
  const [list] = useState(() => new InputList(toolId, services));
  const state = useSyncExternalStore(list.subscribe, list.getState);

  useEffect(() => {
    if (initialFiles) void list.addFiles(initialFiles);
    return () => void list.clear();
  }, [list, initialFiles]);

  return { ...state, list };
}
