import { useMutation } from '@tanstack/react-query';

import type { PickedFile } from '../device/device';
import { useDevice } from './services';
import { useShowError } from './toasts';
import { attemptCleanup } from '../storage/attemptCleanup';

// Providers label Markdown, JSON and ZIP files inconsistently, so any filter would hide valid ones.
const ALL_MIME_TYPES = ['*/*'];

export interface PickAction {
  /** True from the press until the picked files have been handled. */
  isPending: boolean;
  start(): void;
}

interface PickOptions<Module> {
  multiple: boolean;
  /** Imports the code that reads the files, while the system's picker covers the screen. */
  loadModule(): Promise<Module>;
}

/** Returns an action that picks files, passes them to `handleFiles` and then deletes the copies. */
export function usePickAction<Module>(
  { multiple, loadModule }: PickOptions<Module>,
  handleFiles: (files: [PickedFile, ...PickedFile[]], loadedModule: Module) => Promise<void>,
): PickAction {
  const { pickers, fileSystem } = useDevice();
  const pick = useMutation({
    mutationFn: async () => {
      const [files, loadedModule] = await Promise.all([
        pickers.pickDocuments({ mimeTypes: ALL_MIME_TYPES, multiple }),
        loadModule(),
      ]);
      const [firstFile, ...otherFiles] = files;
      try {
        if (firstFile) await handleFiles([firstFile, ...otherFiles], loadedModule);
      } finally {
        for (const { uri } of files) await attemptCleanup(fileSystem.deleteEntry(uri));
      }
    },
    onError: useShowError(),
  });
  return { isPending: pick.isPending, start: () => pick.mutate() };
}
