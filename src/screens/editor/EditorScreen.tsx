import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';

export function EditorScreen(): ReactNode {
  return <ScreenLayout kind="stack">{null}</ScreenLayout>;
}
