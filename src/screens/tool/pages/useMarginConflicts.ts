import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useEngine } from '../../../hooks/EngineProvider';
import { CACHE_KEYS } from '../../../hooks/queryCache';
import type { ListedInput } from '../../../jobs/InputList';
import type { MarginKind, MarginPositions } from '../../../pdf/stamp/marginLayout';
import {
  findFreePosition,
  findTakenPage,
  type MarginLine,
  type PageMargins,
} from '../../../pdf/stamp/marginSearch';
import { useInputQuery } from '../useInputQuery';

export interface MarginText {
  kind: MarginKind;
  text: string;
}

interface MarginConflicts {
  /** The first page on which a line would print over ink, or would have before it was moved. */
  pageIndex?: number;
  isTaken?: boolean;
  /** Set if the lines that print over ink can be moved. */
  freePositions?: MarginPositions;
}

// A long scan takes minutes, so what has been found shows meanwhile.
const UPDATE_INTERVAL_MS = 1000;

function findConflicts(
  pages: readonly PageMargins[],
  lines: readonly MarginLine[],
  positions: MarginPositions = {},
): MarginConflicts {
  const findFirstPage = (tried: MarginPositions): number | undefined =>
    lines
      .map((line) => findTakenPage(pages, line, tried[line.kind]))
      .filter((pageIndex) => pageIndex >= 0)
      .sort((first, second) => first - second)[0];

  const pageIndex = findFirstPage(positions);
  if (pageIndex === undefined) return { pageIndex: findFirstPage({}) };
  let freePositions: MarginPositions | undefined;
  for (const line of lines) {
    if (findTakenPage(pages, line, positions[line.kind]) < 0) continue;
    const position = findFreePosition(pages, line);
    if (position) freePositions = { ...positions, ...freePositions, [line.kind]: position };
  }
  return { pageIndex, isTaken: true, freePositions };
}

/** Reads the margins of every page once, and checks `texts` at `positions` against them. */
export function useMarginConflicts(
  input: ListedInput,
  texts: readonly MarginText[],
  positions: MarginPositions | undefined,
): MarginConflicts & { isChecking: boolean } {
  const engine = useEngine();
  const margins = useInputQuery<PageMargins[]>(
    input,
    ['margins'],
    async (openedInput, runOperation, signal, setPartialResult) => {
      const pages: PageMargins[] = [];
      let counts: Record<MarginKind, number>[] | undefined;
      let updateTime = Date.now();
      for (let pageIndex = 0; pageIndex < input.pageCount; pageIndex++) {
        const page = await input.images.readPageMargins(pageIndex, signal);
        if (page.inkBounds.length > 0) {
          counts ??= await runOperation('countEarlierMarginLines', openedInput);
        }
        pages.push({ ...page, earlierLineCounts: counts?.[pageIndex] });
        if (Date.now() - updateTime < UPDATE_INTERVAL_MS) continue;
        updateTime = Date.now();
        setPartialResult([...pages]);
      }
      return pages;
    },
  );

  // Without a signal: a measurement takes less time than the restart of a cancelled worker.
  const measureLine = async ({ kind, text }: MarginText): Promise<MarginLine> => ({
    kind,
    widthEm: await engine.runOperation('measureMarginText', [text]),
  });
  const { data: lines } = useQuery({
    queryKey: [...CACHE_KEYS.inputFacts, 'marginLines', texts],
    queryFn: () => Promise.all(texts.filter(({ text }) => text !== '').map(measureLine)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const conflicts = useMemo(
    () => findConflicts(margins.data ?? [], lines ?? [], positions),
    [margins.data, lines, positions],
  );
  return { ...conflicts, isChecking: margins.isFetching };
}
