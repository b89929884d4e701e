import { LazyContext } from '../../../../src/pdf/core/LazyContext';
import { RefTable } from '../../../../src/pdf/core/parse/RefTable';

describe('RefTable', () => {
  it('maps a reference back to its object number and generation', () => {
    const table = new RefTable(new LazyContext());
    expect(table.getObjectId(table.getRef(7, 2))).toEqual({ objectNumber: 7, generation: 2 });
  });

  it('has no id for the references of another file in the same context', () => {
    const context = new LazyContext();
    const otherTable = new RefTable(context);
    const earlierRef = otherTable.getRef(1, 0);
    const table = new RefTable(context);
    const refs = [earlierRef, table.getRef(1, 0), otherTable.getRef(2, 0), table.getRef(2, 0)];

    const objectNumbers = refs.map((ref) => table.getObjectId(ref)?.objectNumber);
    expect(objectNumbers).toEqual([undefined, 1, undefined, 2]);
  });

  it("takes no reference from pdf-lib's global pool, which is never freed", () => {
    const firstRef = new RefTable(new LazyContext()).getRef(1, 0);
    const secondRef = new RefTable(new LazyContext()).getRef(1, 0);
    expect(secondRef).not.toBe(firstRef);
  });
});
