import type { CssNode, FunctionNode } from 'css-tree';

import type { HtmlElement } from '../../html/elementStyle';
import { formatCounter, type CounterScope } from './counters';
import { parseValue } from './parseCss';

// Icon fonts draw their glyphs at private-use code points.
const ICON_GLYPH = /[\ue000-\uf8ff]/g;

function listArguments({ children }: FunctionNode): string[] {
  return children.toArray().flatMap((node) => {
    if (node.type === 'Identifier') return [node.name.toLowerCase()];
    return node.type === 'String' ? [node.value] : [];
  });
}

function formatComponent(node: CssNode, element: HtmlElement, counters: CounterScope): string {
  if (node.type === 'String') return node.value.replace(ICON_GLYPH, '');
  if (node.type !== 'Function') return '';
  const [name = '', second = '', third = ''] = listArguments(node);
  switch (node.name) {
    case 'attr':
      return element.attributes[name] ?? '';
    case 'counter':
      return formatCounter(counters.getValues(name).at(-1) ?? 0, second);
    case 'counters':
      return counters
        .getValues(name)
        .map((value) => formatCounter(value, third))
        .join(second);
    default:
      return '';
  }
}

/** Returns the text that the `content` of one of the pseudo-elements of `element` displays. */
export function formatContent(
  content: string,
  element: HtmlElement,
  counters: CounterScope,
): string {
  const components = parseValue(content);
  // What follows a slash is the alternative text for screen readers.
  const slashIndex = components.findIndex((node) => node.type === 'Operator');
  return (slashIndex < 0 ? components : components.slice(0, slashIndex))
    .map((node) => formatComponent(node, element, counters))
    .join('');
}
