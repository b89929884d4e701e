import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  CanvasBox,
  CanvasPaging,
  CanvasProps,
} from '../../../components/pageCanvas/canvasProps';
import { createPagePicture } from '../../../components/pageCanvas/createPagePicture';
import { PageCanvas } from '../../../components/pageCanvas/PageCanvas';
import { CACHE_KEYS } from '../../../hooks/queryCache';
import type { ListedInput } from '../../../jobs/InputList';
import type { RedactionForm } from '../../../jobs/redactionForm';
import { coverRange, toFractionRect, type TermMatch } from '../../../pdf/redact/marks';
import { usePalette } from '../../../theme/PaletteProvider';
import type { Rect } from '../../../utils/geometry';

interface RedactionCanvasProps extends Pick<
  CanvasProps,
  'selectedBoxId' | 'onBoxChange' | 'onBoxDraw'
> {
  input: ListedInput;
  paging: CanvasPaging;
  matches: readonly TermMatch[];
  skippedIds: ReadonlySet<string>;
  focusedMatch: TermMatch | undefined;
  areas: RedactionForm['areas'];
  onToggleMatch(matchId: string): void;
  onSelectArea(areaId: string | undefined): void;
}

/** A page with its matches, which a tap unticks, and its drawn areas, which can be dragged. */
export function RedactionCanvas({
  input,
  matches,
  skippedIds,
  focusedMatch,
  areas,
  onToggleMatch,
  onSelectArea,
  ...canvasProps
}: RedactionCanvasProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { pageIndex } = canvasProps.paging;
  const { data: layout } = useQuery({
    queryKey: [...CACHE_KEYS.images, input.id, 'layout', pageIndex],
    queryFn: ({ signal }) => input.images.readPageLayout(pageIndex, signal),
    gcTime: 0,
  });

  function listRects(match: TermMatch | undefined): Rect[] {
    if (!layout || match?.pageIndex !== pageIndex) return [];
    return coverRange(layout.words, match).map((rectangle) => toFractionRect(rectangle, layout));
  }

  const markedStyle = { backgroundColor: palette.redactionMark };
  const matchBoxes = matches.flatMap((match) =>
    listRects(match).map((rect, index) => {
      const isChecked = !skippedIds.has(match.id);
      const hasBorder = !isChecked || match.id === focusedMatch?.id;
      const style = [
        isChecked && markedStyle,
        hasBorder && { borderWidth: 1, borderColor: palette.accentFill },
      ];
      return {
        id: `${index}:${match.id}`,
        matchId: match.id,
        rect,
        label: match.term,
        isChecked,
        style,
      };
    }),
  );
  const areaBoxes = areas
    .filter((area) => area.pageIndex === pageIndex)
    .map((area, index): CanvasBox => {
      const label = t('tools.redact.box', { number: index + 1 });
      return { id: area.id, rect: area, label, resizeMode: 'free', style: markedStyle };
    });

  function pressBox(boxId: string): void {
    const matchId = matchBoxes.find(({ id }) => id === boxId)?.matchId;
    if (matchId) onToggleMatch(matchId);
    else onSelectArea(boxId);
  }

  return (
    <PageCanvas
      {...canvasProps}
      picture={createPagePicture(input, pageIndex, t)}
      boxes={[...matchBoxes, ...areaBoxes]}
      focusRect={listRects(focusedMatch)[0]}
      onBoxPress={pressBox}
      onPagePress={() => onSelectArea(undefined)}
    />
  );
}
