import type { ClipboardContent } from '../model/NoteClipboard';

export function readTransferData(data: DataTransfer): ClipboardContent {
  return {
    // A link copied from the iOS share sheet has no text/plain representation.
    text: data.getData('text/plain') || data.getData('text/uri-list'),
    html: data.getData('text/html'),
  };
}

export function writeTransferData(data: DataTransfer, { text, html }: ClipboardContent): void {
  data.setData('text/plain', text);
  data.setData('text/html', html);
}
