// pdf.js skips what it cannot decode and still reports success, even with `stopAtErrors`. Its
// console warnings are the only signal. The patterns match the texts of the pinned version.
const CONTENT_LOSS_PATTERNS = [
  /Unable to decode (inline )?image/,
  /Dependent image isn't ready/,
  /Image dimensions are missing/,
  // A name without an XObject draws nothing in any reader.
  /ignoring XObject: (?!.*XObject should be a stream)/,
  /getOperatorList - ignoring errors/,
  /getContentStream - ignoring sub-stream/,
  /Invalid stream/,
  /Filter ".*" is not supported/,
];
const PAGE_LOSS_PATTERN = /invalid \/Pages tree \/Count|Skipping invalid first page/;
const IMAGE_SKIP_PATTERN = /Image exceeded maximum allowed size/;

interface LossReport {
  isContentLost: boolean;
  arePagesLost: boolean;
  /** A document that was loaded for text skips every image. */
  isImageSkipped: boolean;
}

/** Returns a report that is updated by each warning until the next call. */
export function startLossReport(): LossReport {
  const report = { isContentLost: false, arePagesLost: false, isImageSkipped: false };
  console.warn = (message: unknown) => {
    const text = String(message);
    report.isContentLost ||= CONTENT_LOSS_PATTERNS.some((pattern) => pattern.test(text));
    report.arePagesLost ||= PAGE_LOSS_PATTERN.test(text);
    report.isImageSkipped ||= IMAGE_SKIP_PATTERN.test(text);
  };
  return report;
}
