interface ExternalLink {
  /** Normalised, so that the user is shown exactly what the other app receives. */
  url: string;
  /** The host name, mail address or phone number. */
  target: string;
}

// Any other scheme could make another app act, or read a local file.
const ALLOWED_PROTOCOLS = ['http:', 'https:', 'mailto:', 'tel:'];

/** Returns undefined unless `address` is a web, mail or phone link. */
export function parseExternalLink(address: string): ExternalLink | undefined {
  const absoluteAddress = address.trim().replace(/^www\./i, 'https://$&');
  if (!URL.canParse(absoluteAddress)) return undefined;
  const { href, protocol, hostname, pathname } = new URL(absoluteAddress);
  return ALLOWED_PROTOCOLS.includes(protocol)
    ? { url: href, target: hostname || pathname }
    : undefined;
}
