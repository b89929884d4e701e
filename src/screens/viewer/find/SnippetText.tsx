import type { ReactNode } from 'react';

import { AppText } from '../../../components/display/AppText';
import { MatchText } from '../../../components/display/MatchText';
import type { Snippet } from '../../../jobs/reader/createSnippet';

export function SnippetText({ before, match, after }: Snippet): ReactNode {
  return (
    <AppText numberOfLines={2}>
      {before}
      <MatchText>{match}</MatchText>
      {after}
    </AppText>
  );
}
