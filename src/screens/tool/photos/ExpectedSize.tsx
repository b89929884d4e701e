import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { CACHE_KEYS } from '../../../hooks/queryCache';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { ListedInput } from '../../../jobs/InputList';
import { getPageOptions, type PhotoOptions } from '../../../jobs/photoOptions';
import { estimatePdfBytes } from '../../../jobs/photoPreviews';
import { GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { useJobServices } from '../useJobServices';

interface ExpectedSizeProps {
  inputs: readonly ListedInput[];
  options: PhotoOptions;
}

const SIGNIFICANT_DIGIT_COUNT = 2;

/** A line that keeps the chosen options and their outcome in sight while the photos scroll. */
export function ExpectedSize({ inputs, options }: ExpectedSizeProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatFileSize } = useFormatters();
  const services = useJobServices();
  const inputIds = inputs.map(({ id }) => id).sort();
  const { data: byteCount, isPending } = useQuery({
    queryKey: [...CACHE_KEYS.inputFacts, inputIds, getPageOptions(options), options.editsByUri],
    queryFn: ({ signal }) => estimatePdfBytes(inputs, options, services, signal),
    gcTime: 0,
  });
  const size = byteCount && formatFileSize(Number(byteCount.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const parts = [
    t(`tools.imagesToPdf.pageSizes.${options.pageSize}`),
    t(`tools.quality.names.${options.quality}`),
    isPending && t('tools.photos.estimating'),
    size && t('tools.photos.expectedSize', { size }),
  ];

  return (
    <AppText
      variant="label"
      color="secondaryText"
      style={[styles.line, { borderColor: palette.border }]}
    >
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 8, paddingHorizontal: GUTTER, borderTopWidth: 1, textAlign: 'center' },
});
