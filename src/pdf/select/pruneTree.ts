import type { PDFObject } from 'pdf-lib/cjs';

import { combineCoverage, type Coverage, type PageSelection } from './pageSelection';

interface PrunableNode {
  entry: PDFObject;
  parent: PrunableNode | undefined;
}

/**
 * Omits each subtree that has something on a removed page and nothing on a kept page. `nodes` is in
 * pre-order, and `getParentEntry` returns the parent that a node itself names. Returns the nodes
 * that lost a part of their subtree.
 */
export function pruneTree<Node extends PrunableNode>(
  { editor }: PageSelection,
  nodes: readonly Node[],
  getParentEntry: (node: Node) => PDFObject | undefined,
  getCoverage: (node: Node, childrenCoverage: Coverage) => Coverage,
): Node[] {
  const coverageByParent = new Map<PrunableNode | undefined, Coverage>();
  const mixedNodes: Node[] = [];
  const pagelessNodes: Node[] = [];
  for (const node of nodes.toReversed()) {
    const childrenCoverage = coverageByParent.get(node);
    if (childrenCoverage) coverageByParent.delete(node);
    const coverage = getCoverage(node, childrenCoverage ?? 'unknown');
    coverageByParent.set(node.parent, combineCoverage(coverageByParent.get(node.parent), coverage));
    if (coverage === 'removed') editor.omitObject(node.entry);
    if (coverage === 'mixed') mixedNodes.push(node);
    if (coverage === 'unknown') pagelessNodes.push(node);
  }
  for (const node of pagelessNodes.reverse()) {
    // In a damaged file a child can be any object, so it has to point back to an omitted parent.
    if (editor.isOmitted(getParentEntry(node))) editor.omitObject(node.entry);
  }
  return mixedNodes;
}
