import type { Block, NoteTree } from '../../../notes/noteTree';

/** Moves only the nodes that are out of order: a moved node loses its layout and the caret. */
export function setChildren(parent: Element, children: Element[]): void {
  const keptNodes = new Set<Node>(children);
  for (const node of [...parent.childNodes]) {
    if (!keptNodes.has(node)) node.remove();
  }
  let nextNode = parent.firstChild;
  for (const child of children) {
    if (child === nextNode) nextNode = child.nextSibling;
    else parent.insertBefore(child, nextNode);
  }
}

/** Returns the elements between `root` and `element`, outermost first. */
function listContainers(root: Element, element: Element | undefined): Element[] {
  const containers: Element[] = [];
  for (let parent = element?.parentElement; parent; parent = parent.parentElement) {
    if (parent === root) return containers;
    containers.unshift(parent);
  }
  return [];
}

/** Nests `lineElements`, one for each leaf of `tree`, in lists under `root`. */
export function arrangeElements(root: Element, tree: NoteTree, lineElements: Element[]): void {
  const usedContainers = new Set<Element>();
  let lineIndex = 0;

  /** Reuses the next line's current container at `level` if it is free and has `tagName`. */
  function acquireContainer(tagName: string, level: number): Element {
    const current = listContainers(root, lineElements[lineIndex])[level];
    const isReusable = current?.localName === tagName && !usedContainers.has(current);
    const container = isReusable ? current : document.createElement(tagName);
    if (!isReusable && tagName === 'li') container.setAttribute('dir', 'auto');
    usedContainers.add(container);
    return container;
  }

  function arrangeBlocks(parent: Element, blocks: Block[], level: number): Element {
    const children = blocks.flatMap((block) => {
      if (block.type !== 'list') return lineElements[lineIndex++] ?? [];
      const list = acquireContainer(block.ordered ? 'ol' : 'ul', level);
      const items = block.items.map((item) =>
        arrangeBlocks(acquireContainer('li', level + 1), item, level + 2),
      );
      setChildren(list, items);
      return list;
    });
    setChildren(parent, children);
    return parent;
  }

  arrangeBlocks(root, tree, 0);
}
