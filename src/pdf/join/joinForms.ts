import { PDFName, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import type { DocumentIndex } from '../catalog/documentIndex';
import { getNumber } from '../core/pdfObjects';
import { concatArrays } from './concatArrays';
import { isolateScripts } from './isolateScripts';
import { joinDefaultResources } from './joinDefaultResources';
import { joinNeedAppearances } from './joinNeedAppearances';
import { NameRegistry, type NameScope } from './NameRegistry';
import { pushDownDefaults } from './pushDownDefaults';
import { renameFields } from './renameFields';

/** Fields of one name share one value, so the names of different inputs must differ. */
async function separateFields(inputs: readonly DocumentIndex[]): Promise<void> {
  const registry = new NameRegistry();
  const scopeByInput = new Map<DocumentIndex, NameScope>(
    inputs.map((input) => [input, registry.createScope()]),
  );
  for (const [input, scope] of scopeByInput) renameFields(input, scope);
  const hasRenamedField = [...scopeByInput.values()].some((scope) => scope.changedNames.size > 0);
  if (hasRenamedField) await isolateScripts(scopeByInput);
}

/**
 * Returns the output's AcroForm, or undefined if no input has one. It has no XFA, which describes
 * only the pages of its own input.
 */
export async function joinForms(
  inputs: readonly DocumentIndex[],
  context: PDFContext,
): Promise<PDFRef | undefined> {
  await separateFields(inputs);
  const forms = inputs.flatMap((input) => input.form ?? []);
  if (forms.length === 0) return undefined;

  for (const input of inputs) pushDownDefaults(input);
  const signatureFlags = forms.reduce(
    (flags, form) => flags | (getNumber(form, 'SigFlags') ?? 0),
    0,
  );
  return context.register(
    context.obj({
      Fields: concatArrays(forms, 'Fields') ?? [],
      CO: concatArrays(forms, 'CO'),
      DA: forms[0]?.get(PDFName.of('DA')),
      DR: joinDefaultResources(inputs, context),
      NeedAppearances: joinNeedAppearances(inputs),
      SigFlags: signatureFlags,
    }),
  );
}
