import type { ReactNode } from 'react';

import { Card } from '../../../components/layout/Card';
import { toolStyles } from '../toolStyles';

export function OptionsCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={toolStyles.fields}>{children}</Card>;
}
