const LIGHT_COLORS = {
  page: '#f9fafb',
  surface: '#ffffff',
  text: '#1a1a1a',
  secondaryText: '#6b7280',
  border: '#e5e7eb',
  accent: '#2563eb',
  accentTint: '#eff6ff',
  accentFill: '#2563eb',
  danger: '#dc2626',
  dangerFill: '#dc2626',
  onFill: '#ffffff',
  success: '#166534',
  successTint: '#dcfce7',
  warning: '#92400e',
  warningTint: '#fef3c7',
  violet: '#6d28d9',
  violetTint: '#ede9fe',
  paper: '#ffffff',
  redactionMark: 'rgba(0, 0, 0, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
/** A colour that has a tint to be drawn on. */
export type Tone = 'accent' | 'success' | 'violet' | 'warning';
export type Palette = Record<ColorRole, string> & { isDark: boolean };

export const LIGHT_PALETTE: Palette = { ...LIGHT_COLORS, isDark: false };

export const DARK_PALETTE: Palette = {
  page: '#111827',
  surface: '#1f2937',
  text: '#f9fafb',
  secondaryText: '#9ca3af',
  border: '#374151',
  accent: '#60a5fa',
  accentTint: '#1e3a5f',
  accentFill: '#2563eb',
  danger: '#f87171',
  dangerFill: '#dc2626',
  onFill: '#ffffff',
  success: '#86efac',
  successTint: '#14532d',
  warning: '#fbbf24',
  warningTint: '#422006',
  violet: '#c4b5fd',
  violetTint: '#3b2a6b',
  paper: '#ffffff',
  redactionMark: 'rgba(0, 0, 0, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  isDark: true,
};

/** The fill and border of a chip or an option. */
export function getOptionColors(
  palette: Palette,
  isSelected: boolean,
): { backgroundColor: string; borderColor: string } {
  return isSelected
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.surface, borderColor: palette.border };
}

/** Indexed by `Note.colorIndex`, so the order is part of the stored format. */
export const STRIPE_COLORS = [
  { name: 'red', hex: '#ef4444' },
  { name: 'orange', hex: '#f97316' },
  { name: 'yellow', hex: '#eab308' },
  { name: 'green', hex: '#22c55e' },
  { name: 'teal', hex: '#14b8a6' },
  { name: 'blue', hex: '#3b82f6' },
  { name: 'violet', hex: '#8b5cf6' },
  { name: 'pink', hex: '#ec4899' },
  { name: 'brown', hex: '#a16207' },
  { name: 'grey', hex: '#64748b' },
] as const;

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.18)',
};
