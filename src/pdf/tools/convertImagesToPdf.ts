import { writeImagePages } from '../image/imagePages';
import { loadPhotoPage, type PhotoPageOptions } from '../image/loadPhotoPage';
import type { ImageInput } from '../image/readImageFile';
import type { PhotoEdit } from '../scan/photoEdits';
import type { ToolContext } from '../toolContext';

export interface ImagesToPdfOptions extends Omit<PhotoPageOptions, 'edit'> {
  /** One for each input. */
  edits?: readonly PhotoEdit[];
}

export function convertImagesToPdf(
  inputs: readonly ImageInput[],
  { edits, ...options }: ImagesToPdfOptions,
  context: ToolContext,
): Promise<void> {
  return writeImagePages(
    inputs.length,
    (index) => loadPhotoPage(inputs[index]!, { ...options, edit: edits?.[index] }, context),
    context,
  );
}

/** Resolves with the number of bytes that one photo adds to the PDF. */
export async function measurePhotoPage(
  input: ImageInput,
  options: PhotoPageOptions,
  context: ToolContext,
): Promise<number> {
  return (await loadPhotoPage(input, options, context)).image.bytes.length;
}
