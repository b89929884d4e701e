import { useRef, type MouseEvent } from 'react';

import { browserFileSystem } from '../browserFileSystem';
import type { FindLink } from './findLink';

/** Returns a function that finds the link under a click on a `PageImage`. */
export function useLinkLookup(
  uri: string,
  password: string | undefined,
): (event: MouseEvent) => Promise<ReturnType<FindLink>> {
  const pendingFinderRef = useRef<Promise<FindLink | void>>(undefined);

  async function loadFinder(): Promise<FindLink> {
    const { createLinkFinder } = await import('./findLink');
    return createLinkFinder({
      name: uri,
      source: await browserFileSystem.openSource(uri),
      password,
    });
  }

  return async ({ target, clientX, clientY }) => {
    if (!(target instanceof HTMLImageElement)) return undefined;
    const { left, top, width, height } = target.getBoundingClientRect();
    const point = { x: (clientX - left) / width, y: (clientY - top) / height };
    // pdf.js shows some damaged files that the PDF engine refuses.
    pendingFinderRef.current ??= loadFinder().catch(console.warn);
    return (await pendingFinderRef.current)?.(Number(target.dataset.pageIndex), point);
  };
}
