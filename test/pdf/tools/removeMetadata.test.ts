import { deflateSync } from 'node:zlib';

import { PDFHexString } from 'pdf-lib/cjs';

import { listUncleanableAttachments, removeMetadata } from '../../../src/pdf/tools/removeMetadata';
import { appendRevision } from '../../support/appendRevision';
import {
  buildJpeg,
  buildPng,
  createJpegSegment,
  createQuadrants,
  formatExif,
} from '../../support/buildImages';
import {
  buildLabeledPdf,
  formatAnnotation,
  formatFormXObject,
  type PdfSyntax,
} from '../../support/buildLabeledPdf';
import { buildPdf, formatStream, replaceText, toBytes, toText } from '../../support/buildPdf';
import { readEncryptedPdf } from '../../support/encryptedPdfs';
import { HYBRID_PDF } from '../../support/hybridPdf';
import { readAnnotations, readAttachments, readNamedDestinations } from '../../support/pageTools';
import { readAllContent, readPageTexts, readPdf } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { readFeatures, TAGGED_REPORT, TAGGED_REPORT_FEATURES } from '../../support/taggedReport';

const XMP = formatStream('<x:xmpmeta>SECRET</x:xmpmeta>', '/Type/Metadata/Subtype/XML');
const CLEAN_JPEG = toText(buildJpeg(createQuadrants()));
const EXIF_JPEG = toText(buildJpeg(createQuadrants(), [createJpegSegment(0xe1, 'Exif\0\0SECRET')]));
const CLEAN_PNG = buildPng(createQuadrants());
const LOCATED_PNG = buildPng(createQuadrants(), {
  chunks: { eXIf: toBytes(`${formatExif(1)}SECRET`), tEXt: toBytes('Author\0SECRET') },
});
// One directory entry, the artist, whose 7 bytes follow the directory.
const TIFF = 'MM\0*\0\0\0\x08\0\x01\x01\x3b\0\x02\0\0\0\x07\0\0\0\x1a\0\0\0\0SECRET\0';
const JPX_CODESTREAM_BOX = '\0\0\0\0jp2c\xff\x4fcodestream';
const JPX = `\0\0\0\x0cjP  \r\n\x87\n\0\0\0\x0euuidSECRET${JPX_CODESTREAM_BOX}`;
const DEFLATED_JPEG_SYNTAX = createImageSyntax(
  toText(deflateSync(toBytes(EXIF_JPEG))),
  '/Filter[/FlateDecode/DCTDecode]',
);
const XFA_SYNTAX = {
  catalog: '/AcroForm<</Fields[]/XFA @xfa>>',
  objects: { xfa: formatStream('<xdp><template/><x:xmpmeta\n>SECRET</x:xmpmeta\n></xdp>') },
};

function createXObjectSyntax(xObject: string): PdfSyntax {
  return { resources: '/XObject<</X @xObject>>', objects: { xObject, xmp: XMP } };
}

function createImageSyntax(data: string, entries: string): PdfSyntax {
  return createXObjectSyntax(formatStream(data, `/Subtype/Image/Width 96/Height 64${entries}`));
}

function createPageSyntax(entries: string): PdfSyntax {
  return { pages: { 1: { entries } }, objects: { xmp: XMP } };
}

function createContentSyntax(content: string): PdfSyntax {
  const data = toText(deflateSync(toBytes(content)));
  return { objects: { content1: formatStream(data, '/Filter/FlateDecode') } };
}

function createCommentSyntax(entries: string): PdfSyntax {
  return createPageSyntax(
    `/Annots[${formatAnnotation('Text', `/Contents(Check this)${entries}`)}]`,
  );
}

function buildPdfWithAttachment(name: string, file: Uint8Array): Promise<Uint8Array> {
  return buildPdf({ edit: (document) => document.attach(file, name) });
}

async function readAttachment(pdf: Uint8Array, name: string): Promise<Uint8Array> {
  const files = await readPdf(pdf, (document) => document.getAttachments());
  return Uint8Array.from(files[name].content);
}

