import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/display/Icon';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { JobResult } from '../../../jobs/runJob';
import { Notice } from '../Notice';
import { toolStyles } from '../toolStyles';

function SizeFigure({ label, byteCount }: { label: string; byteCount: number }): ReactNode {
  const { formatFileSize } = useFormatters();
  return (
    <View accessible style={styles.figure}>
      <AppText variant="help" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="emptyTitle" style={toolStyles.centeredText}>
        {formatFileSize(byteCount)}
      </AppText>
    </View>
  );
}

export function CompressionCard({ summary }: JobResult<'compress'>): ReactNode {
  const { originalBytes, compressedBytes, isTargetReached } = summary;
  const { t } = useTranslation();
  const percent = Math.floor((100 * (originalBytes - compressedBytes)) / originalBytes);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.figures}>
          <SizeFigure label={t('tools.compress.before')} byteCount={originalBytes} />
          <Icon icon={ArrowRight} size={20} color="secondaryText" />
          <SizeFigure label={t('tools.compress.after')} byteCount={compressedBytes} />
        </View>
        <AppText
          variant="label"
          color={percent > 0 ? 'success' : 'secondaryText'}
          style={toolStyles.centeredText}
        >
          {percent > 0 ? t('tools.compress.saved', { percent }) : t('tools.compress.nothingSaved')}
        </AppText>
      </Card>
      {!isTargetReached && <Notice tone="warning" message={t('tools.compress.targetMissed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1, alignItems: 'center', gap: 2 },
});
