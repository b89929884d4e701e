import { PDFName } from 'pdf-lib/cjs';

import type { TreeNode } from '../catalog/flattenTree';
import { combineCoverage, type Coverage, type PageSelection } from './pageSelection';

/**
 * Omits each subtree that has something on a removed page and nothing on a kept page. `nodes` is in
 * pre-order. Returns the nodes that lost a part of their subtree, by their index.
 */
export function pruneTree(
  { editor }: PageSelection,
  nodes: readonly TreeNode[],
  parentKey: string,
  getCoverage: (node: TreeNode, childrenCoverage: Coverage, nodeIndex: number) => Coverage,
): Map<number, TreeNode> {
  const coverageByParent = new Map<TreeNode | undefined, Coverage>();
  const mixedNodes = new Map<number, TreeNode>();
  const pagelessNodes: TreeNode[] = [];
  for (let nodeIndex = nodes.length - 1; nodeIndex >= 0; nodeIndex--) {
    const node = nodes[nodeIndex]!;
    const coverage = getCoverage(node, coverageByParent.get(node) ?? 'unknown', nodeIndex);
    coverageByParent.set(node.parent, combineCoverage(coverageByParent.get(node.parent), coverage));
    if (coverage === 'removed') editor.omitObject(node.entry);
    if (coverage === 'mixed') mixedNodes.set(nodeIndex, node);
    if (coverage === 'unknown') pagelessNodes.push(node);
  }
  for (const node of pagelessNodes.reverse()) {
    // In a damaged file a child can be any object, so it has to point back to an omitted parent.
    if (editor.isOmitted(node.dict.get(PDFName.of(parentKey)))) editor.omitObject(node.entry);
  }
  return mixedNodes;
}
