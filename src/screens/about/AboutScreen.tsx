import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';

export function AboutScreen(): ReactNode {
  return <ScreenLayout kind="stack">{null}</ScreenLayout>;
}
