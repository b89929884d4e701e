import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/layout/BottomBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CONTENT_COLUMN } from '../../theme/metrics';

interface ToolLayoutProps {
  title: string;
  mainPane: ReactNode;
  sidePane: ReactNode;
  footer: ReactNode;
}

const SIDE_PANE_WIDTH = 360;
const MAX_PANES_WIDTH = CONTENT_COLUMN.maxWidth + SIDE_PANE_WIDTH;

/**
 * A tool's screen with either pane or both. A pane stays mounted as the other comes and goes, so
 * turning the phone keeps its state. With two panes, the footer leaves the document its full height.
 */
export function ToolLayout({ title, mainPane, sidePane, footer }: ToolLayoutProps): ReactNode {
  const hasTwoPanes = Boolean(mainPane && sidePane);
  return (
    <ScreenLayout
      kind="stack"
      title={title}
      maxHeaderWidth={hasTwoPanes ? MAX_PANES_WIDTH : undefined}
      footer={!hasTwoPanes && footer}
    >
      <View style={[styles.panes, hasTwoPanes && styles.twoPanes]}>
        {mainPane && <View style={styles.fill}>{mainPane}</View>}
        {sidePane && (
          <View style={hasTwoPanes ? styles.sidePane : styles.fill}>
            {sidePane}
            {hasTwoPanes && <BottomBar isPlain>{footer}</BottomBar>}
          </View>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  twoPanes: { ...CONTENT_COLUMN, maxWidth: MAX_PANES_WIDTH },
  sidePane: { width: SIDE_PANE_WIDTH },
});
