import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFolderLabels } from '../i18n/getFolderLabels';
import { findConfusableNameError } from '../storage/findFolderNameError';
import { getNextSortOrder } from '../storage/getNextSortOrder';
import type { Folder } from '../records/records';
import type { NoteListing } from '../storage/storage';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';
import { useShowError } from './toasts';

interface FolderNameChange {
  name: string;
  /** The folder to rename. Omit it to create one. */
  folder?: Folder;
}

function clearFolderId(listing: NoteListing, folderId: string): NoteListing {
  const notes = listing.notes.map((note) =>
    note.folderId === folderId ? { ...note, folderId: null } : note,
  );
  return { ...listing, notes };
}

export function useFolders(): UseQueryResult<Folder[]> {
  const storage = useStorage();
  return useQuery({ queryKey: CACHE_KEYS.folders, queryFn: () => storage.getFolders() });
}

/** Resolves with the folder's id. */
export function useSaveFolder(): UseMutationResult<string, Error, FolderNameChange> {
  const storage = useStorage();
  const device = useDevice();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ name, folder }) => {
      const folders = await storage.getFolders();
      const otherFolders = folders.filter(({ id }) => id !== folder?.id);
      const { reservedNames } = getFolderLabels(t);
      const nameError = findConfusableNameError(name, otherFolders, reservedNames);
      if (nameError) throw nameError;

      const fields = folder ?? {
        id: device.createId(),
        createdAt: new Date().toISOString(),
        sortOrder: getNextSortOrder(folders),
      };
      await storage.saveFolder({ ...fields, name });
      return fields.id;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CACHE_KEYS.folders }),
  });
}

export function useDeleteFolder(): UseMutationResult<void, unknown, string> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (folderId) => storage.deleteFolder(folderId),
    onSuccess: (_result, folderId) => {
      queryClient.setQueryData<NoteListing>(
        CACHE_KEYS.notes,
        (listing) => listing && clearFolderId(listing, folderId),
      );
      return queryClient.invalidateQueries({ queryKey: CACHE_KEYS.folders });
    },
    onError: useShowError(),
  });
}
