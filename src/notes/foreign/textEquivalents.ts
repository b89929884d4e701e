// What a note cannot represent is kept as text. Paste and every import format share these rules.
import type { Element } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';

import type { HtmlElement } from '../html/elementStyle';

const FORMULA_CLASS = /(?:^|\s)(?:katex|latex|mwe-math-[\w-]+)(?:\s|$)/;
const WIKIPEDIA_FORMULA = /^\{\\(?:display|text)style (.*)\}$/;
const EMOJI =
  /^(?:\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u200d\ufe0f])+$|^:[\w+-]+:$/u;
const NOTION_CHECKBOX_CLASS = /(?:^|\s)checkbox-(on|off)(?:\s|$)/;
const INPUT_TYPE_WITHOUT_TEXT = /^(?:checkbox|color|file|image|password|radio|range)$/i;

// An empty address, a fragment, a script and embedded data name nothing outside the document.
const INTERNAL_ADDRESS = /^(?:$|#|javascript:|data:)/i;
const SCHEME_OR_FINAL_SLASH = /^(?:https?:\/\/|mailto:|tel:)|\/$/gi;
// Google Docs and Outlook send every link through a redirect of their own.
const REDIRECT_ADDRESS =
  /^https:\/\/(?:www\.google\.com\/url\?q|\w+\.safelinks\.protection\.outlook\.com\/\?url)=([^&]+)/;
// The label of a link to a footnote, or of a heading's link to itself.
const ANCHOR_LABEL = /^(?:\[[^\]]*\]|[^\p{L}\p{Nd}]*)$/u;

export function formatCheckbox(isChecked: boolean): string {
  return isChecked ? '☑ ' : '☐ ';
}

/** Returns the state of a checkbox or radio button, or an empty string for any other element. */
export function formatCheckedState({ name, attributes }: HtmlElement): string {
  const isInput = name === 'input';
  const type = isInput ? attributes.type?.toLowerCase() : attributes.role;
  const isChecked = isInput ? 'checked' in attributes : attributes['aria-checked'] === 'true';
  if (type === 'checkbox') return formatCheckbox(isChecked);
  if (type === 'radio') return isChecked ? '◉ ' : '○ ';
  const notionState = attributes.class && NOTION_CHECKBOX_CLASS.exec(attributes.class)?.[1];
  return notionState ? formatCheckbox(notionState === 'on') : '';
}

function isTexSource({ name, attribs }: Element): boolean {
  return name === 'img' || 'alttext' in attribs || attribs.encoding === 'application/x-tex';
}

/** A typeset formula is glyphs in arbitrary positions, so only its TeX source says what it means. */
function formatFormula(element: Element): string | undefined {
  const source = findOne(isTexSource, [element]);
  const tex =
    source && (source.attribs.alttext ?? source.attribs.alt ?? textContent(source)).trim();
  return tex ? `$${tex.replace(WIKIPEDIA_FORMULA, '$1')}$` : undefined;
}

function formatSelection(select: Element): string {
  const options = findAll(({ name }) => name === 'option', select.children);
  const selectedOptions = options.filter(({ attribs }) => 'selected' in attribs);
  return (selectedOptions.length > 0 ? selectedOptions : options.slice(0, 1))
    .map((option) => textContent(option))
    .join(', ');
}

/** Returns the text that stands for `element` and its children, if their own text does not. */
export function findReplacementText(element: Element): string | undefined {
  const { name, attribs } = element;
  if (name === 'math' || (attribs.class && FORMULA_CLASS.test(attribs.class))) {
    return formatFormula(element);
  }
  if (name === 'img') return attribs.alt && EMOJI.test(attribs.alt) ? attribs.alt : undefined;
  if (name === 'select') return formatSelection(element);
  const hasTextValue = name === 'input' && !INPUT_TYPE_WITHOUT_TEXT.test(attribs.type ?? '');
  return hasTextValue ? attribs.value : undefined;
}

function decodeAddress(address: string): string {
  try {
    return decodeURIComponent(address);
  } catch {
    return address;
  }
}

function normalizeAddress(address: string): string {
  return decodeAddress(address).replace(/\s/g, '').replace(SCHEME_OR_FINAL_SLASH, '');
}

/** Returns the address of a link if it holds information that `label` does not. */
export function findLinkAddress(href: string, label: string): string | undefined {
  const linkAddress = href.replace(/[\t\n\r]/g, '').trim();
  const redirectTarget = REDIRECT_ADDRESS.exec(linkAddress)?.[1];
  const address = redirectTarget ? decodeAddress(redirectTarget) : linkAddress;
  // A browser that copies a link to a fragment prefixes it with the document's address.
  const isInternal =
    INTERNAL_ADDRESS.test(address) || (address.includes('#') && ANCHOR_LABEL.test(label.trim()));
  return isInternal || normalizeAddress(address) === normalizeAddress(label) ? undefined : address;
}
