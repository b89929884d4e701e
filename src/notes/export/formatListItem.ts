/** Prefixes `content` with `marker`, and indents its later lines to align with the first. */
export function formatListItem(marker: string, content: string): string {
  const indented = content.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length + 1)}`);
  return content === '' || content.startsWith('\n') ? marker + indented : `${marker} ${indented}`;
}
