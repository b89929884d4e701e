import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { JobResult } from '../../../jobs/runJob';
import { StatusHeader } from '../StatusHeader';
import { toolStyles } from '../toolStyles';
import { CompressionCard } from './CompressionCard';
import { ResultFileCard } from './ResultFileCard';

interface JobResultViewProps {
  result: JobResult;
  onStartAgain(): void;
}

export function JobResultView({ result, onStartAgain }: JobResultViewProps): ReactNode {
  const { t } = useTranslation();
  const message = t('tools.result.saved', { count: result.files.length });
  useAnnouncement(message);

  return (
    <ScrollView contentContainerStyle={toolStyles.centeredContent}>
      <StatusHeader icon={Check} tone="success" title={t('tools.result.title')} message={message} />
      {result.compression && <CompressionCard {...result.compression} />}
      {result.files.map((file) => (
        <ResultFileCard key={file.id} file={file} />
      ))}
      <Button variant="text" label={t('tools.result.startAgain')} onPress={onStartAgain} />
    </ScrollView>
  );
}
