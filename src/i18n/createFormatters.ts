import type { i18n } from 'i18next';

export interface Formatters {
  /** The time for today, day and month for this year, and the full date otherwise. */
  formatDate(isoDate: string): string;
  formatDateTime(isoDate: string): string;
  /** The month and the year. */
  formatMonth(isoDate: string): string;
  /** In decimal units, as Android and iOS show sizes. */
  formatFileSize(byteCount: number): string;
}

const SIZE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'] as const;
const UNIT_FACTOR = 1000;

export function createFormatters({ language, t }: i18n): Formatters {
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const dateOptions = { ...dayOptions, year: 'numeric' } as const;
  const timeFormat = new Intl.DateTimeFormat(language, timeOptions);
  const dayFormat = new Intl.DateTimeFormat(language, dayOptions);
  const dateFormat = new Intl.DateTimeFormat(language, dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(language, { ...dateOptions, ...timeOptions });
  const monthFormat = new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric' });

  return {
    formatDate(isoDate) {
      const date = new Date(isoDate);
      const now = new Date();
      if (date.toDateString() === now.toDateString()) return timeFormat.format(date);
      return (date.getFullYear() === now.getFullYear() ? dayFormat : dateFormat).format(date);
    },
    formatDateTime: (isoDate) => dateTimeFormat.format(new Date(isoDate)),
    formatMonth: (isoDate) => monthFormat.format(new Date(isoDate)),
    formatFileSize(byteCount) {
      let size = byteCount;
      let unit: 'bytes' | (typeof SIZE_UNITS)[number] = 'bytes';
      for (const largerUnit of SIZE_UNITS) {
        if (Math.round(size) < UNIT_FACTOR) break;
        size /= UNIT_FACTOR;
        unit = largerUnit;
      }
      const roundedSize = size < 100 ? Math.round(size * 10) / 10 : Math.round(size);
      return t(`common.sizes.${unit}`, { size: roundedSize });
    },
  };
}
