import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { logError } from '../../utils/errorLog/errorLog';
import { EmptyState } from '../display/EmptyState';

function RecoveryPrompt({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('app.renderFailedTitle')}
      hint={t('app.renderFailedHint')}
      action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
    />
  );
}

/** Replaces `children` after a render error with a prompt that remounts them. */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryPrompt}
      onError={(error) => logError('render', error)}
    >
      {children}
    </ErrorBoundary>
  );
}
