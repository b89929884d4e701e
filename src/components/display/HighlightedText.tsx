import type { ReactNode } from 'react';

import { splitAtMatches } from '../../notes/search/splitAtMatches';
import { MatchText } from './MatchText';

interface HighlightedTextProps {
  text: string;
  /** Folded search terms. */
  terms: string[];
}

/** The content of an `AppText`, with the first match of each term marked. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  return splitAtMatches(text, terms).map((segment, index) =>
    segment.isMatch ? <MatchText key={index}>{segment.text}</MatchText> : segment.text,
  );
}
