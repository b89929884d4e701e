import type { CssNode } from 'css-tree';
import parse from 'css-tree/parser';

export interface Declaration {
  property: string;
  /** In lower case, except for `content`. */
  value: string;
  isImportant: boolean;
}

export interface CssRule {
  selectorList: string;
  declarations: Declaration[];
}

type Longhand = [property: string, value: string];

const PARSE_OPTIONS = { parseValue: false, parseRulePrelude: false, parseAtrulePrelude: false };
// Most rules of a site set none of these, and are never matched against an element.
const TEXT_PROPERTY =
  /^(?:clip|content|counter|display|flex-[df]|float|font|grid|(?:m..-)?(?:height|width)|left|list|margin|mso-list|opacity|overflow|padding|position|text-[adi]|top|vertical|visibility|white)/;
const UNCONDITIONAL_MEDIA = /(?:^|,)\s*(?:only\s+)?(?:all|screen)\s*(?:,|$)/i;
const VARIABLE_WITH_FALLBACK = /var\([^(),]*,([^()]*)\)/g;
const CDATA_DELIMITER = /<!\[CDATA\[|\]\]>/g;
const COMMENT = /\/\*[^]*?\*\//g;
const FONT_SHORTHAND =
  /^(.*?)(?:^|\s)(0|[\d.]+[a-z%]+|[a-z-]*(?:small|large)|medium)(?:\s*\/\s*\S+)?\s+(.*)$/;

function expandFont(value: string): Longhand[] {
  const [, keywords, size = '', family = ''] = FONT_SHORTHAND.exec(value) ?? [];
  if (keywords === undefined) return [];
  return [
    ['font-weight', /bold|\d{3}/.exec(keywords)?.[0] ?? 'normal'],
    ['font-style', /italic|oblique/.exec(keywords)?.[0] ?? 'normal'],
    ['font-size', size],
    ['font-family', family],
  ];
}

/** Returns the longhands that a note depends on, so that the cascade can order them. */
function expandShorthand(property: string, value: string): Longhand[] {
  switch (property) {
    case 'font':
      return expandFont(value);
    case 'margin':
    case 'padding': {
      const [top = '', right = top, , left = right] = value.split(' ');
      return [
        [`${property}-left`, left],
        [`${property}-right`, right],
      ];
    }
    case 'list-style':
      return [['list-style-type', value.replace(/inside|outside|url\(.*\)/g, '').trim()]];
    case 'flex-flow':
      return [['flex-direction', value]];
    case 'text-decoration-line':
      return [['text-decoration', value]];
    default:
      return [[property, value]];
  }
}

function normalizeValue(value: string): string {
  const resolvedValue = value.replace(COMMENT, '').replace(VARIABLE_WITH_FALLBACK, '$1');
  return resolvedValue.replace(/\s+/g, ' ').trim().toLowerCase();
}

function listChildren(node: CssNode): CssNode[] {
  return 'children' in node && node.children ? node.children.toArray() : [];
}

function listDeclarations(block: CssNode): Declaration[] {
  return listChildren(block).flatMap((node) => {
    if (node.type !== 'Declaration' || node.value.type !== 'Raw') return [];
    const name = node.property.toLowerCase();
    if (!TEXT_PROPERTY.test(name)) return [];
    const text = name === 'content' ? node.value.value : normalizeValue(node.value.value);
    if (text === '' || text.includes('var(')) return [];
    const isImportant = Boolean(node.important);
    return expandShorthand(name, text).map(([property, value]) => ({
      property,
      value,
      isImportant,
    }));
  });
}

/** Rules that depend on the size of the screen are left out, as are those for print. */
export function isMediaApplied(mediaQueryList: string): boolean {
  return UNCONDITIONAL_MEDIA.test(mediaQueryList);
}

function listRules(block: CssNode): CssRule[] {
  return listChildren(block).flatMap((node): CssRule[] => {
    if (node.type === 'Rule' && node.prelude.type === 'Raw') {
      const declarations = listDeclarations(node.block);
      return declarations.length > 0 ? [{ selectorList: node.prelude.value, declarations }] : [];
    }
    if (node.type !== 'Atrule' || !node.block) return [];
    const condition = node.prelude?.type === 'Raw' ? node.prelude.value : '';
    const isApplied = node.name === 'layer' || (node.name === 'media' && isMediaApplied(condition));
    return isApplied ? listRules(node.block) : [];
  });
}

export function parseStyleAttribute(style: string): Declaration[] {
  return listDeclarations(parse(style, { ...PARSE_OPTIONS, context: 'declarationList' }));
}

export function parseStylesheet(css: string): CssRule[] {
  return listRules(parse(css.replace(CDATA_DELIMITER, ''), PARSE_OPTIONS));
}

/** Returns the top-level components of a declaration's value, or none if it is malformed. */
export function parseValue(value: string): CssNode[] {
  try {
    return listChildren(parse(value, { context: 'value' }));
  } catch {
    return [];
  }
}
