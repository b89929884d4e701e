import { useEffect, useState } from 'react';

/** Becomes true `delayMs` after the component has rendered with `isStarted`. */
export function useHasElapsed(delayMs: number, isStarted = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isStarted) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isStarted]);
  return hasElapsed;
}
