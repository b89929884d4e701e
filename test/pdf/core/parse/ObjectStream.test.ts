import { LazyContext } from '../../../../src/pdf/core/LazyContext';
import { ObjectStream } from '../../../../src/pdf/core/parse/ObjectStream';
import { RefTable } from '../../../../src/pdf/core/parse/RefTable';

describe('ObjectStream', () => {
  it.each([
    ['that no whitespace separates', '1 0 2 2 ', '1234', ['12', '34']],
    ['whose offsets are not in order', '1 3 2 0 ', '(a)(b)', ['(b)', '(a)']],
    ['after an unterminated string', '1 0 2 2 ', '(a(b))', [undefined, '(b)']],
    ['of a header that is too short', '1 0 ', '(a)', ['(a)', undefined]],
  ])('reads objects %s', async (_, header, bodies, expected) => {
    const context = new LazyContext();
    const stream = context.stream(header + bodies, { N: 2, First: header.length });
    const objectStream = await ObjectStream.decode(stream, new RefTable(context));
    const objects = [1, 2].map((number) => objectStream?.readObject(number));
    expect(objects.map((object) => object?.toString())).toEqual(expected);
  });
});
