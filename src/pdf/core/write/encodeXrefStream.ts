const PNG_UP_FILTER = 2;
// In a short table, streams and compressed objects alternate too often for differences to repeat.
const MIN_PREDICTED_ROW_COUNT = 200;

function getByteWidth(values: readonly number[]): number {
  return Math.ceil((32 - Math.clz32(values.reduce((max, value) => Math.max(max, value), 1))) / 8);
}

/**
 * Returns the rows of a cross-reference stream, ready to be deflated, and the entries that describe
 * them. `columns` are its three fields, each by object number.
 */
export function encodeXrefStream(columns: readonly (readonly number[])[]): {
  entries: string;
  bytes: Uint8Array;
} {
  const rowCount = columns[0]!.length;
  const widths = columns.map(getByteWidth);
  const rowLength = widths.reduce((sum, width) => sum + width);
  // Bytewise differences from the row above deflate many times faster and smaller.
  const isPredicted = rowCount >= MIN_PREDICTED_ROW_COUNT;
  const bytes = new Uint8Array(rowCount * (rowLength + (isPredicted ? 1 : 0)));
  for (let row = 0, offset = 0; row < rowCount; row++) {
    if (isPredicted) bytes[offset++] = PNG_UP_FILTER;
    for (let field = 0; field < columns.length; field++) {
      const values = columns[field]!;
      const previous = isPredicted && row > 0 ? values[row - 1]! : 0;
      for (let shift = 8 * (widths[field]! - 1); shift >= 0; shift -= 8) {
        bytes[offset++] = (values[row]! >>> shift) - (previous >>> shift);
      }
    }
  }
  const parameters = isPredicted ? `/DecodeParms<</Predictor 12/Columns ${rowLength}>>` : '';
  return { entries: `/W[${widths.join(' ')}]/Size ${rowCount}${parameters}`, bytes };
}
