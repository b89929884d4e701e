import { concatBytes } from '../../utils/byteStreams';
import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { hasSignature } from '../image/hasSignature';

interface ProfileTag {
  signature: string;
  offset: number;
  length: number;
}

const DEVICE_CLASS_OFFSET = 12;
const COLOR_SPACE_OFFSET = 16;
const CHECKSUM_OFFSET = 84;
const HEADER_LENGTH = 128;
const TAG_TABLE_OFFSET = HEADER_LENGTH + 4;
const TAG_ENTRY_LENGTH = 12;
const XYZ_TAG_LENGTH = 20;
/** The primaries of sRGB in 16.16 fixed point. They add up to the connection space's white. */
const PRIMARIES = [
  { channel: 'r', xyz: [0x6fa2, 0x38f5, 0x0390] },
  { channel: 'g', xyz: [0x6297, 0xb787, 0x18d9] },
  { channel: 'b', xyz: [0x249d, 0x0f84, 0xb6c4] },
];

function encodeUint32s(...values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}

/** Returns no tags if the table does not fit in `profile`. */
function readTags(profile: Uint8Array): ProfileTag[] {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.length);
  const tagCount = profile.length < TAG_TABLE_OFFSET ? 0 : view.getUint32(HEADER_LENGTH);
  if (TAG_TABLE_OFFSET + tagCount * TAG_ENTRY_LENGTH > profile.length) return [];
  return Array.from({ length: tagCount }, (_, index) => {
    const start = TAG_TABLE_OFFSET + index * TAG_ENTRY_LENGTH;
    const signature = decodeLatin1(profile.subarray(start, start + 4));
    return { signature, offset: view.getUint32(start + 4), length: view.getUint32(start + 8) };
  });
}

/**
 * Returns an RGB ICC profile in which three equal components give the tone that one component
 * gives in the gray `profile`. Returns `undefined` if `profile` has no luminance curve.
 */
export function convertGrayProfile(profile: Uint8Array): Uint8Array | undefined {
  const grayTags = readTags(profile);
  const curve = grayTags.find(({ signature }) => signature === 'kTRC');
  if (!curve || !hasSignature(profile, 'GRAYXYZ ', COLOR_SPACE_OFFSET)) return undefined;

  // The tag data is the primaries and then the whole gray profile, to which these offsets refer.
  const primaries = concatBytes(
    PRIMARIES.flatMap(({ xyz }) => [encodeLatin1('XYZ '), encodeUint32s(0, ...xyz)]),
  );
  const tags = [
    ...grayTags.filter(({ signature }) => ['desc', 'cprt', 'wtpt', 'chad'].includes(signature)),
    ...PRIMARIES.flatMap(({ channel }, index) => [
      { ...curve, signature: `${channel}TRC` },
      {
        signature: `${channel}XYZ`,
        offset: index * XYZ_TAG_LENGTH - primaries.length,
        length: XYZ_TAG_LENGTH,
      },
    ]),
  ];
  const profileOffset = TAG_TABLE_OFFSET + tags.length * TAG_ENTRY_LENGTH + primaries.length;
  const rgbProfile = concatBytes([
    encodeUint32s(profileOffset + profile.length),
    profile.subarray(4, HEADER_LENGTH),
    encodeUint32s(tags.length),
    ...tags.flatMap(({ signature, offset, length }) => [
      encodeLatin1(signature),
      encodeUint32s(profileOffset + offset, length),
    ]),
    primaries,
    profile,
  ]);
  rgbProfile.set(encodeLatin1('mntrRGB '), DEVICE_CLASS_OFFSET);
  return rgbProfile.fill(0, CHECKSUM_OFFSET, HEADER_LENGTH);
}
