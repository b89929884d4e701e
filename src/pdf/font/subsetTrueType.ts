import { concatBytes } from '../../utils/byteStreams';
import { createView, writeFontTables, type FontTables } from './fontTables';

/** The other tables serve text layout, which a PDF has already done, or small screen sizes. */
const KEPT_TAGS =
  'cmap,cvt ,fpgm,gasp,glyf,head,hhea,hmtx,loca,maxp,name,OS/2,post,prep,vhea,vmtx'.split(',');
const GLYPH_COUNT_OFFSET = 4;
const LOCA_FORMAT_OFFSET = 50;
const METRIC_COUNT_OFFSET = 34;
const GLYPH_HEADER_LENGTH = 10;
const ComponentFlag = {
  WordArguments: 0x01,
  Scale: 0x08,
  MoreComponents: 0x20,
  TwoScales: 0x40,
  Matrix: 0x80,
};

function readGlyphs(tables: FontTables): Uint8Array[] {
  const data = tables.get('glyf') ?? new Uint8Array(0);
  const locations = createView(tables.get('loca'));
  const hasLongOffsets = createView(tables.get('head')).getInt16(LOCA_FORMAT_OFFSET) !== 0;
  const getOffset = (glyphId: number): number =>
    hasLongOffsets ? locations.getUint32(4 * glyphId) : 2 * locations.getUint16(2 * glyphId);
  const glyphCount = createView(tables.get('maxp')).getUint16(GLYPH_COUNT_OFFSET);
  return Array.from({ length: glyphCount }, (_, glyphId) => {
    const [start, end] = [getOffset(glyphId), getOffset(glyphId + 1)];
    if (start > end || end > data.length)
      throw new RangeError(`invalid offsets of glyph ${glyphId}`);
    return data.subarray(start, end);
  });
}

/** Lists the glyphs that a composite glyph, such as a letter with an accent, is made of. */
function listComponents(glyph: Uint8Array | undefined): number[] {
  const view = createView(glyph);
  const glyphIds: number[] = [];
  let hasComponent = view.byteLength > 0 && view.getInt16(0) < 0;
  for (let offset = GLYPH_HEADER_LENGTH; hasComponent;) {
    const flags = view.getUint16(offset);
    glyphIds.push(view.getUint16(offset + 2));
    offset += flags & ComponentFlag.WordArguments ? 8 : 6;
    if (flags & ComponentFlag.Scale) offset += 2;
    else if (flags & ComponentFlag.TwoScales) offset += 4;
    else if (flags & ComponentFlag.Matrix) offset += 8;
    hasComponent = (flags & ComponentFlag.MoreComponents) !== 0;
  }
  return glyphIds;
}

function clearUnusedMetrics(
  tables: FontTables,
  glyphCount: number,
  keptIds: ReadonlySet<number>,
): Uint8Array {
  const metrics = Uint8Array.from(tables.get('hmtx') ?? []);
  const metricCount = createView(tables.get('hhea')).getUint16(METRIC_COUNT_OFFSET);
  for (let glyphId = 0; glyphId < glyphCount; glyphId++) {
    // Later glyphs have only a side bearing, and share the last width.
    if (keptIds.has(glyphId) || glyphId === metricCount - 1) continue;
    const offset = 2 * (glyphId + Math.min(glyphId, metricCount));
    metrics.fill(0, offset, offset + (glyphId < metricCount ? 4 : 2));
  }
  return metrics;
}

/**
 * Empties all glyphs but `glyphIds`, or none if that is undefined. Each keeps its id, so the PDF's
 * text and encodings stay as they are. Throws a `RangeError` if a table is malformed.
 */
export function subsetTrueType(
  tables: FontTables,
  glyphIds: readonly number[] | undefined,
): Uint8Array {
  const glyphs = readGlyphs(tables);
  const keptIds = new Set([0, ...(glyphIds ?? glyphs.keys())]);
  for (const glyphId of keptIds)
    for (const componentId of listComponents(glyphs[glyphId])) keptIds.add(componentId);

  const locations = new Uint8Array(4 * (glyphs.length + 1));
  const locationView = createView(locations);
  let offset = 0;
  for (const [glyphId, glyph] of glyphs.entries()) {
    if (keptIds.has(glyphId)) offset += glyph.length;
    locationView.setUint32(4 * (glyphId + 1), offset);
  }
  const head = tables.get('head')!.slice();
  createView(head).setInt16(LOCA_FORMAT_OFFSET, 1);
  return writeFontTables(
    new Map([
      ...[...tables].filter(([tag]) => KEPT_TAGS.includes(tag)),
      ['glyf', concatBytes(glyphs.filter((_, glyphId) => keptIds.has(glyphId)))],
      ['head', head],
      ['hmtx', clearUnusedMetrics(tables, glyphs.length, keptIds)],
      ['loca', locations],
    ]),
  );
}
