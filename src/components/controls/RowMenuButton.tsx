import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function RowMenuButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={EllipsisVertical}
      size={20}
      color="secondaryText"
      label={t('common.moreOptions')}
      onPress={onPress}
    />
  );
}
