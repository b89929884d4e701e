// The build that patches/ changes. The package's default is the same code, minified to one line.
declare module 'jszip/dist/jszip.js' {
  const JSZip: typeof import('jszip') & {
    defaults: { crc32?(bytes: Uint8Array, crc: number): number };
  };
  export default JSZip;
}
