import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';

export function ToolScreen(): ReactNode {
  return <ScreenLayout kind="stack">{null}</ScreenLayout>;
}
