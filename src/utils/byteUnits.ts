// Decimal units, as in the sizes that the screens show.
export const BYTES_PER_MEGABYTE = 1_000_000;
export const BYTES_PER_GIGABYTE = 1_000_000_000;
