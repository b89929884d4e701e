import { PDFName, PDFStream, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { listAnnotations, listAppearanceStreams } from '../catalog/annotations';
import { collectWidgetFields } from '../catalog/formFields';
import type { PdfPage } from '../core/pdfDocument';
import { getDict, getStream } from '../core/pdfObjects';
import { collectListedResources, getPageContent, type Content } from '../select/resources';

const VALUE = PDFName.of('V');

export function listImageMasks({ dict }: PDFStream): PDFStream[] {
  return [getStream(dict, 'SMask'), getStream(dict, 'Mask')].filter((mask) => !!mask);
}

/** Lists the streams of `contents` and those that they can draw, without decoding any. */
export function listContentSources(owner: PDFDict, contents: readonly Content[]): PDFStream[] {
  const ownStreams = contents.flatMap(({ streams }) =>
    streams.map((entry) => owner.context.lookup(entry)),
  );
  return [...ownStreams, ...collectListedResources(contents)]
    .filter((object) => object instanceof PDFStream)
    .flatMap((stream) => [stream, ...listImageMasks(stream)]);
}

/** Returns the field whose value a widget shows, or else the annotation itself. */
export function getAnnotationSource(dict: PDFDict): PDFDict {
  const fields = [...collectWidgetFields([{ entry: dict, dict }]).values()];
  return fields.find((field) => field.has(VALUE)) ?? dict;
}

/** Lists every object that may hold something that `page` draws. */
export function listPageSources(page: PdfPage, defaultResources: PDFDict | undefined): PDFObject[] {
  const annotations = listAnnotations([page]).map(({ dict }) => dict);
  const appearances = annotations.flatMap(listAppearanceStreams).map((stream) => ({
    streams: [stream],
    resources: getDict(stream.dict, 'Resources') ?? defaultResources,
  }));
  return [
    ...annotations.map(getAnnotationSource),
    ...listContentSources(page.dict, [getPageContent(page.dict), ...appearances]),
  ];
}
