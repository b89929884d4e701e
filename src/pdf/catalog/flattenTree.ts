import { PDFArray, PDFDict, PDFName, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

export interface TreeNode {
  /** The object as its container lists it: a reference, or `dict` itself. */
  entry: PDFObject;
  dict: PDFDict;
  parent: TreeNode | undefined;
}

/**
 * Lists the dictionaries below `roots` in pre-order, each once. It is iterative, so neither a cycle
 * nor the depth of the tree matters.
 */
export function flattenTree(
  context: PDFContext,
  roots: readonly PDFObject[],
  childrenKey: string,
): TreeNode[] {
  const childrenName = PDFName.of(childrenKey);
  const nodes: TreeNode[] = [];
  const visited = new Set<PDFObject>();
  const stack: Omit<TreeNode, 'dict'>[] = roots
    .map((entry) => ({ entry, parent: undefined }))
    .reverse();
  for (let next = stack.pop(); next; next = stack.pop()) {
    const { entry, parent } = next;
    const value = context.lookup(entry);
    if (value instanceof PDFDict && !visited.has(value)) {
      visited.add(value);
      const node = { entry, dict: value, parent };
      nodes.push(node);
      const children = value.get(childrenName);
      if (children) stack.push({ entry: children, parent: node });
    } else if (value instanceof PDFArray && !visited.has(value)) {
      visited.add(value);
      for (let index = value.size() - 1; index >= 0; index--) {
        stack.push({ entry: value.get(index), parent });
      }
    }
  }
  return nodes;
}
