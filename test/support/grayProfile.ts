import { toBytes } from './buildPdf';

/** The ICC tag data of a curve with a gamma of 1.8. */
export const GAMMA_CURVE = 'curv\0\0\0\0\0\0\0\x01\x01\xcd\0\0';

const HEADER = '\0\0\0\xa0\0\0\0\0\x02\x10\0\0mntrGRAYXYZ '.padEnd(36, '\0') + 'acsp';
const TAG_TABLE = '\0\0\0\x01kTRC\0\0\0\x90\0\0\0\x10';

export const GRAY_PROFILE = toBytes(HEADER.padEnd(128, '\0') + TAG_TABLE + GAMMA_CURVE);
