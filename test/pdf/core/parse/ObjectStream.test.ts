import { LazyContext } from '../../../../src/pdf/core/LazyContext';
import { ObjectStream } from '../../../../src/pdf/core/parse/ObjectStream';
import { RefTable } from '../../../../src/pdf/core/parse/RefTable';
import { ByteBuilder } from '../../../../src/utils/ByteBuilder';
import { toText } from '../../../support/buildPdf';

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

describe('copyObjectAt', () => {
  /** Object 7 becomes 1200, and no other object is written. */
  async function copyText(text: string) {
    const context = new LazyContext();
    const refs = new RefTable(context);
    const objectStream = await ObjectStream.decode(
      context.stream(`1 0 ${text}`, { N: 1, First: 4 }),
      refs,
    );
    const output = new ByteBuilder();
    const isCopied = objectStream?.copyObjectAt(0, output, (ref) =>
      ref === refs.getRef(7, 0) ? 1200 : undefined,
    );
    return { isCopied, text: toText(output.takeBytes()) };
  }

  it.each([
    ['renumbers references', '<</K[1 2 7 0 R]/P 7\n0 R>>', '<</K[1 2 1200 0 R]/P 1200 0 R>>'],
    ['replaces a reference to an omitted object', '[8 0 R 1]', '[null  1]'],
    ['leaves strings and names alone', '[(7 0 R \\) 7 0 R)/F7 0]', '[(7 0 R \\) 7 0 R)/F7 0]'],
    ['stops at the end of the object', '[1] (leftover)', '[1]'],
  ])('%s', async (_, text, expected) => {
    expect(await copyText(text)).toEqual({ isCopied: true, text: expected });
  });

  it.each(['[7 0 R nan]', '[--5]', '[7 0 R7 0 R]', '<</A>>', '<</A 1 2>>', '[1', '(open'])(
    'copies nothing of %s',
    async (text) => {
      expect(await copyText(text)).toEqual({ isCopied: false, text: '' });
    },
  );
});
