import type { FormField } from './fillModel';

/** Turns `form[0].first_name[0]` and `firstName` into words. */
function formatFieldName(id: string): string {
  const parts = id.replace(/\[\d+\]/g, '').split('.');
  const lastNamedIndex = parts.findLastIndex((part) => /\p{L}/u.test(part));
  return parts
    .slice(Math.max(0, lastNamedIndex))
    .join(' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/[_\s]+/g, ' ')
    .trim();
}

export function labelFields(fields: readonly FormField[]): FormField[] {
  return fields.map((field) => ({ ...field, label: field.label || formatFieldName(field.id) }));
}
