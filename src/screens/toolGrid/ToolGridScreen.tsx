import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ToolGroups } from '../../components/files/ToolGroups';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useToolOpener } from '../../hooks/useToolOpener';
import { RecentPdfs } from './RecentPdfs';
import { ViewTile } from './ViewTile';

export function ToolGridScreen(): ReactNode {
  const { t } = useTranslation();
  const openTool = useToolOpener();

  return (
    <ScreenLayout kind="tab" title={t('app.tabs.tools')}>
      <ScrollView>
        <ViewTile />
        <RecentPdfs />
        <ToolGroups onSelect={(toolId) => openTool({ toolId })} />
      </ScrollView>
    </ScreenLayout>
  );
}
