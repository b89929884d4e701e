import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { TOOL_ICONS } from '../../components/files/toolIcons';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { useGridColumns } from '../../hooks/useGridColumns';
import { useToolOpener } from '../../hooks/useToolOpener';
import { TOOL_IDS } from '../../jobs/tools';
import { MIME_TYPES, type ToolId } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { RecentPdfs } from './RecentPdfs';
import { ToolTile } from './ToolTile';

const MORE_TOOL_IDS: ToolId[] = ['compress', 'reorder', 'extractPages', 'toImages'];
const MAIN_TOOL_IDS = TOOL_IDS.filter((toolId) => !MORE_TOOL_IDS.includes(toolId));
const MIN_TILE_WIDTH = 130;
const MAX_COLUMN_COUNT = 4;

export function ToolGridScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTool = useToolOpener();
  const { pickers } = useDevice();
  const showError = useShowError();
  const { fontScale } = useWindowDimensions();
  const { cellWidth, onLayout } = useGridColumns(MIN_TILE_WIDTH * fontScale, MAX_COLUMN_COUNT);
  const viewerPick = useMutation({
    mutationFn: () => pickers.pickDocuments({ mimeTypes: [MIME_TYPES.pdf], multiple: false }),
    onSuccess: ([file]) => file && navigation.navigate('Viewer', { file, isTemporary: true }),
    onError: showError,
  });

  function renderTile(toolId: ToolId): ReactNode {
    return (
      <ToolTile
        key={toolId}
        id={toolId}
        icon={TOOL_ICONS[toolId]}
        width={cellWidth}
        onPress={() => openTool({ toolId })}
      />
    );
  }

  return (
    <ScreenLayout kind="tab" title={t('app.tabs.tools')}>
      <ScrollView>
        <RecentPdfs />
        <View onLayout={onLayout}>
          <View style={styles.grid}>
            <ToolTile
              id="view"
              icon={BookOpen}
              width={cellWidth}
              disabled={viewerPick.isPending}
              onPress={() => viewerPick.mutate()}
            />
            {MAIN_TOOL_IDS.map(renderTile)}
            <AppText
              variant="listHeading"
              color="secondaryText"
              role="heading"
              style={styles.heading}
            >
              {t('tools.moreTools')}
            </AppText>
            {MORE_TOOL_IDS.map(renderTile)}
          </View>
        </View>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    padding: GUTTER,
    paddingTop: 4,
  },
  heading: { width: '100%', marginTop: 12 },
});
