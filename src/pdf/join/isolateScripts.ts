import { PDFName, PDFStream, type PDFDict } from 'pdf-lib/cjs';

import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import type { DocumentIndex } from '../catalog/documentIndex';
import { createTextString, decodeTextBytes, decodeTextString } from '../catalog/textStrings';
import { runAtLocation } from '../errorLocation';
import { NameRegistry, type NameScope } from './NameRegistry';
import { createFieldGetterScript, listDeclaredFunctions, rewriteScript } from './rewriteScript';

const SCRIPT = PDFName.of('JS');
const FIELD_GETTER = 'getField';

async function readScripts({ actions }: DocumentIndex): Promise<Map<PDFDict, string>> {
  const scriptByAction = new Map<PDFDict, string>();
  for (const { dict } of actions) {
    const value = dict.lookup(SCRIPT);
    const script =
      value instanceof PDFStream
        ? decodeTextBytes(await decodeOptionalStream(value))
        : decodeTextString(value);
    if (script) scriptByAction.set(dict, script);
  }
  return scriptByAction;
}

function addDocumentScript(
  { document, nameTrees }: DocumentIndex,
  name: string,
  script: string,
): void {
  const value = document.context.obj({ S: 'JavaScript', JS: createTextString(script) });
  const entry = { key: createTextString(name), sortKey: name, value };
  nameTrees.set('JavaScript', [entry, ...(nameTrees.get('JavaScript') ?? [])]);
}

/**
 * Makes each input's scripts use that input's own fields and functions after its fields were
 * renamed. It can add to an input's JavaScript name tree, so it runs before the trees are joined.
 */
export async function isolateScripts(
  fieldScopeByInput: ReadonlyMap<DocumentIndex, NameScope>,
): Promise<void> {
  const functionRegistry = new NameRegistry();
  for (const [input, fieldScope] of fieldScopeByInput) {
    const { fileName } = input.document;
    const scriptByAction = await runAtLocation({ fileName }, () => readScripts(input));
    const scripts = [...scriptByAction.values()];
    const functionScope = functionRegistry.createScope();
    for (const name of scripts.flatMap(listDeclaredFunctions)) functionScope.claimName(name);

    const functionNames = new Map(functionScope.changedNames);
    const getterName = functionScope.claimName(FIELD_GETTER);
    if (fieldScope.changedNames.size > 0 && scripts.some((text) => text.includes(FIELD_GETTER))) {
      functionNames.set(FIELD_GETTER, getterName);
      // Document scripts run in the order of their names, and the space sorts first.
      addDocumentScript(input, ` ${getterName}`, createFieldGetterScript(getterName, fieldScope));
    }
    for (const [action, script] of scriptByAction) {
      const rewrittenScript = rewriteScript(script, functionNames, fieldScope);
      if (rewrittenScript !== script) action.set(SCRIPT, createTextString(rewrittenScript));
    }
  }
}
