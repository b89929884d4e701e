import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';

export function ViewerScreen(): ReactNode {
  return <ScreenLayout kind="stack">{null}</ScreenLayout>;
}
