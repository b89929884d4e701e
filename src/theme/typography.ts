import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

// Each weight is its own family: Android ignores `fontWeight` for a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, medium, semiBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  editorTitle: { fontFamily: semiBold, fontSize: 22, lineHeight: 28 },
  emptyTitle: { fontFamily: semiBold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  sectionTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  menuItem: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  field: { fontFamily: regular, fontSize: 15 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  tile: { fontFamily: semiBold, fontSize: 13, lineHeight: 16 },
  chip: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  help: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  listHeading: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
