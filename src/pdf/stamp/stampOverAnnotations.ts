// Readers draw annotations after the page, and pdf.js, PDFium and MuPDF draw form fields last of
// all. So the only way to get over a field is to become part of its appearance.
import {
  PDFBool,
  PDFName,
  PDFStream,
  type PDFContext,
  type PDFDict,
  type PDFRef,
} from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import { isHiddenAnnotation, listAnnotations } from '../catalog/annotations';
import { getAppearancePlacement, getFormBounds } from '../catalog/appearances';
import { copyEntries } from '../catalog/copyEntries';
import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import { isWidget } from '../catalog/formFields';
import { ContentScanner } from '../content/ContentScanner';
import { formatNumbers, formatTransform, registerContent } from '../contentStream';
import type { PdfDocument, PdfPage } from '../core/pdfDocument';
import { getDict, getName, getOneOrMany } from '../core/pdfObjects';
import { intersectBoxes, readBox, readNumbers, type Box } from '../geometry';
import { invertMatrix } from '../matrix';
import { scanResourcePaths } from '../select/scanResourcePaths';
import type { Stamp } from './PageStamper';

type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

const AREA_OPERATORS = new Set(['f', 'F', 'f*', 'b', 'b*', 'B', 'B*', 'sh', 'Do', 'BI']);
const TRANSPARENT_SUBTYPES = new Set<string | undefined>(['Highlight', 'Link', 'Popup']);
const FILL_COLOR_OPERATORS: Record<number, string | undefined> = { 1: 'g', 3: 'rg', 4: 'k' };

function registerForm(context: PDFContext, box: Box, operators: string, entries: Entries): PDFRef {
  const form = context.stream(encodeLatin1(operators), {
    Subtype: 'Form',
    BBox: [box.left, box.bottom, box.right, box.top],
    ...entries,
  });
  return context.register(form);
}

/** Returns a form that draws the part of the stamp inside `box`, and that yields no text. */
function registerStampCopy({ dict }: PdfPage, { operators }: Stamp, box: Box): PDFRef {
  const { context } = dict;
  const resources: Record<string, PDFDict> = {};
  for (const path of scanResourcePaths(encodeLatin1(operators))) {
    const [category = '', name = ''] = path.split('/');
    const list = getDict(getDict(dict, 'Resources'), category);
    if (list) copyEntries(list, (resources[category] ??= context.obj({})), [name]);
  }
  const content = `/Span<</ActualText()>> BDC ${operators} EMC`;
  return registerForm(context, box, content, { Resources: resources });
}

async function paintsAreas(appearance: PDFStream): Promise<boolean> {
  const scanner = new ContentScanner(await decodeOptionalStream(appearance));
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    if (AREA_OPERATORS.has(operator)) return true;
  }
  return false;
}

/**
 * Makes the appearance at `key` of `owner` draw the stamp over itself. The stamp is masked to what
 * the appearance paints, because the page's own stamp shows through everywhere else.
 */
async function stampAppearance(
  annotation: PDFDict,
  owner: PDFDict,
  key: PDFName,
  getStampCopy: () => PDFRef,
): Promise<void> {
  const { context } = annotation;
  const appearance = owner.lookup(key);
  if (!(appearance instanceof PDFStream)) return;
  const bounds = getFormBounds(appearance);
  const placement = getAppearancePlacement(annotation, appearance);
  if (!bounds || !placement || !(await paintsAreas(appearance))) return;

  // Readers accept an appearance without a subtype, but not such an XObject.
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const xObjects = { Original: owner.get(key) };
  const mask = registerForm(context, bounds, '/Original Do', {
    Group: { S: 'Transparency' },
    Resources: { XObject: xObjects },
  });
  const operators = `/Original Do /Mask gs ${formatTransform(invertMatrix(placement))} /Stamp Do`;
  const resources = {
    XObject: { ...xObjects, Stamp: getStampCopy() },
    ExtGState: { Mask: { SMask: { S: 'Alpha', G: mask } } },
  };
  owner.set(key, registerForm(context, bounds, operators, { Resources: resources }));
}

/** Annotations can share their appearance dictionaries, so these are copied. */
async function stampAppearances(
  annotation: PDFDict,
  sharedAppearances: PDFDict,
  getStampCopy: () => PDFRef,
): Promise<void> {
  const normalKey = PDFName.of('N');
  const appearances = sharedAppearances.clone();
  const states = getDict(appearances, 'N')?.clone();
  if (states) appearances.set(normalKey, states);
  for (const key of states?.keys() ?? [normalKey]) {
    await stampAppearance(annotation, states ?? appearances, key, getStampCopy);
  }
  annotation.set(PDFName.of('AP'), appearances);
}

/** For a field that readers draw themselves. Returns operators that paint what it then lacks. */
function takeFieldBackground(widget: PDFDict, { left, bottom, right, top }: Box): string {
  const characteristics = getDict(widget, 'MK')?.clone();
  const color = readNumbers(characteristics, 'BG') ?? [];
  const operator = FILL_COLOR_OPERATORS[color.length];
  if (!characteristics || !operator) return '';
  characteristics.delete(PDFName.of('BG'));
  widget.set(PDFName.of('MK'), characteristics);
  const rectangle = formatNumbers([left, bottom, right - left, top - bottom]);
  return `q ${formatNumbers(color)} ${operator} ${rectangle} re f Q\n`;
}

function hasFillColor(comment: PDFDict): boolean {
  const key = getName(comment, 'Subtype') === 'FreeText' ? 'C' : 'IC';
  return Boolean(readNumbers(comment, key)?.length);
}

/** For a comment that readers draw themselves. The overlay shows and prints when the comment does. */
function registerOverlay(comment: PDFDict, stampCopy: PDFRef): PDFRef {
  const { context } = comment;
  const overlay = context.obj({ Type: 'Annot', Subtype: 'Watermark', AP: { N: stampCopy } });
  return context.register(copyEntries(comment, overlay, ['Rect', 'F', 'OC']));
}

/** Repeats `stamp`, which is the last content of `page`, over the annotations that would hide it. */
export async function stampOverAnnotations(
  { catalog, context }: PdfDocument,
  page: PdfPage,
  stamp: Stamp,
): Promise<void> {
  const form = getDict(catalog, 'AcroForm');
  const redrawsFields = form?.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  const overlays: PDFRef[] = [];
  let backgrounds = '';
  for (const { dict } of listAnnotations([page])) {
    if (isHiddenAnnotation(dict) || TRANSPARENT_SUBTYPES.has(getName(dict, 'Subtype'))) continue;
    const box = readBox(dict, 'Rect');
    if (!box || !stamp.boxes.some((stampBox) => intersectBoxes(box, stampBox))) continue;
    const getStampCopy = (): PDFRef => registerStampCopy(page, stamp, box);
    const appearances = getDict(dict, 'AP');
    if (appearances) await stampAppearances(dict, appearances, getStampCopy);
    else if (hasFillColor(dict)) overlays.push(registerOverlay(dict, getStampCopy()));
    if (isWidget(dict) && (redrawsFields || !appearances)) {
      backgrounds += takeFieldBackground(dict, box);
    }
  }

  if (backgrounds) {
    const contents = getOneOrMany(page.dict, 'Contents');
    contents.splice(-1, 0, registerContent(context, `/Artifact BMC ${backgrounds} EMC\n`));
    page.dict.set(PDFName.Contents, context.obj(contents));
  }
  if (overlays.length > 0) {
    page.dict.set(PDFName.Annots, context.obj([...getOneOrMany(page.dict, 'Annots'), ...overlays]));
  }
}
