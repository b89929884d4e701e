import type { PhotoPageOptions } from '../pdf/image/loadPhotoPage';
import { NO_EDIT, type PhotoEdit, type ScanColor } from '../pdf/scan/photoEdits';
import type { LanguageCode } from '../records/records';
import type { JobInput } from './jobInput';

export interface PhotoOptions extends Pick<PhotoPageOptions, 'pageSize' | 'quality'> {
  isScan: boolean;
  scanColor: ScanColor;
  recognizesText: boolean;
  language: LanguageCode;
  editsByUri: Readonly<Record<string, PhotoEdit>>;
}

export const DEFAULT_PHOTO_OPTIONS: PhotoOptions = {
  pageSize: 'a4',
  quality: 'high',
  isScan: false,
  scanColor: 'color',
  recognizesText: false,
  language: 'en',
  editsByUri: {},
};

export function getPhotoEdit({ editsByUri }: PhotoOptions, { uri }: JobInput): PhotoEdit {
  return editsByUri[uri] ?? NO_EDIT;
}

export function setPhotoEdit(
  { editsByUri }: PhotoOptions,
  { uri }: JobInput,
  edit: PhotoEdit,
): Pick<PhotoOptions, 'editsByUri'> {
  return { editsByUri: { ...editsByUri, [uri]: edit } };
}

/** The options that all pages share. */
export function getPageOptions({
  pageSize,
  quality,
  isScan,
  scanColor,
}: PhotoOptions): PhotoPageOptions {
  return { pageSize, quality, scanColor: isScan ? scanColor : undefined };
}
