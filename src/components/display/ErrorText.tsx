import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** An error within a form. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText variant="help" color="danger" role="alert">
      {message}
    </AppText>
  );
}