async function removeFromBytes(bytes: Uint8Array, keepsAttachments = false): Promise<Uint8Array> {
  const input = createPdfInput(bytes, { dropsLock: true });
  return (await runTool((context) => removeMetadata(input, { keepsAttachments }, context))).output;
}

function createXfaImageSyntax(data: string, entries = ''): PdfSyntax {
  return {
    catalog: '/Names<</XFAImages<</Names[(/Users/SECRET/logo.jpg)@image]>>>>',
    objects: { image: formatStream(data, entries) },
  };
}

async function readCleanedContent(syntax: PdfSyntax): Promise<string> {
  return readAllContent(await removeFromBytes(buildLabeledPdf(syntax)));
}

describe('removeMetadata', () => {
  it.each<[string, PdfSyntax]>([
    ['the standard information entries', { info: '/Title(SECRET)/Author(SECRET)/ModDate(SECRET)' }],
    ['custom information entries', { info: '/Company(SECRET)' }],
    ['an information dictionary in the catalog', { catalog: '/Info<</Title(SECRET)>>' }],
    ['an information dictionary under any key', { catalog: '/Old<</Producer(A)/Title(SECRET)>>' }],
    ["a thread's information dictionary", { catalog: '/Threads[<</F<<>>/I<</Title(SECRET)>>>>]' }],
    [
      "an included figure's path and information dictionary",
      createXObjectSyntax(
        formatFormXObject('', '/PTEX.FileName(SECRET)/PTEX.InfoDict<</Title(SECRET)>>'),
      ),
    ],
    ["the catalog's XMP", { catalog: '/Metadata @xmp', objects: { xmp: XMP } }],
    ["a page's XMP", createPageSyntax('/Metadata @xmp')],
    ["an image's XMP", createImageSyntax('', '/Metadata @xmp')],
    ['XMP under any key', createPageSyntax('/Extras[@xmp]')],
    ["an XFA form's XMP", XFA_SYNTAX],
    ['PieceInfo', createPageSyntax('/LastModified(SECRET)/PieceInfo<</App<</Private(SECRET)>>>>')],
    ["a layer's creator", { catalog: '/OCProperties<</OCGs[]/D<</Creator(SECRET)>>>>' }],
    ["a comment's author", createCommentSyntax('/T(SECRET)')],
    ["a comment's dates", createCommentSyntax('/M(SECRET)/CreationDate(SECRET)')],
    ["Apple's copy of a comment", createCommentSyntax('/AAPL:AKExtras<</Object(SECRET)>>')],
    [
      "a signature's signer",
      {
        catalog: '/AcroForm<</Fields[<</FT/Sig/T(a)/V @signature>>]>>/Perms<</DocMDP @signature>>',
        objects: { signature: '<</ByteRange[0 1 2 3]/Name(SECRET)/Contents(SECRET)>>' },
      },
    ],
    ["a JPEG's EXIF", createImageSyntax(EXIF_JPEG, '/Filter/DCTDecode')],
    ["a deflated JPEG's EXIF", DEFLATED_JPEG_SYNTAX],
    ["a JPEG 2000 image's EXIF", createImageSyntax(JPX, '/Filter[/JPXDecode]')],
    ['the EXIF of a JPEG in an unfiltered stream', createXfaImageSyntax(EXIF_JPEG)],
    [
      'the EXIF of a JPEG in a stream that is only deflated',
      createXfaImageSyntax(toText(deflateSync(toBytes(EXIF_JPEG))), '/Filter/FlateDecode'),
    ],
    ["a TIFF's artist", createXfaImageSyntax(TIFF)],
    [
      "a path in a picture's description",
      { catalog: '/StructTreeRoot<</K<</Alt(/home/SECRET/a.png)>>>>' },
    ],
    [
      "a path in a tag's replacement text",
      { catalog: '/StructTreeRoot<</K<</ActualText(/home/SECRET/a.png)>>>>' },
    ],
    [
      'a path in the description of marked content',
      createContentSyntax('/Figure<</Alt (C:\\\\Users\\\\SECRET\\\\a.png)>>BDC EMC'),
    ],
    [
      "a path in a form's marked content",
      createXObjectSyntax(formatFormXObject('/Span<</ActualText(/Users/SECRET/a.png)>>DP')),
    ],
    [
      'a path in marked content whose operator is in the next stream',
      {
        objects: {
          content1: '[@operands @operator]',
          operands: formatStream('/Figure<</Alt(/home/SECRET/a.png)>>'),
          operator: formatStream('BDC EMC'),
        },
      },
    ],
    ["a linked file's directory", createCommentSyntax('/A<</S/URI/URI(file:///C:/SECRET/a.doc)>>')],
  ])('removes %s from the bytes', async (_, syntax) => {
    expect(await readCleanedContent(syntax)).not.toContain('SECRET');
  });

  it('replaces the file identifier', async () => {
    const input = replaceText(buildLabeledPdf(), '/Root', '/ID[(SECRET)(SECRET)]/Root');
    const content = readAllContent(await removeFromBytes(input));
    expect(content).toContain('/ID[');
    expect(content).not.toContain('SECRET');
  });

  it('removes earlier revisions', async () => {
    const original = buildLabeledPdf({ catalog: '/Lang(SECRET)' });
    const input = appendRevision(original, { objects: { 1: '<</Type/Catalog/Pages 5 0 R>>' } });
    expect(readAllContent(await removeFromBytes(input))).not.toContain('SECRET');
  });

  it('removes the metadata of a locked file', async () => {
    const output = await removeFromBytes(readEncryptedPdf('owner-password-only'));
    expect(readAllContent(output)).not.toMatch(/Typesetter|catalog XMP|Signer|Encrypt/);
  });

  it('keeps every other feature', async () => {
    const output = await removeFromBytes(buildLabeledPdf(TAGGED_REPORT), true);
    expect(await readFeatures(output)).toEqual(TAGGED_REPORT_FEATURES);
  });

  it("keeps a comment's text", async () => {
    const output = await removeFromBytes(buildLabeledPdf(createCommentSyntax('/T(Ada)')));
    expect(await readAnnotations(output)).toMatchObject([{ contentsObj: { str: 'Check this' } }]);
  });

  it.each<[string, PdfSyntax, string]>([
    ['JPEG image data', createImageSyntax(EXIF_JPEG, '/Filter/DCTDecode'), CLEAN_JPEG],
    ['deflated JPEG image data', DEFLATED_JPEG_SYNTAX, CLEAN_JPEG],
    ["a JPEG's outer compression", DEFLATED_JPEG_SYNTAX, '/Filter[/FlateDecode/DCTDecode]'],
    ['JPEG 2000 image data', createImageSyntax(JPX, '/Filter/JPXDecode'), JPX_CODESTREAM_BOX],
    ['the rest of an XFA form', XFA_SYNTAX, '<xdp><template/></xdp>'],
    [
      'a palette that starts like a JPEG',
      createXfaImageSyntax('\xff\xd8\xff\xfe\0\x04ab'),
      '\xfe\0\x04ab',
    ],
    [
      'the content around a UTF-16 path in marked content',
      createContentSyntax(
        `q/Span<</ActualText${PDFHexString.fromText('/home/zoë/a.png')}/Alt(Logo)/MCID 1>>BDC EMC Q`,
      ),
      'q/Span<</ActualText(a.png)/Alt(Logo)/MCID 1>>BDC EMC Q',
    ],
    [
      'a system path in replacement text',
      createContentSyntax('/Span<</ActualText(/var/log/a.log)>>BDC EMC'),
      '(/var/log/a.log)',
    ],
    [
      'a path that a page shows',
      createContentSyntax('BT(/Alt(/home/ada/a.png))Tj ET'),
      '/home/ada/a.png',
    ],
    [
      'a tag named Author',
      { catalog: '/StructTreeRoot<</RoleMap<</Author/P>>>>' },
      '/RoleMap<</Author/P>>',
    ],
    [
      'an XObject named Metadata',
      { resources: '/XObject<</Metadata @form>>', objects: { form: formatFormXObject('0 0 m') } },
      '0 0 m',
    ],
  ])('keeps %s', async (_, syntax, expected) => {
    expect(await readCleanedContent(syntax)).toContain(expected);
  });

  it('keeps destinations that are named like metadata', async () => {
    const catalog = '/Dests<</Info<</D[@page2/Fit]>>/Author[@page3/Fit]>>';
    const output = await removeFromBytes(buildLabeledPdf({ catalog }));
    expect(await readNamedDestinations(output)).toEqual({ Info: 2, Author: 3 });
  });
});

