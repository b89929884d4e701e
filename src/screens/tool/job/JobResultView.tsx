import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFileOpener } from '../../../hooks/useFileOpener';
import type { JobResult } from '../../../jobs/runJob';
import type { ToolId } from '../../../records/records';
import { StatusHeader } from '../StatusHeader';
import { toolStyles } from '../toolStyles';
import { TOOL_VIEWS, type ToolView } from '../toolViews';
import { ResultFileCard } from './ResultFileCard';

interface JobResultViewProps<Id extends ToolId> {
  toolId: Id;
  result: JobResult<Id>;
  onStartAgain(): void;
}

const MAX_CARD_COUNT = 10;

export function JobResultView<Id extends ToolId>({
  toolId,
  result,
  onStartAgain,
}: JobResultViewProps<Id>): ReactNode {
  const { t } = useTranslation();
  const { shareFiles } = useFileOpener();
  const { Result }: ToolView<Id> = TOOL_VIEWS[toolId];
  const message = t('tools.result.saved', { count: result.files.length });
  useAnnouncement(message);

  return (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      <StatusHeader icon={Check} tone="success" title={t('tools.result.title')} message={message} />
      {Result && <Result {...result} />}
      {result.files.length > 1 && (
        <Button
          icon={Share2}
          label={t('tools.result.shareAll')}
          onPress={() => shareFiles(result.files)}
        />
      )}
      {result.files.slice(0, MAX_CARD_COUNT).map((file) => (
        <ResultFileCard key={file.id} file={file} password={result.password} />
      ))}
      {result.files.length > MAX_CARD_COUNT && (
        <AppText color="secondaryText" style={toolStyles.centeredText}>
          {t('tools.result.more', { number: result.files.length - MAX_CARD_COUNT })}
        </AppText>
      )}
      <Button variant="text" label={t('tools.result.startAgain')} onPress={onStartAgain} />
    </ScrollView>
  );
}
