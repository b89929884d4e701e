import { getCenter } from '../../../components/pageCanvas/boxGeometry';
import type {
  FillableDocument,
  FormWidget,
  InkItem,
  PlacedItem,
  TextItem,
} from '../../../pdf/fill/fillModel';
import { getDefaultHeight, getItemHeight, placeInk, placeText } from '../../../pdf/fill/itemLayout';
import type { Size } from '../../../pdf/pageSizes';
import type { Ink } from '../../../records/signature';
import type { Point } from '../../../utils/geometry';
import { requireValue } from '../../../utils/requireValue';

/** What the next tap on the page adds. */
export type ItemTemplate = Pick<TextItem, 'kind' | 'text'> | Pick<InkItem, 'kind' | 'ink'>;

// A signature may reach over its field, which is often no taller than a line of text.
const SIGNATURE_FIELD_OVERHANG = 1.4;

function getPageSize({ pageSizes }: FillableDocument, pageIndex: number): Size {
  return requireValue(pageSizes[pageIndex], `pageSizes[${pageIndex}]`);
}

/** The new item takes the size and colour of the last of `items` that is of its kind. */
export function createItem(
  template: ItemTemplate,
  { id, pageIndex, point }: { id: string; pageIndex: number; point: Point },
  items: readonly PlacedItem[],
  document: FillableDocument,
): PlacedItem {
  const pageSize = getPageSize(document, pageIndex);
  const lastItem = items.findLast(({ kind }) => kind === template.kind);
  const height = lastItem
    ? getItemHeight(lastItem, getPageSize(document, lastItem.pageIndex))
    : getDefaultHeight(template.kind, pageSize);
  const base = { id, pageIndex, color: lastItem?.color ?? 'black' };
  if (template.kind !== 'text') {
    return {
      ...base,
      ...template,
      rect: placeInk(template.ink, { center: point, height }, pageSize),
    };
  }
  const origin = { x: point.x, y: point.y - height / pageSize.height / 2 };
  const request = { text: template.text, origin, lineHeight: height };
  return { ...base, ...template, ...placeText(request, pageSize, document.characterWidths) };
}

/** Returns the signature whose centre is in `widget`, however it got there. */
export function findFieldSignature(
  items: readonly PlacedItem[],
  widget: FormWidget,
): PlacedItem | undefined {
  const { x, y, width, height } = widget.rect;
  return items.find((item) => {
    const center = getCenter(item.rect);
    const isInside =
      center.x >= x && center.x <= x + width && center.y >= y && center.y <= y + height;
    return item.kind === 'signature' && item.pageIndex === widget.pageIndex && isInside;
  });
}

export function createFieldSignature(
  id: string,
  { pageIndex, rect }: FormWidget,
  ink: Ink,
  document: FillableDocument,
): InkItem {
  const pageSize = getPageSize(document, pageIndex);
  const fieldHeight = rect.height * pageSize.height;
  const defaultHeight = getDefaultHeight('signature', pageSize);
  const area = {
    center: getCenter(rect),
    height: Math.max(fieldHeight, Math.min(fieldHeight * SIGNATURE_FIELD_OVERHANG, defaultHeight)),
    maxWidth: rect.width * pageSize.width,
  };
  return {
    id,
    pageIndex,
    kind: 'signature',
    ink,
    color: 'black',
    rect: placeInk(ink, area, pageSize),
  };
}

export function setItemText(item: TextItem, text: string, document: FillableDocument): TextItem {
  const pageSize = getPageSize(document, item.pageIndex);
  const request = { text, origin: item.rect, lineHeight: getItemHeight(item, pageSize) };
  return { ...item, ...placeText(request, pageSize, document.characterWidths) };
}
