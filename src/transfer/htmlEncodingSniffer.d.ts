// @types/html-encoding-sniffer describes an older release, without the `xml` option.
declare module 'html-encoding-sniffer' {
  /** Returns the encoding named by a byte order mark or, unless `xml` is set, a `meta` element. */
  export default function sniffEncoding(
    bytes: Uint8Array,
    options: { xml: boolean; defaultEncoding: string },
  ): string;
}
