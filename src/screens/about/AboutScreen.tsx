import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';

// Lazy, so that launch does not evaluate the licence texts.
const AboutContent = lazy(async () => ({ default: (await import('./AboutContent')).AboutContent }));

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout kind="stack" title={t('about.title')}>
      <Suspense fallback={<SkeletonCards />}>
        <AboutContent />
      </Suspense>
    </ScreenLayout>
  );
}
