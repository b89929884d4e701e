// The keys of the stored format. See docs/stored-format.md before changing any.
export const FORMAT_VERSION_KEY = 'formatVersion';
export const SETTINGS_RECORD_KEY = 'settings';
export const FIRST_NOTE_IDS_KEY = 'firstNoteIds';
export const ERROR_LOG_KEY = 'errorLog';

export const NOTE_KEY_PREFIX = 'note:';
export const FOLDER_KEY_PREFIX = 'folder:';
export const FILE_KEY_PREFIX = 'file:';
export const JOURNAL_KEY_PREFIX = 'journal:';
export const READING_POSITION_KEY_PREFIX = 'reading:';
export const SIGNATURE_KEY_PREFIX = 'signature:';
export const PREVIEW_KEY_PREFIX = 'preview:';
export const TEXT_KEY_PREFIX = 'text:';
export const WORDS_KEY_PREFIX = 'words:';
