import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib/cjs';

import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import { listAnnotations, listAppearanceStreams } from '../catalog/annotations';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName, isString } from '../core/pdfObjects';
import { RefMap } from '../core/RefMap';
import {
  serializeEntries,
  serializeObject,
  type SerializeOptions,
} from '../core/write/serializeObject';
import { StreamIndex } from './StreamIndex';

const MAX_DEPTH = 64;
const KEY_OPTIONS: SerializeOptions = { getObjectNumber: (ref) => ref.objectNumber };
const IDENTITY_KEYS = ['Kids', 'P', 'Pages', 'Parent', 'Rect'].map((key) => PDFName.of(key));
const LAYER_NAME = PDFName.of('Name');

/** Two layers, pages, annotations, fields or tags are different things even if they look the same. */
function hasIdentity(object: PDFObject): boolean {
  if (!(object instanceof PDFDict)) return false;
  const isLayer = getName(object, 'Type') === 'OCG' || isString(object.lookup(LAYER_NAME));
  return isLayer || IDENTITY_KEYS.some((key) => object.has(key));
}

function mayHoldRefs(value: PDFObject | undefined): value is PDFRef | PDFDict | PDFArray {
  return value instanceof PDFRef || value instanceof PDFDict || value instanceof PDFArray;
}

/** Redirects each reference to the first of its equal objects, children before their parents. */
class DuplicateResolver {
  private readonly context: PDFContext;
  private readonly sharedRefs = new RefMap<PDFRef>();
  private readonly refsByText = new Map<string, PDFRef>();
  private readonly streams = new StreamIndex();

  constructor(context: PDFContext) {
    this.context = context;
  }

  async shareEntries(dict: PDFDict, keys: readonly PDFName[], depth = 0): Promise<void> {
    for (const key of keys) {
      const value = dict.get(key);
      if (mayHoldRefs(value)) dict.set(key, await this.shareValue(value, depth + 1));
    }
  }

  private async shareValue(value: PDFObject, depth: number): Promise<PDFObject> {
    if (depth > MAX_DEPTH) return value;
    if (value instanceof PDFRef) return this.sharedRefs.get(value) ?? this.shareRef(value, depth);
    if (value instanceof PDFDict) await this.shareEntries(value, value.keys(), depth);
    if (value instanceof PDFArray) {
      for (let index = 0; index < value.size(); index++) {
        const element = value.get(index);
        if (mayHoldRefs(element)) value.set(index, await this.shareValue(element, depth + 1));
      }
    }
    return value;
  }

  private async shareRef(ref: PDFRef, depth: number): Promise<PDFRef> {
    // Set first, so that a cycle ends here.
    this.sharedRefs.set(ref, ref);
    const object = this.context.lookup(ref);
    if (!object || hasIdentity(object)) return ref;
    await this.shareValue(object instanceof PDFStream ? object.dict : object, depth + 1);
    const sharedRef = await this.findEqualObject(ref, object);
    this.sharedRefs.set(ref, sharedRef);
    return sharedRef;
  }

  private async findEqualObject(ref: PDFRef, object: PDFObject): Promise<PDFRef> {
    if (object instanceof PDFStream) {
      return this.streams.addStream(
        ref,
        object,
        serializeEntries(object.dict, KEY_OPTIONS, PDFName.Length),
      );
    }
    const text = serializeObject(object, KEY_OPTIONS);
    if (!this.refsByText.has(text)) this.refsByText.set(text, ref);
    return this.refsByText.get(text)!;
  }
}

/** Makes equal fonts, pictures, profiles and content one object, so that it is written once. */
export async function shareDuplicates(
  { catalog, context, pages }: PdfDocument,
  { reportProgress }: ProgressContext,
): Promise<void> {
  const resolver = new DuplicateResolver(context);
  const advanceProgress = createProgressCounter(pages.length, reportProgress);
  const outputIntents = PDFName.of('OutputIntents');
  await resolver.shareEntries(catalog, [outputIntents]);
  for (const { dict } of pages) {
    await resolver.shareEntries(dict, [
      PDFName.Resources,
      PDFName.Contents,
      PDFName.of('Group'),
      outputIntents,
    ]);
    advanceProgress();
  }
  const form = getDict(catalog, 'AcroForm');
  if (form) await resolver.shareEntries(form, [PDFName.of('DR')]);
  for (const { dict } of listAnnotations(pages)) {
    // Viewers rewrite the appearance of a text field in place, but only switch that of a check box.
    if (getDict(getDict(dict, 'AP'), 'N')) await resolver.shareEntries(dict, [PDFName.of('AP')]);
    for (const stream of listAppearanceStreams(dict)) {
      await resolver.shareEntries(stream.dict, [PDFName.Resources]);
    }
  }
}
