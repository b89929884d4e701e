import QuoteIcon from 'lucide-react-native/icons/quote';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import type { Quote } from '../../../jobs/reader/appendQuote';
import { getPageLabel } from '../../../jobs/reader/pageLabels';
import { SHADOWS } from '../../../theme/palette';
import { removeExtension } from '../../../utils/fileNames';
import type { Passage } from '../../../webview/textView/messages';
import { QuoteSheet } from './QuoteSheet';
import { useQuoteSaving } from './useQuoteSaving';

interface QuoteButtonProps {
  passage: Passage | null;
  fileName: string;
  pageLabels: readonly string[];
  onQuoted(): void;
}

/** Floats over the text while a passage is selected. */
export function QuoteButton({
  passage,
  fileName,
  pageLabels,
  onQuoted,
}: QuoteButtonProps): ReactNode {
  const { t } = useTranslation();
  // Kept apart from `passage`, because the WebView loses its selection with the focus.
  const [quote, setQuote] = useState<Quote>();
  const saving = useQuoteSaving(removeExtension(fileName), () => {
    setQuote(undefined);
    onQuoted();
  });

  function openSheet({ text, firstPageIndex, lastPageIndex }: Passage): void {
    const citationKey = firstPageIndex === lastPageIndex ? 'citation' : 'rangeCitation';
    saving.reset();
    setQuote({
      text: t('viewer.quote.quotation', { text }),
      citation: t(`viewer.quote.${citationKey}`, {
        name: fileName,
        first: getPageLabel(pageLabels, firstPageIndex),
        last: getPageLabel(pageLabels, lastPageIndex),
      }),
    });
  }

  return (
    <>
      {passage && (
        <Button
          icon={QuoteIcon}
          label={t('viewer.quote.title')}
          onPress={() => openSheet(passage)}
          style={styles.button}
        />
      )}
      {quote && (
        <QuoteSheet
          quote={quote}
          error={saving.error}
          onSelect={(note) => !saving.isPending && saving.mutate({ quote, note })}
          onClose={() => setQuote(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    paddingHorizontal: 20,
    borderRadius: 999,
    boxShadow: SHADOWS.floating,
  },
});
