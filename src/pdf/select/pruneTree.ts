import type { TreeNode } from '../catalog/flattenTree';
import { combineCoverage, type Coverage, type PageSelection } from './pageSelection';

/**
 * Omits each subtree that has something on a removed page and nothing on a kept page. `nodes` is in
 * pre-order. Returns the nodes that lost a part of their subtree.
 */
export async function pruneTree(
  { editor, slicer }: PageSelection,
  nodes: readonly TreeNode[],
  getCoverage: (node: TreeNode, childrenCoverage: Coverage) => Coverage,
): Promise<TreeNode[]> {
  const coverageByParent = new Map<TreeNode | undefined, Coverage>();
  const mixedNodes: TreeNode[] = [];
  for (const node of nodes.toReversed()) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const coverage = getCoverage(node, coverageByParent.get(node) ?? 'unknown');
    coverageByParent.set(node.parent, combineCoverage(coverageByParent.get(node.parent), coverage));
    if (coverage === 'removed') editor.omitObject(node.entry);
    if (coverage === 'mixed') mixedNodes.push(node);
  }
  for (const node of nodes) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (editor.isOmitted(node.parent?.entry)) editor.omitObject(node.entry);
  }
  return mixedNodes;
}
