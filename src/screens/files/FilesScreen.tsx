import type { ReactNode } from 'react';

import { ScreenLayout } from '../../components/ScreenLayout';

export function FilesScreen(): ReactNode {
  return <ScreenLayout kind="tab">{null}</ScreenLayout>;
}
