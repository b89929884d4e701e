import type { ErrorLogEntry } from './errorLog';
import type { ErrorSummary } from './summarizeError';

function formatSummary({ type, phrases, frames }: ErrorSummary): string {
  const heading = phrases.length > 0 ? `${type}: ${phrases.join(' … ')}` : type;
  return frames.length > 0 ? `${heading}\nat ${frames.join(', ')}` : heading;
}

export function formatErrorChain(errors: readonly ErrorSummary[]): string {
  return errors.map(formatSummary).join('\nCaused by ');
}

/** The text that the user shares with a developer, newest entry first. It is not translated. */
export function formatErrorLog(entries: readonly ErrorLogEntry[], environment: string): string {
  const blocks = entries.map(({ loggedAt, source, errors }) =>
    `${loggedAt} ${source}\n${formatErrorChain(errors)}`.trimEnd(),
  );
  return `${[environment, ...blocks.reverse()].join('\n\n')}\n`;
}
