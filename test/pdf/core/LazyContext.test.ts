import { PDFNull } from 'pdf-lib/cjs';

import { LazyContext } from '../../../src/pdf/core/LazyContext';

function deferOneObject() {
  const context = new LazyContext();
  const ref = context.nextRef();
  context.deferObject(ref, { parseObjectAt: () => context.obj([1]), copyObjectAt: () => false }, 0);
  return { context, ref };
}

describe('LazyContext', () => {
  // Fails without patches/pdf-lib+1.17.1.patch.
  it("supplies a deferred object to pdf-lib's lookups", () => {
    const { context, ref } = deferOneObject();
    expect(context.obj([ref]).lookup(0)?.toString()).toBe('[ 1 ]');
  });

  it('keeps an object that was looked up, so that changes to it are written', () => {
    const { context, ref } = deferOneObject();
    const object = context.lookup(ref);
    expect(context.peekObject(ref)).toBe(object);
  });

  it('does not keep an object that was only peeked at', () => {
    const { context, ref } = deferOneObject();
    expect(context.peekObject(ref)).not.toBe(context.peekObject(ref));
  });

  it('replaces a deferred object with an assigned one', () => {
    const { context, ref } = deferOneObject();
    context.assign(ref, PDFNull);
    expect(context.peekObject(ref)).toBe(PDFNull);
  });

  it('deletes a deferred object', () => {
    const { context, ref } = deferOneObject();
    context.delete(ref);
    expect(context.lookup(ref)).toBeUndefined();
  });
});
