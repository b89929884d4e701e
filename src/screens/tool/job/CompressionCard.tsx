import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { JobResult } from '../../../jobs/runJob';
import type { PageComparison } from '../../../pdf/compress/renderComparison';
import { usePalette } from '../../../theme/PaletteProvider';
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

/** Each picture stands below the size of its file. */
function ComparedDetails({ pageNumber, beforeUri, afterUri }: PageComparison): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.comparison}>
      <View style={styles.details}>
        {[beforeUri, afterUri].map((uri, index) => (
          <View key={index} style={[styles.detail, { borderColor: palette.border }]}>
            <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          </View>
        ))}
      </View>
      <AppText variant="help" color="secondaryText" style={toolStyles.centeredText}>
        {t('tools.compress.detail', { page: pageNumber })}
      </AppText>
    </View>
  );
}

export function MissedTargetNotice({ summary }: JobResult<'compress'>): ReactNode {
  const { t } = useTranslation();
  return (
    !summary.isTargetReached && <Notice tone="warning" message={t('tools.compress.targetMissed')} />
  );
}

export function CompressionCard({ summary }: JobResult<'compress'>): ReactNode {
  const { originalBytes, compressedBytes, isLossless, comparison } = summary;
  const { t } = useTranslation();
  const percent = Math.floor((100 * (originalBytes - compressedBytes)) / originalBytes);

  return (
    <Card style={styles.card}>
      <AppText
        variant="label"
        color={percent > 0 ? 'success' : 'secondaryText'}
        style={toolStyles.centeredText}
      >
        {percent > 0 ? t('tools.compress.saved', { percent }) : t('tools.compress.nothingSaved')}
      </AppText>
      <View style={styles.figures}>
        <SizeFigure label={t('tools.compress.before')} byteCount={originalBytes} />
        <Icon icon={ArrowRight} size={20} color="secondaryText" />
        <SizeFigure label={t('tools.compress.after')} byteCount={compressedBytes} />
      </View>
      {comparison && <ComparedDetails {...comparison} />}
      {isLossless && percent > 0 && (
        <AppText variant="help" color="secondaryText" style={toolStyles.centeredText}>
          {t('tools.compress.lossless')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1, alignItems: 'center', gap: 2 },
  comparison: { gap: 8 },
  details: { flexDirection: 'row', gap: 12 },
  detail: { flex: 1, aspectRatio: 1, borderRadius: 8, borderWidth: 1, overflow: 'hidden' },
});
