// Form scripts are rewritten with patterns, not parsed: only names in them change.
import type { NameScope } from './NameRegistry';
import { getOutputFieldName } from './renameFields';

const STRING_LITERAL = /"(?:[^"\\\r\n]|\\.)*"|'(?:[^'\\\r\n]|\\.)*'/g;
const COMMENT = /\/\/.*|\/\*[^]*?(?:\*\/|$)/;
/** An identifier with the properties that follow it, such as `this.getField`. */
const MEMBER_PATH = /\.?[\w$]+(?:\.[\w$]+)*/;
const TOKEN = new RegExp(`${STRING_LITERAL.source}|${COMMENT.source}|${MEMBER_PATH.source}`, 'g');
const GLOBAL_NAME = /^(this\.)?([\w$]+)/;
const FUNCTION_DECLARATION = /\bfunction\s+([\w$]+)/g;
/** The built-in functions that take a list of field names, and that list. */
const FIELD_LIST_CALL = new RegExp(
  `\\b(AFSimple_Calculate\\s*\\([^,()]*,|resetForm\\s*\\()((?:${STRING_LITERAL.source}|[^)"'])*)`,
  'g',
);

export function listDeclaredFunctions(script: string): string[] {
  return Array.from(script.matchAll(FUNCTION_DECLARATION), ([, name]) => name ?? '');
}

/** A literal holds one field name, or several that are separated by commas. */
function renameFieldLiteral(literal: string, fieldScope: NameScope): string {
  const quote = literal.charAt(0);
  const text = literal.slice(1, -1);
  const renamedText = getOutputFieldName(text, fieldScope);
  if (renamedText !== text) return quote + renamedText + quote;
  return (
    quote + text.replace(/[^,\s][^,]*/g, (name) => getOutputFieldName(name, fieldScope)) + quote
  );
}

/** Renames global functions, and the fields in the arguments of the built-in functions. */
export function rewriteScript(
  script: string,
  functionNames: ReadonlyMap<string, string>,
  fieldScope: NameScope,
): string {
  return script
    .replace(TOKEN, (token) =>
      token.replace(
        GLOBAL_NAME,
        (_path, receiver = '', name: string) => receiver + (functionNames.get(name) ?? name),
      ),
    )
    .replace(
      FIELD_LIST_CALL,
      (_call, start: string, fieldList: string) =>
        start + fieldList.replace(STRING_LITERAL, (text) => renameFieldLiteral(text, fieldScope)),
    );
}

/**
 * Returns a script that declares a replacement for `getField`, which takes the input's field names.
 * Scripts often compute a name, as in `getField("row" + index)`, so it is mapped when they run.
 */
export function createFieldGetterScript(functionName: string, fieldScope: NameScope): string {
  return `function ${functionName}(name) {
  var outputNames = ${JSON.stringify(Object.fromEntries(fieldScope.changedNames))};
  var segments = String(name).split(".");
  if (typeof outputNames[segments[0]] == "string") segments[0] = outputNames[segments[0]];
  return this.getField(segments.join("."));
}`;
}
