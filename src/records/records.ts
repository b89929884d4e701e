export const LANGUAGE_CODES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt'] as const;
export const EDITOR_FONT_SIZES = [14, 16, 18] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const APP_LOCK_DELAYS_SECONDS = [0, 60, 300, 900] as const;
export const RESUMABLE_TRANSFERS = ['restore', 'import'] as const;

export const MAX_TITLE_LENGTH = 200;
export const MAX_FOLDER_NAME_LENGTH = 40;
export const NOTE_COLOR_COUNT = 10;
export const DELETED_NOTE_RETENTION_DAYS = 7;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export interface Note {
  id: string;
  title: string;
  bodyHtml: string;
  bodyText: string;
  colorIndex: number | null;
  folderId: string | null;
  pinned: boolean;
  createdAt: string;
  updatedAt: string;
  /** Set while the note is in Recently deleted. */
  deletedAt: string | null;
}

export interface Folder {
  id: string;
  name: string;
  createdAt: string;
  sortOrder: number;
}

export const FILE_KINDS = ['pdf', 'zip', 'txt', 'html', 'md', 'jpg', 'png', 'age'] as const;

const TOOL_SOURCES = [
  'merge',
  'split',
  'rotate',
  'removePages',
  'watermark',
  'pageNumbers',
  'headerFooter',
  'imagesToPdf',
  'zip',
  'removeMetadata',
  'unlock',
  'compress',
  'reorder',
  'extractPages',
  'toImages',
  'protect',
  'redact',
  'toText',
  'ocr',
  'fillSign',
] as const;

export const FILE_SOURCES = [...TOOL_SOURCES, 'noteExport', 'backup', 'kept'] as const;

export type FileKind = (typeof FILE_KINDS)[number];
export type ToolId = (typeof TOOL_SOURCES)[number];
export type FileSource = (typeof FILE_SOURCES)[number];

export const MIME_TYPES: Record<FileKind, string> = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  txt: 'text/plain',
  html: 'text/html',
  md: 'text/markdown',
  jpg: 'image/jpeg',
  png: 'image/png',
  age: 'application/octet-stream',
};

export interface OutputFile {
  id: string;
  /** As shown to the user, with its extension. */
  name: string;
  /** Relative to the documents root. */
  path: string;
  mimeType: string;
  sizeBytes: number;
  kind: FileKind;
  source: FileSource;
  sourceNoteId: string | null;
  createdAt: string;
}

export type RememberedOptions = Record<string, string | number | boolean>;

export interface Settings {
  editorFontSize: (typeof EDITOR_FONT_SIZES)[number];
  showCounts: boolean;
  haptics: boolean;
  theme: (typeof THEME_SETTINGS)[number];
  language: LanguageCode | 'system';
  /** What each tool, and note export, last ran with. */
  lastOptions: Partial<Record<ToolId | 'noteExport', RememberedOptions>>;
  /** How long the app may be away before it locks. Null if the app lock is off. */
  appLockDelaySeconds: (typeof APP_LOCK_DELAYS_SECONDS)[number] | null;
  lastBackupAt: string | null;
  /** The creation time of the newest backup that has been off this phone. */
  sharedBackupAt: string | null;
  /** The notes imported since the backup that was shared before them. */
  recentImports: { lastImportAt: string; noteCount: number } | null;
  backupReminderDismissedAt: string | null;
  /** Set while that transfer runs, so that the launch after a kill can report it. */
  unfinishedTransfer: (typeof RESUMABLE_TRANSFERS)[number] | null;
}

export const DEFAULT_SETTINGS: Settings = {
  editorFontSize: 16,
  showCounts: true,
  haptics: true,
  theme: 'system',
  language: 'system',
  lastOptions: {},
  appLockDelaySeconds: null,
  lastBackupAt: null,
  sharedBackupAt: null,
  recentImports: null,
  backupReminderDismissedAt: null,
  unfinishedTransfer: null,
};
