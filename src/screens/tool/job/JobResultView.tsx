import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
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

export function JobResultView<Id extends ToolId>({
  toolId,
  result,
  onStartAgain,
}: JobResultViewProps<Id>): ReactNode {
  const { t } = useTranslation();
  const { Result }: ToolView<Id> = TOOL_VIEWS[toolId];
  const message = t('tools.result.saved', { count: result.files.length });
  useAnnouncement(message);

  return (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      <StatusHeader icon={Check} tone="success" title={t('tools.result.title')} message={message} />
      {Result && <Result {...result} />}
      {result.files.map((file) => (
        <ResultFileCard key={file.id} file={file} password={result.password} />
      ))}
      <Button variant="text" label={t('tools.result.startAgain')} onPress={onStartAgain} />
    </ScrollView>
  );
}
