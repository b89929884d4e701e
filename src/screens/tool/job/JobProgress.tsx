import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Button } from '../../../components/controls/Button';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { getToolTone, TOOL_TILES } from '../../../components/files/toolTiles';
import type { RunningTask } from '../../../hooks/useTaskRunner';
import type { ToolId } from '../../../records/records';
import { StatusHeader } from '../StatusHeader';
import { toolStyles } from '../toolStyles';

interface JobProgressProps {
  toolId: ToolId;
  task: RunningTask;
  /** If given, the page in progress is shown instead of a percentage. */
  pageCount?: number;
}

export function JobProgress({ toolId, task, pageCount }: JobProgressProps): ReactNode {
  const { t } = useTranslation();
  const { fraction, isCancelling } = useSyncExternalStore(
    task.store.subscribe,
    task.store.getState,
  );

  return (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      <StatusHeader
        icon={TOOL_TILES[toolId].icon}
        tone={getToolTone(toolId)}
        title={t('tools.job.working')}
        message={t('tools.job.keepOpen')}
      />
      <View style={styles.progress}>
        <ProgressBar label={t('tools.job.progress')} fraction={fraction} />
        <AppText variant="label" color="secondaryText" aria-hidden style={styles.percent}>
          {pageCount
            ? t('viewer.pageIndicator', {
                page: Math.min(pageCount, Math.floor(fraction * pageCount) + 1),
                total: pageCount,
              })
            : t('common.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isBusy={isCancelling}
        onPress={task.cancel}
        style={styles.cancel}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingHorizontal: 16 },
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  cancel: { alignSelf: 'center', minWidth: 140, marginBottom: 32 },
});
