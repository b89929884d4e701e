import { createContext, use } from 'react';

import { requireValue } from '../utils/requireValue';

export interface ConfirmationRequest {
  title: string;
  message: string;
  acceptLabel: string;
  /** Defaults to "Cancel". */
  rejectLabel?: string;
  /** Draws the accept button in red and plays the haptic tap when it is pressed. */
  isDestructive?: boolean;
  /** Aborting it withdraws the request, which resolves with false. */
  signal?: AbortSignal;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | undefined>(undefined);

export function useConfirmation(): RequestConfirmation {
  return requireValue(use(ConfirmationContext), 'ConfirmationContext');
}
