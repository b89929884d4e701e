import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import type { Signature } from '../records/signature';
import { RecordTable } from './RecordTable';
import { SIGNATURE_KEY_PREFIX } from './storageKeys';

const numberSchema = v.pipe(v.number(), v.finite());
const positiveNumberSchema = v.pipe(numberSchema, v.gtValue(0));
const signatureSchema = v.object({
  id: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  strokes: v.array(v.array(v.object({ x: numberSchema, y: numberSchema }))),
  strokeWidth: positiveNumberSchema,
  aspectRatio: positiveNumberSchema,
});

/** The drawn signatures that the user has chosen to keep. */
export class SignatureRepository {
  private readonly signatures: RecordTable<Signature>;

  constructor(store: KeyValueStore) {
    this.signatures = new RecordTable(store, SIGNATURE_KEY_PREFIX, signatureSchema);
  }

  async listSignatures(): Promise<Signature[]> {
    const { rows } = await this.signatures.readRows();
    return rows.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  }

  saveSignature(signature: Signature): Promise<void> {
    return this.signatures.writeRow(signature);
  }

  deleteSignature(id: string): Promise<void> {
    return this.signatures.deleteRow(id);
  }
}
