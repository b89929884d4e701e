import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { toggleMember } from '../utils/toggleMember';
import { useBackAction } from './useBackAction';

export interface MultiSelection {
  isActive: boolean;
  /** In the order of selection. */
  ids: ReadonlySet<string>;
  /** Enters selection mode with exactly these ids. */
  selectIds(ids: string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** Selection mode for a list. It ends on the back action and when the screen loses focus. */
export function useMultiSelection(): MultiSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selectIds = useCallback((newIds: string[]) => setIds(new Set(newIds)), []);
  const endSelection = useCallback(() => setIds(null), []);
  const toggleId = useCallback(
    (id: string) => setIds((currentIds) => toggleMember(currentIds ?? NO_IDS, id)),
    [],
  );

  useBackAction(endSelection, ids !== null);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return { isActive: ids !== null, ids: ids ?? NO_IDS, selectIds, toggleId, endSelection };
}
