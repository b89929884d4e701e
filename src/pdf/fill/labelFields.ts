import type { Rect } from '../../utils/geometry';
import type { Renderer } from '../renderer';
import { skipDamagedPage } from '../RenderError';
import type { PdfInput } from '../toolContext';
import { findCaption, listPhrases } from './findCaption';
import type { FormField, FormWidget } from './fillModel';

type CaptionFinder = (rect: Rect, isButton: boolean) => string | undefined;

// The words of the names that form editors generate, such as "Check Box12".
const GENERIC_WORDS =
  /text|field|check|box|radio|button|group|choice|combo|list|dropdown|numeric|cell|fill|undefined|untitled/gi;

function isDescriptive(name: string): boolean {
  return /\p{L}{3}|\p{Lo}|^\p{L}{2}$/u.test(name.replace(GENERIC_WORDS, ' '));
}

/** Turns `form[0].first_name[0]` and `firstName` into words. */
function formatFieldName(id: string): string {
  const parts = id.replace(/\[\d+\]/g, '').split('.');
  const lastNamedIndex = parts.findLastIndex((part) => /\p{L}/u.test(part));
  return parts
    .slice(Math.max(0, lastNamedIndex))
    .join(' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/[_\s]+/g, ' ')
    .trim();
}

function needsCaption({ label, kind, options }: FormField): boolean {
  const hasUnnamedButton =
    kind === 'radio' && options.some((option) => !isDescriptive(option.label));
  return hasUnnamedButton || !isDescriptive(label);
}

async function createCaptionFinders(
  pageIndexes: ReadonlySet<number>,
  { source, password }: PdfInput,
  renderer: Renderer,
): Promise<Map<number, CaptionFinder>> {
  const findersByPage = new Map<number, CaptionFinder>();
  if (pageIndexes.size === 0) return findersByPage;
  const document = await renderer.openDocument(source, password);
  try {
    for (const pageIndex of pageIndexes) {
      const layout = await document.readPageLayout(pageIndex).catch(skipDamagedPage);
      if (!layout) continue;
      const phrases = listPhrases(layout.words);
      findersByPage.set(pageIndex, ({ x, y, width, height }, isButton) => {
        const [left, right] = [x * layout.width, (x + width) * layout.width];
        const [top, bottom] = [y * layout.height, (y + height) * layout.height];
        return findCaption(phrases, { left, top, right, bottom }, isButton);
      });
    }
  } finally {
    document.close();
  }
  return findersByPage;
}

function applyCaptions(
  field: FormField,
  findersByPage: ReadonlyMap<number, CaptionFinder>,
): FormField {
  const { kind, widgets } = field;
  function chooseLabel(label: string, widget: FormWidget | undefined, isButton: boolean): string {
    if (!widget || isDescriptive(label)) return label;
    return findersByPage.get(widget.pageIndex)?.(widget.rect, isButton) ?? label;
  }
  const options = field.options.map(({ value, label }) => ({
    value,
    label: chooseLabel(
      label,
      widgets.find(({ onState }) => onState === value),
      true,
    ),
  }));
  return { ...field, label: chooseLabel(field.label, widgets[0], kind === 'checkbox'), options };
}

/** Labels each field by its tooltip, or else its name, or else the words beside it on the page. */
export async function labelFields(
  fields: readonly FormField[],
  input: PdfInput,
  renderer: Renderer,
): Promise<FormField[]> {
  const namedFields = fields.map((field) => ({
    ...field,
    label: field.label || formatFieldName(field.id),
  }));
  const widgets = namedFields.filter(needsCaption).flatMap((field) => field.widgets);
  const pageIndexes = new Set(widgets.map(({ pageIndex }) => pageIndex));
  const findersByPage = await createCaptionFinders(pageIndexes, input, renderer);
  return namedFields.map((field) => applyCaptions(field, findersByPage));
}
