import { cleanXfaPacket } from '../../../src/pdf/metadata/cleanXfaPacket';
import { buildJpeg, createJpegSegment, createQuadrants } from '../../support/buildImages';

const toBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
const CLEAN_PHOTO = toBase64(buildJpeg(createQuadrants()));
const EXIF_PHOTO = toBase64(
  buildJpeg(createQuadrants(), [createJpegSegment(0xe1, 'Exif\0\0SECRET')]),
).replace(/.{76}/g, '$&\n');

test.each([
  [
    'the title and the author',
    '<template\n><subform\n><desc\n><text name="creator"\n>Kim</text\n></desc\n><field\n/></subform\n></template\n>',
    '<template\n><subform\n><field\n/></subform\n></template\n>',
  ],
  ['an empty description', '<template><desc/><field/></template>', '<template><field/></template>'],
  [
    'the software and local paths',
    '<config><pdf><creator>Designer</creator></pdf><uri>C:\\Users\\kim\\a.pdf</uri></config>',
    '<config><pdf></pdf><uri>a.pdf</uri></config>',
  ],
  [
    'the date and the identifier',
    '<?xml version="1.0"?>\n<xdp:xdp xmlns:xdp="x" timeStamp="2019" uuid="1">',
    '<?xml version="1.0"?>\n<xdp:xdp xmlns:xdp="x">',
  ],
  [
    "a picture's directory",
    '<template><image href="/Users/kim/logo.jpg"/></template>',
    '<template><image href="logo.jpg"/></template>',
  ],
  [
    'the EXIF of a photo in a field',
    `<xfa:datasets><Photo>${EXIF_PHOTO}</Photo></xfa:datasets>`,
    `<xfa:datasets><Photo>${CLEAN_PHOTO}</Photo></xfa:datasets>`,
  ],
])('removes %s', (_description, xml, expected) => {
  expect(cleanXfaPacket(xml)).toBe(expected);
});

test.each([
  '<xfa:datasets><desc>Rent</desc><creator>C:\\a\\b.txt</creator></xfa:datasets>',
  '<template><script><![CDATA[if (a < b) c = "<desc>";]]></script><!-- a --></template>',
  '</xdp:xdp>',
])('leaves %s unchanged', (xml) => {
  expect(cleanXfaPacket(xml)).toBe(xml);
});
