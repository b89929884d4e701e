import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/display/AppText';
import type { ListedInput } from '../../../jobs/InputList';
import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { MarginPositions } from '../../../pdf/stamp/marginLayout';
import { Notice } from '../Notice';
import { LivePreview } from './LivePreview';
import { useMarginConflicts, type MarginText } from './useMarginConflicts';

type MarginToolId = 'pageNumbers' | 'headerFooter';

interface MarginPreviewProps {
  toolId: MarginToolId;
  input: ListedInput;
  options: ToolOptions[MarginToolId];
  isValid: boolean;
  /** The widest text that the tool puts in each margin. */
  texts: readonly MarginText[];
  onChange(changes: { positions: MarginPositions | undefined }): void;
}

/** Previews the first page on which a stamp would print over ink, and offers to move the stamp. */
export function MarginPreview({
  toolId,
  input,
  options,
  isValid,
  texts,
  onChange,
}: MarginPreviewProps): ReactNode {
  const { t } = useTranslation();
  const conflicts = useMarginConflicts(input, isValid ? texts : [], options.positions);
  const { pageIndex = 0, isTaken, freePositions } = conflicts;

  return (
    <>
      <LivePreview
        input={input}
        startPageIndex={pageIndex}
        job={isValid ? { toolId, options } : undefined}
        edges={texts.map(({ kind }) => (kind === 'Header' ? 'top' : 'bottom'))}
      />
      {conflicts.isChecking && (
        <AppText variant="help" color="secondaryText">
          {t('tools.margins.checking')}
        </AppText>
      )}
      {isTaken && (
        <Notice
          tone="warning"
          message={t(freePositions ? 'tools.margins.taken' : 'tools.margins.full', {
            page: pageIndex + 1,
          })}
          action={
            freePositions && {
              label: t('tools.margins.move'),
              onPress: () => onChange({ positions: freePositions }),
            }
          }
        />
      )}
      {!isTaken && !conflicts.isChecking && options.positions && (
        <Notice
          tone="info"
          message={t('tools.margins.moved')}
          action={{
            label: t('tools.margins.moveBack'),
            onPress: () => onChange({ positions: undefined }),
          }}
        />
      )}
    </>
  );
}