describe('an attachment', () => {
  const authoredPdf = buildLabeledPdf({ pageCount: 1, info: '/Author(SECRET)' });

  async function cleanAsAttachment(name: string, file: Uint8Array): Promise<Uint8Array> {
    return readAttachment(await removeFromBytes(await buildPdfWithAttachment(name, file)), name);
  }

  it('loses its metadata if it is a PDF', async () => {
    expect(readAllContent(await cleanAsAttachment('a.PDF', authoredPdf))).not.toContain('SECRET');
  });

  it('keeps its pages', async () => {
    expect(await readPageTexts(await cleanAsAttachment('a.pdf', authoredPdf))).toEqual(['Page 1']);
  });

  it('loses its metadata inside another attachment', async () => {
    const outerPdf = await buildPdfWithAttachment('inner.pdf', authoredPdf);
    const output = await readAttachment(await cleanAsAttachment('a.pdf', outerPdf), 'inner.pdf');
    expect(readAllContent(output)).not.toContain('SECRET');
  });

  it('is removed if it is the source of the document', async () => {
    const output = await removeFromBytes(buildLabeledPdf(HYBRID_PDF), true);
    expect(readAllContent(output)).not.toContain('SECRET');
    expect(await readAttachments(output)).toEqual({ Terms: 'Terms of sale' });
  });

  it('loses its EXIF if it is a JPEG', async () => {
    expect(toText(await cleanAsAttachment('a.jpg', toBytes(EXIF_JPEG)))).toBe(CLEAN_JPEG);
  });

  it('keeps only the orientation of its EXIF', async () => {
    const buildPhoto = (otherData: string): Uint8Array =>
      buildJpeg(createQuadrants(), [
        createJpegSegment(0xe1, `Exif\0\0${formatExif(6)}${otherData}`),
      ]);
    expect(await cleanAsAttachment('a.jpeg', buildPhoto('SECRET'))).toEqual(buildPhoto(''));
  });

  it('loses its location if it is a PNG, whatever its name', async () => {
    expect(await cleanAsAttachment('a.dat', LOCATED_PNG)).toEqual(CLEAN_PNG);
  });

  describe.each([
    ['signed', buildLabeledPdf({ catalog: '/Perms<</DocMDP<</ByteRange[0 1 2 3]>>>>' })],
    ['locked', readEncryptedPdf('r4-aes-128')],
    ['of another format', toBytes('PK')],
  ])('that is %s', (_, file) => {
    it('is left out with its name', async () => {
      const output = await removeFromBytes(await buildPdfWithAttachment('Secret.pdf', file));
      expect(readAllContent(output)).not.toMatch(/Secret|EmbeddedFile/);
    });

    it('is listed beforehand', async () => {
      const input = createPdfInput(await buildPdfWithAttachment('a.pdf', file));
      expect(await listUncleanableAttachments(input, { reportProgress() {} })).toEqual(['a.pdf']);
    });

    it('stays unchanged on request', async () => {
      const output = await removeFromBytes(await buildPdfWithAttachment('a.pdf', file), true);
      expect(await readAttachment(output, 'a.pdf')).toEqual(file);
    });
  });

  it('is left out with the comment that carries it', async () => {
    const comment = formatAnnotation('FileAttachment', '/FS<</F(a.doc)/EF<</F @file>>>>');
    const content = await readCleanedContent({
      pages: { 1: { entries: `/Annots[${comment}]` } },
      objects: { file: formatStream('SECRET') },
    });
    expect(content).not.toMatch(/SECRET|FileAttachment/);
  });
});
