// What the Fill & Sign screens and the engine exchange. Nothing here needs pdf-lib.
import type { Ink } from '../../records/signature';
import type { Rect } from '../../utils/geometry';
import type { Size } from '../pageSizes';

export type TextAlignment = 'left' | 'center' | 'right';
/** The width of each of Helvetica's characters, in ems. */
export type CharacterWidths = Readonly<Record<string, number>>;

/** A text field's text, a button group's "on" state, or a list's chosen values. Blank is `[]`. */
export type FieldValue = readonly string[];

export interface FieldOption {
  value: string;
  label: string;
}

/** One of the places where a field is shown. */
export interface FormWidget {
  pageIndex: number;
  rect: Rect;
  /** Along and across its text, in the units of `fontSize`. */
  size: Size;
  /** How far its text is turned on the page as shown, in degrees clockwise. */
  rotation: number;
  /** 0 means that the text is sized to fit. */
  fontSize: number;
  alignment: TextAlignment;
  /** The value that ticks this check box or radio button. */
  onState?: string;
  isRadioButton?: boolean;
}

export interface FormField {
  /** The field's full name, made unique if the file's is not. */
  id: string;
  label: string;
  kind: 'text' | 'multiline' | 'comb' | 'checkbox' | 'radio' | 'dropdown' | 'list' | 'signature';
  value: FieldValue;
  /** A list's entries, or a button group's states. */
  options: FieldOption[];
  maxLength?: number;
  isRequired: boolean;
  /** A dropdown that also takes typed text. */
  isEditable: boolean;
  isMultiSelect: boolean;
  widgets: [FormWidget, ...FormWidget[]];
}

export interface FillableDocument {
  /** The fields that can be filled in, in tab order. */
  fields: FormField[];
  pageSizes: Size[];
  characterWidths: CharacterWidths;
}

export const INK_COLORS = { black: '#000000', blue: '#1d3fc4', red: '#d11a1a' } as const;
export type InkColor = keyof typeof INK_COLORS;

interface ItemPlacement {
  id: string;
  pageIndex: number;
  rect: Rect;
  color: InkColor;
}

export interface TextItem extends ItemPlacement {
  kind: 'text';
  /** As typed. */
  text: string;
  /** `text` after wrapping. The lines share the height of `rect`, which gives the font size. */
  lines: readonly string[];
}

export interface InkItem extends ItemPlacement {
  kind: 'tick' | 'cross' | 'signature';
  ink: Ink;
}

export type PlacedItem = TextItem | InkItem;

export interface FieldChange {
  fieldId: string;
  value: FieldValue;
}

export interface FillEdits {
  fieldChanges: readonly FieldChange[];
  items: readonly PlacedItem[];
}

export const NO_EDITS: FillEdits = { fieldChanges: [], items: [] };

/** For a text item, and for a field that has no limit of its own. */
export const MAX_TEXT_LENGTH = 10_000;

export function isValueTooLong(
  { maxLength = MAX_TEXT_LENGTH }: FormField,
  [text = '']: FieldValue,
): boolean {
  return text.length > maxLength && Array.from(text.normalize('NFC')).length > maxLength;
}
