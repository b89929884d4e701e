import { PDFDict, PDFName, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import { listAppearanceStreams } from '../catalog/annotations';
import type { DocumentIndex } from '../catalog/documentIndex';
import { getBinaryString } from '../catalog/textStrings';
import { createByteString, getDict } from '../core/pdfObjects';
import { NameRegistry, type NameScope } from './NameRegistry';

const DEFAULT_APPEARANCE = PDFName.of('DA');
const DEFAULT_RESOURCES = PDFName.of('DR');
const NAME_TOKEN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;

function getNameText(name: PDFName): string {
  return name.asString().slice(1);
}

/** Adds the entries of `list` to `outputList` under their output names. */
function copyResourceList(list: PDFDict, outputList: PDFDict, scope: NameScope): PDFDict {
  for (const [name, resource] of list.entries()) {
    outputList.set(PDFName.of(scope.claimName(getNameText(name))), resource);
  }
  return outputList;
}

/** LibreOffice gives each field default resources of its own, and some viewers prefer those. */
function renameFieldFonts(
  { document: { context }, fields }: DocumentIndex,
  scope: NameScope,
): void {
  const copyByFontList = new Map<PDFDict, PDFRef>();
  for (const { dict } of fields) {
    const resources = getDict(dict, 'DR')?.clone();
    const fonts = getDict(resources, 'Font');
    if (!resources || !fonts) continue;
    const copy =
      copyByFontList.get(fonts) ??
      context.register(copyResourceList(fonts, context.obj({}), scope));
    copyByFontList.set(fonts, copy);
    resources.set(PDFName.Font, copy);
    dict.set(DEFAULT_RESOURCES, resources);
  }
}

function rewriteDefaultAppearance(dict: PDFDict, scope: NameScope): void {
  const operators = getBinaryString(dict.lookup(DEFAULT_APPEARANCE));
  if (!operators) return;
  const rewrittenOperators = operators.replace(
    NAME_TOKEN,
    (_token, name: string) => `/${scope.changedNames.get(getNameText(PDFName.of(name))) ?? name}`,
  );
  dict.set(DEFAULT_APPEARANCE, createByteString(encodeLatin1(rewrittenOperators)));
}

/** Keeps default appearance strings, and appearances with no resources, on the input's resources. */
function rebindAppearances(input: DocumentIndex, resources: PDFDict, scope: NameScope): void {
  const resourcesRef = resources.context.register(resources);
  for (const dict of new Set([...input.fields, ...input.annotations].map((node) => node.dict))) {
    rewriteDefaultAppearance(dict, scope);
    for (const stream of listAppearanceStreams(dict)) {
      if (!stream.dict.has(PDFName.Resources)) stream.dict.set(PDFName.Resources, resourcesRef);
    }
  }
}

/** Returns the output's default resources. A resource whose name is taken gets a new one. */
export function joinDefaultResources(
  inputs: readonly DocumentIndex[],
  context: PDFContext,
): PDFDict {
  const output = context.obj({});
  const registry = new NameRegistry();
  for (const input of inputs) {
    const scope = registry.createScope();
    const resources = getDict(input.form, 'DR');
    if (!resources) continue;
    for (const category of resources.keys()) {
      const list = resources.lookup(category);
      const outputList = output.lookupMaybe(category, PDFDict) ?? context.obj({});
      if (list instanceof PDFDict) output.set(category, copyResourceList(list, outputList, scope));
    }
    if (scope.changedNames.size === 0) continue;
    renameFieldFonts(input, scope);
    rebindAppearances(input, resources, scope);
  }
  return output;
}
