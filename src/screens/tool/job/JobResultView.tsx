import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFileOpener } from '../../../hooks/useFileOpener';
import { useIsWideLayout } from '../../../hooks/windowLayout';
import type { JobResult } from '../../../jobs/runJob';
import type { ToolId } from '../../../records/records';
import { StatusHeader } from '../StatusHeader';
import { ToolFooter } from '../ToolFooter';
import { ToolLayout } from '../ToolLayout';
import { toolStyles } from '../toolStyles';
import { TOOL_VIEWS, type ToolView } from '../toolViews';
import { ResultCover } from './ResultCover';
import { ResultFileCard } from './ResultFileCard';
import { StepFilesCard } from './StepFilesCard';

interface JobResultViewProps<Id extends ToolId> {
  toolId: Id;
  result: JobResult<Id>;
  stepFileIds: string[];
  /** Returns to the form, with its inputs and options. */
  onChange(): void;
  onStartAgain(): void;
}

const MAX_CARD_COUNT = 10;

export function JobResultView<Id extends ToolId>({
  toolId,
  result,
  stepFileIds,
  onChange,
  onStartAgain,
}: JobResultViewProps<Id>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { shareFiles } = useFileOpener();
  const { Result, ResultPicture }: ToolView<Id> = TOOL_VIEWS[toolId];
  const message = t('tools.result.saved', { count: result.files.length });
  useAnnouncement(message);
  const [canRunAgain, setCanRunAgain] = useState(true);
  const pdfFiles = result.files.filter(({ kind }) => kind === 'pdf');
  const isCoverSmall = pdfFiles.length > 1 || (ResultPicture && !isWide);
  const cover =
    pdfFiles.length > 0 ? (
      <View style={styles.covers}>
        {pdfFiles.map((file) => (
          <ResultCover
            key={file.id}
            file={file}
            password={result.password}
            size={isCoverSmall ? 'small' : 'normal'}
          />
        ))}
      </View>
    ) : undefined;
  const hasTwoPanes = isWide && cover !== undefined;
  const header = (
    <StatusHeader
      icon={Check}
      tone="success"
      picture={cover}
      title={t('tools.result.title')}
      message={message}
    />
  );

  const details = (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      {!hasTwoPanes && header}
      {Result && <Result {...result} stepFileIds={stepFileIds} />}
      {result.files.length > 1 && (
        <Button
          icon={Share2}
          label={t('tools.result.shareAll')}
          onPress={() => shareFiles(result.files)}
        />
      )}
      {result.files.slice(0, MAX_CARD_COUNT).map((file) => (
        <ResultFileCard
          key={file.id}
          file={file}
          password={result.password}
          stepFileIds={stepFileIds}
        />
      ))}
      {result.files.length > MAX_CARD_COUNT && (
        <AppText color="secondaryText" style={toolStyles.centeredText}>
          {t('tools.result.more', { number: result.files.length - MAX_CARD_COUNT })}
        </AppText>
      )}
      <StepFilesCard fileIds={stepFileIds} onDelete={() => setCanRunAgain(false)} />
      {ResultPicture && <ResultPicture {...result} />}
      <View style={toolStyles.buttonRow}>
        {canRunAgain && (
          <Button
            variant="text"
            label={t('tools.result.runAgain')}
            onPress={onChange}
            style={toolStyles.rowButton}
          />
        )}
        <Button
          variant="text"
          label={t('tools.result.startAgain')}
          onPress={onStartAgain}
          style={toolStyles.rowButton}
        />
      </View>
    </ScrollView>
  );

  return (
    <ToolLayout
      title={t(`tools.names.${toolId}`)}
      mainPane={
        hasTwoPanes && (
          <ScrollView contentContainerStyle={toolStyles.centeredContent}>{header}</ScrollView>
        )
      }
      sidePane={details}
      footer={
        <ToolFooter
          label={t('tools.result.goToFiles')}
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Files' }))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 32 },
});
