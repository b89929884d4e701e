// The output has one form dictionary, so what an input's form sets for all its fields moves to them.
import { PDFDict, PDFName, type PDFContext } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { listAppearanceStreams } from '../catalog/annotations';
import type { DocumentIndex } from '../catalog/documentIndex';
import { getBinaryString } from '../catalog/textStrings';
import { createByteString, getDict, getName } from '../core/pdfObjects';
import { NameRegistry, type NameScope } from './NameRegistry';

const APPEARANCES = PDFName.of('AP');
const DEFAULT_APPEARANCE = PDFName.of('DA');
const ALIGNMENT = PDFName.of('Q');
const NAME_TOKEN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;
const VARIABLE_TEXT_FIELD_TYPES = new Set<string | undefined>(['Ch', 'Tx']);

export function getForm(input: DocumentIndex): PDFDict | undefined {
  return getDict(input.document.catalog, 'AcroForm');
}

/** Copies the form's default appearance and alignment to the fields that inherit them. */
export async function pushDownDefaults(input: DocumentIndex, slicer: TimeSlicer): Promise<void> {
  for (const key of [DEFAULT_APPEARANCE, ALIGNMENT]) {
    const value = getForm(input)?.get(key);
    if (!value) continue;
    for (const { dict } of input.fields) {
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      if (!dict.has(key) && !getDict(dict, 'Parent')) dict.set(key, value);
    }
  }
}

/**
 * The per-field equivalent of NeedAppearances: viewers draw a text or choice field that has no
 * appearance from its value. Buttons keep theirs, which also define their states.
 */
export async function deleteStaleAppearances(
  input: DocumentIndex,
  slicer: TimeSlicer,
): Promise<void> {
  const typeByField = new Map<PDFDict | undefined, string | undefined>();
  for (const { dict } of input.fields) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const fieldType = getName(dict, 'FT') ?? typeByField.get(getDict(dict, 'Parent'));
    typeByField.set(dict, fieldType);
    if (VARIABLE_TEXT_FIELD_TYPES.has(fieldType)) dict.delete(APPEARANCES);
  }
}

function renameResource(name: PDFName, scope: NameScope): PDFName {
  return PDFName.of(scope.claimName(name.asString().slice(1)));
}

function addResources(output: PDFDict, resources: PDFDict, scope: NameScope): void {
  for (const category of resources.keys()) {
    const list = resources.lookup(category);
    if (!(list instanceof PDFDict)) continue;
    const outputList = output.lookupMaybe(category, PDFDict) ?? output.context.obj({});
    output.set(category, outputList);
    for (const [name, resource] of list.entries()) {
      outputList.set(renameResource(name, scope), resource);
    }
  }
}

/** Keeps default appearance strings, and appearances with no resources, on the input's resources. */
async function rebindAppearances(
  input: DocumentIndex,
  resources: PDFDict,
  scope: NameScope,
  slicer: TimeSlicer,
): Promise<void> {
  const resourcesRef = resources.context.register(resources.clone());
  for (const dict of new Set([...input.fields, ...input.annotations].map((node) => node.dict))) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const operators = getBinaryString(dict.lookup(DEFAULT_APPEARANCE))?.replace(
      NAME_TOKEN,
      (token, name: string) => {
        const outputName = scope.changedNames.get(PDFName.of(name).asString().slice(1));
        return outputName ? `/${outputName}` : token;
      },
    );
    if (operators) dict.set(DEFAULT_APPEARANCE, createByteString(encodeLatin1(operators)));
    for (const stream of listAppearanceStreams(dict)) {
      if (!stream.dict.has(PDFName.Resources)) stream.dict.set(PDFName.Resources, resourcesRef);
    }
  }
}

/** Returns the output's default resources. A resource whose name is taken gets a new one. */
export async function joinDefaultResources(
  inputs: readonly DocumentIndex[],
  context: PDFContext,
  slicer: TimeSlicer,
): Promise<PDFDict> {
  const output = context.obj({});
  const registry = new NameRegistry();
  for (const input of inputs) {
    const scope = registry.createScope();
    const resources = getDict(getForm(input), 'DR');
    if (!resources) continue;
    addResources(output, resources, scope);
    if (scope.changedNames.size > 0) await rebindAppearances(input, resources, scope, slicer);
  }
  return output;
}
