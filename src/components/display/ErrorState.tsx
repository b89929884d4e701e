import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      hint={describeError(error, t)}
      action={{ label: t('common.tryAgain'), onPress: () => onRetry() }}
    />
  );
}
