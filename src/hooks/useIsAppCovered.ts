import { createContext, use } from 'react';

export const AppCoveredContext = createContext(false);

/** True while the app lock hides the app, which must then neither speak nor keep a keyboard open. */
export function useIsAppCovered(): boolean {
  return use(AppCoveredContext);
}
