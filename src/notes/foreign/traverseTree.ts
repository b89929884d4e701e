/** What remains to be done for a node that has been entered. */
export interface Visit<Node> {
  children: readonly Node[];
  onLeave(): void;
}

const NODES_PER_STEP = 64;

/**
 * Visits nodes in document order, without recursion because markup can nest to any depth. It yields
 * wherever the caller may pause.
 */
export function* traverseTree<Node>(
  root: Visit<Node>,
  enterNode: (node: Node) => Visit<Node> | undefined,
): Generator<void, void> {
  const stack = [{ visit: root, nextIndex: 0 }];
  let nodeCount = 0;
  for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
    const node = frame.visit.children[frame.nextIndex];
    frame.nextIndex += 1;
    if (node === undefined) {
      stack.pop();
      frame.visit.onLeave();
      continue;
    }
    const visit = enterNode(node);
    if (visit) stack.push({ visit, nextIndex: 0 });
    nodeCount += 1;
    if (nodeCount % NODES_PER_STEP === 0) yield;
  }
}
