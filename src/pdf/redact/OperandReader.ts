import { PDFName, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import type { ContentScanner } from '../content/ContentScanner';
import { getDict } from '../core/pdfObjects';

/** Innermost first. Readers look for a name that a form's resources lack in those around it. */
export type ResourceChain = readonly (PDFDict | undefined)[];

/** Resolves the operands of a scanner's last operator. */
export class OperandReader {
  readonly chain: ResourceChain;
  private readonly scanner: ContentScanner;

  constructor(scanner: ContentScanner, chain: ResourceChain) {
    this.scanner = scanner;
    this.chain = chain;
  }

  readNumbers(): number[] {
    return this.scanner.getOperands().map((text) => parseFloat(text) || 0);
  }

  /** Returns the resource that the last operand names. */
  readResource(category: string): PDFObject | undefined {
    const name = PDFName.of(this.scanner.getOperands().at(-1) ?? '');
    return this.chain
      .map((resources) => getDict(resources, category))
      .find((list) => list?.has(name))
      ?.lookup(name);
  }
}
