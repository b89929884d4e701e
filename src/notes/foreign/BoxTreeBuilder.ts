import { hasChildren, isTag, isText, type AnyNode, type Element, type Text } from 'domhandler';
import { textContent } from 'domutils';

import type { Declarations, HtmlElement } from '../html/elementStyle';
import { decodeSymbolFont } from './characterMaps';
import { ContentLog } from './ContentLog';
import type { Cascade } from './css/Cascade';
import { CounterScope } from './css/counters';
import { formatContent } from './css/formatContent';
import { isHidden } from './elementLayout';
import {
  findWordMarkerNodes,
  getWordListLevel,
  ListNumbering,
  normalizeMarker,
} from './listLayout';
import { OpenBox } from './OpenBox';
import { findReplacementText, formatCheckedState } from './textEquivalents';
import { traverseTree, type Visit } from './traverseTree';
import type { ContainerBox } from './boxes';

const LIST_TAGS = new Set(['ol', 'ul', 'menu']);

/** HTML ignores a line break directly after `<pre>`. */
function getNodeText({ data, parent, prev }: Text): string {
  const followsPreTag = !prev && parent && isTag(parent) && parent.name === 'pre';
  return followsPreTag ? data.replace(/^\r?\n?/, '') : data;
}

/** HTML 4 puts a table's footer before its body. */
function listChildrenInDisplayOrder({ name, children }: Element): AnyNode[] {
  const footer =
    name === 'table' && children.find((child) => isTag(child) && child.name === 'tfoot');
  return footer ? [...children.filter((child) => child !== footer), footer] : children;
}

/** Turns the nodes of one document into the boxes that a browser would display. */
export class BoxTreeBuilder {
  private readonly cascade: Cascade;
  private readonly counters = new CounterScope();
  private readonly wordMarkerNodes = new Set<AnyNode>();
  private current = OpenBox.createRoot(new ContentLog());

  constructor(cascade: Cascade) {
    this.cascade = cascade;
  }

  *buildTree(nodes: AnyNode[]): Generator<void, ContainerBox> {
    const root = this.current;
    const visit = { children: nodes, onLeave: (): void => root.close() };
    yield* traverseTree(visit, (node) => this.enterNode(node));
    return root.box;
  }

  private enterNode(node: AnyNode): Visit<AnyNode> | undefined {
    if (this.wordMarkerNodes.has(node)) return undefined;
    if (isTag(node)) return this.enterElement(node);
    if (isText(node)) {
      this.current.addText(decodeSymbolFont(getNodeText(node), this.current.box.style.fontFamily));
    }
    return hasChildren(node) ? { children: node.children, onLeave: () => {} } : undefined;
  }

  private enterElement(node: Element): Visit<AnyNode> | undefined {
    const { element: declarations, before, after } = this.cascade.resolveStyle(node);
    const element = { name: node.name, attributes: node.attribs, declarations };
    if (isHidden(element)) return undefined;
    if (node.name === 'br' || node.name === 'hr') {
      this.current.addBreak(node.name === 'br' ? 'lineBreak' : 'divider');
      return undefined;
    }

    const parent = this.current;
    this.current = parent.openChild(element);
    this.counters.applyChanges(declarations, this.current.depth);
    if (LIST_TAGS.has(node.name)) this.current.startList(new ListNumbering(node));
    const beforeText = this.formatPseudoElement(element, before);
    const isMarker = this.startItem(node, element, beforeText);
    if (!isMarker) this.addPseudoElement(before, beforeText);
    this.current.addAnnotation(formatCheckedState(element));
    const replacementText = findReplacementText(node);
    if (replacementText !== undefined) this.current.addText(replacementText);

    return {
      children: replacementText === undefined ? listChildrenInDisplayOrder(node) : [],
      onLeave: () => {
        this.addPseudoElement(after, this.formatPseudoElement(element, after));
        this.counters.leaveElement(this.current.depth);
        this.current.close();
        this.current = parent;
      },
    };
  }

  /** Does nothing unless `element` is a list item. Returns true if `beforeText` is its marker. */
  private startItem(node: Element, element: HtmlElement, beforeText: string): boolean {
    const { box, numbering } = this.current;
    const wordListLevel = getWordListLevel(element);
    if (wordListLevel > 0) {
      const markerNodes = findWordMarkerNodes(node);
      for (const markerNode of markerNodes) this.wordMarkerNodes.add(markerNode);
      this.current.startLooseItem(normalizeMarker(textContent(markerNodes)), wordListLevel);
      return false;
    }
    if (node.name !== 'li' || box.type !== 'block') return false;
    const styleMarker = numbering?.formatNextMarker(element, box.style.listStyleType);
    const marker = styleMarker || normalizeMarker(beforeText);
    if (numbering) this.current.startItem(marker);
    else this.current.startLooseItem(marker, 1);
    numbering?.markers.push(marker);
    return !styleMarker;
  }

  private formatPseudoElement(element: HtmlElement, declarations: Declarations): string {
    const content = declarations.get('content');
    if (content === undefined) return '';
    this.counters.applyChanges(declarations, this.current.depth + 1);
    return formatContent(content, element, this.counters);
  }

  private addPseudoElement(declarations: Declarations, text: string): void {
    if (text === '') return;
    const element = { name: 'span', attributes: {}, declarations };
    if (isHidden(element)) return;
    const child = this.current.openChild(element);
    child.addText(text);
    child.close();
  }
}
