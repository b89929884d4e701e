import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGridColumns } from '../../hooks/useGridColumns';
import type { ToolId } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Card } from '../layout/Card';
import { getToolTone, listGroupedTools, TOOL_TILES } from './toolTiles';

interface ToolGroupsProps {
  isOffered?(toolId: ToolId): boolean;
  onSelect(toolId: ToolId): void;
}

const MIN_TILE_WIDTH = 100;
const MAX_COLUMN_COUNT = 6;

/** The tools as tiles, under the heading of each group. */
export function ToolGroups({ isOffered = () => true, onSelect }: ToolGroupsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { columnCount, cellWidth, onLayout } = useGridColumns(
    MIN_TILE_WIDTH * fontScale,
    MAX_COLUMN_COUNT,
  );

  const isList = columnCount === 1;

  function renderTile(toolId: ToolId): ReactNode {
    return (
      <Touchable
        key={toolId}
        accessibilityHint={t(`tools.summaries.${toolId}`)}
        onPress={() => onSelect(toolId)}
        style={{ width: cellWidth }}
      >
        <Card style={isList ? styles.row : styles.tile}>
          <IconTile icon={TOOL_TILES[toolId].icon} tone={getToolTone(toolId)} />
          <AppText
            variant="tile"
            android_hyphenationFrequency="full"
            style={isList ? styles.rowName : styles.name}
          >
            {t(`tools.names.${toolId}`)}
          </AppText>
        </Card>
      </Touchable>
    );
  }

  return (
    <View onLayout={onLayout}>
      <View style={styles.grid}>
        {listGroupedTools(isOffered).map(({ group, toolIds }) => (
          <Fragment key={group}>
            <AppText
              variant="listHeading"
              color="secondaryText"
              role="heading"
              style={styles.heading}
            >
              {t(`tools.groups.${group}`)}
            </AppText>
            {toolIds.map(renderTile)}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CARD_GAP,
    rowGap: 8,
    padding: GUTTER,
    paddingTop: 0,
  },
  heading: { width: '100%', marginTop: 8 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: 10 },
  name: { alignSelf: 'stretch', textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rowName: { flex: 1 },
});
