import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { getDict, getName, getNumber, getOneOrMany, getStream } from '../core/pdfObjects';

/** The categories whose resources can hold the pictures or the text of a page. */
const CATEGORIES = ['ExtGState', 'Font', 'Pattern', 'Properties', 'Shading', 'XObject'];
/** A font, shading, pattern or property list has content of its own if it has one of these keys. */
const CONTENT_KEYS = [
  'ActualText',
  'Alt',
  'CharProcs',
  'DescendantFonts',
  'E',
  'FontDescriptor',
  'Metadata',
  'Shading',
  'ShadingType',
  'ToUnicode',
].map((key) => PDFName.of(key));
const TILING_PATTERN_TYPE = 1;

/** Content streams with the resource dictionary in which their names are looked up first. */
export interface Content {
  /** Unresolved. */
  streams: PDFObject[];
  resources: PDFDict | undefined;
  /** The page of the input to name if the streams cannot be decoded. */
  pageNumber?: number;
}

export function getPageContent(page: PDFDict): Content {
  return { streams: getOneOrMany(page, 'Contents'), resources: getDict(page, 'Resources') };
}

/** Returns undefined unless `resource` is a form, a tiling pattern or a Type 3 font. */
export function getResourceContent(resource: PDFObject): Content | undefined {
  if (resource instanceof PDFDict) {
    const glyphs = getDict(resource, 'CharProcs');
    return glyphs && { streams: glyphs.values(), resources: getDict(resource, 'Resources') };
  }
  if (!(resource instanceof PDFStream)) return undefined;
  const { dict } = resource;
  const hasOperators =
    getName(dict, 'Subtype') === 'Form' || getNumber(dict, 'PatternType') === TILING_PATTERN_TYPE;
  return hasOperators ? { streams: [resource], resources: getDict(dict, 'Resources') } : undefined;
}

/** Returns the dictionaries that map names to resources, one for each category. */
export function getResourceLists({ resources }: Content): PDFDict[] {
  return CATEGORIES.map((category) => getDict(resources, category)).filter((list) => !!list);
}

/** A graphics state with a soft mask is represented by the mask's form. */
export function getResource(list: PDFDict | undefined, name: PDFName): PDFObject | undefined {
  const resource = list?.lookup(name);
  if (!(resource instanceof PDFDict)) return resource;
  return getStream(getDict(resource, 'SMask'), 'G') ?? resource;
}

/** False for a resource that tells nothing about a page, such as a standard font or a line width. */
function hasOwnContent(resource: PDFObject): boolean {
  if (resource instanceof PDFDict) return CONTENT_KEYS.some((key) => resource.has(key));
  return resource instanceof PDFStream;
}

/** Collects the resources with content of their own that `roots` list, directly or not. */
export function collectListedResources(roots: readonly Content[]): Set<PDFObject> {
  const resources = new Set<PDFObject>();
  const visited = new Set<PDFObject>();
  const stack = [...roots];
  for (let content = stack.pop(); content; content = stack.pop()) {
    for (const list of getResourceLists(content)) {
      if (visited.has(list)) continue;
      visited.add(list);
      for (const name of list.keys()) {
        const resource = getResource(list, name);
        if (!resource || visited.has(resource)) continue;
        visited.add(resource);
        if (hasOwnContent(resource)) resources.add(resource);
        const nestedContent = getResourceContent(resource);
        if (nestedContent) stack.push(nestedContent);
      }
    }
  }
  return resources;
}
