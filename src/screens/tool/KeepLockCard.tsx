import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/controls/SwitchRow';
import { Card } from '../../components/layout/Card';
import type { JobInput } from '../../jobs/jobInput';
import { toolStyles } from './toolStyles';

interface KeepLockCardProps {
  lockedInput: JobInput;
  keepsLock: boolean;
  onChange(keepsLock: boolean): void;
}

export function KeepLockCard({ lockedInput, keepsLock, onChange }: KeepLockCardProps): ReactNode {
  const { t } = useTranslation();
  const kind = lockedInput.lock === 'openedWithPassword' ? 'password' : 'restrictions';

  return (
    <Card style={toolStyles.fields}>
      <SwitchRow
        label={t(`tools.lock.${kind}.label`)}
        help={t(`tools.lock.${kind}.${keepsLock ? 'kept' : 'dropped'}`, { name: lockedInput.name })}
        value={keepsLock}
        onChange={onChange}
      />
    </Card>
  );
}
