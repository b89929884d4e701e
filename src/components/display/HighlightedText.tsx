import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitAtMatches } from '../../notes/search/splitAtMatches';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_FAMILIES } from '../../theme/typography';

interface HighlightedTextProps {
  text: string;
  /** Folded search terms. */
  terms: string[];
}

/** The content of an `AppText`, with the first match of each term marked. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const palette = usePalette();
  const matchStyle = [
    styles.match,
    { color: palette.warning, backgroundColor: palette.warningTint },
  ];
  return splitAtMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONT_FAMILIES.semiBold },
});
