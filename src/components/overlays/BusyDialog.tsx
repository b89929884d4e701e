import type { ReactNode } from 'react';

import { Dialog } from './Dialog';
import { Spinner } from '../display/Spinner';

/** Blocks input during a write that cannot be cancelled. */
export function BusyDialog({ title }: { title: string }): ReactNode {
  return (
    <Dialog title={title} buttons={null}>
      <Spinner label={title} />
    </Dialog>
  );
}
