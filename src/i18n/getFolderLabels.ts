import type { TFunction } from 'i18next';

import { LANGUAGE_CODES } from '../records/records';
import type { FolderLabels } from '../storage/findFolderNameError';

export function getFolderLabels(t: TFunction): FolderLabels {
  return {
    // The labels of the two built-in chips, in every language that the user may switch to.
    reservedNames: LANGUAGE_CODES.flatMap((lng) => [
      t('notes.allFolders', { lng }),
      t('folders.unfiled', { lng }),
    ]),
    untitledName: t('notes.untitled'),
  };
}
