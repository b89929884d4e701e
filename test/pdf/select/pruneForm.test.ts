import {
  formatAnnotation,
  formatFormXObject,
  generateObjects,
} from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { readAnnotations, readFieldValues, removeSecondPage } from '../../support/pageTools';
import { readAllContent, readPdf } from '../../support/readPdf';

const PAGES = { 1: { entries: '/Annots[@kept]' }, 2: { entries: '/Annots[@removed]' } };
const TEXT_FIELDS = {
  kept: formatAnnotation('Widget', '/FT/Tx/T(name)/V(Ada)'),
  removed: formatAnnotation('Widget', '/FT/Tx/T(salary)/V(Secret)'),
};

describe('the form after a page is removed', () => {
  it('has only the children of a field that are on kept pages', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@person]>>',
      pages: PAGES,
      objects: {
        person: '<</T(person)/FT/Tx/Kids[@kept @salary]>>',
        kept: formatAnnotation('Widget', '/Parent @person/T(name)/V(Ada)'),
        salary: '<</Parent @person/T(salary)/V(Secret)/Kids[@removed]>>',
        removed: formatAnnotation('Widget', '/Parent @salary'),
      },
    });
    expect(await readFieldValues(output)).toEqual({ 'person.name': 'Ada' });
    expect(readAllContent(output)).not.toMatch(/Secret|null/);
  });

  it.each(['@kept @removed', '@removed'])(
    'keeps the value of a field with a widget on each page and Kids [%s]',
    async (kids) => {
      const output = await removeSecondPage({
        catalog: '/AcroForm<</Fields[@field]>>',
        pages: PAGES,
        objects: {
          field: `<</T(name)/FT/Tx/V(Ada)/Kids[${kids}]>>`,
          kept: formatAnnotation('Widget', '/Parent @field'),
          removed: formatAnnotation('Widget', '/Parent @field'),
        },
      });
      expect(await readAnnotations(output)).toMatchObject([
        { fieldName: 'name', fieldValue: 'Ada' },
      ]);
    },
  );

  it('keeps a field that never had a widget', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@version]>>',
      objects: { version: '<</FT/Tx/T(version)/V(Revision 7)>>' },
    });
    expect(readAllContent(output)).toContain('Revision 7');
  });

  it('has no value of a sibling field that the form does not list', async () => {
    const output = await removeSecondPage({
      pages: PAGES,
      objects: {
        person: '<</T(person)/FT/Tx/Kids[@kept @salary]>>',
        kept: formatAnnotation('Widget', '/Parent @person/T(name)'),
        salary: '<</Parent @person/T(salary)/V(Secret)/Kids[@removed]>>',
        removed: formatAnnotation('Widget', '/Parent @salary'),
      },
    });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has no copy of a removed widget', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@kept @copy]>>',
      pages: PAGES,
      objects: { ...TEXT_FIELDS, copy: TEXT_FIELDS.removed },
    });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('does not tell which removed radio button was selected', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@group]>>',
      pages: PAGES,
      objects: {
        group:
          '<</T(vote)/FT/Btn/Ff 32768/V/Secret/Opt[(Secret party)(None)]/Kids[@removed @kept]>>',
        kept: formatAnnotation('Widget', '/Parent @group/AP<</N<</None @mark>>>>'),
        removed: formatAnnotation('Widget', '/Parent @group/AP<</N<</Secret @mark>>>>'),
        mark: formatFormXObject(''),
      },
    });
    expect(await readFieldValues(output)).toEqual({ vote: 'Off' });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has only kept fields in its calculation order', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@kept @removed]/CO[@removed @kept]>>',
      pages: PAGES,
      objects: TEXT_FIELDS,
    });
    const [widget] = await readAnnotations(output);
    const ids = await readPdf(output, (document) => document.getCalculationOrderIds());
    expect(ids).toEqual([widget.id]);
    expect(readAllContent(output)).not.toContain('null');
  });

  it('has no XFA data', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@kept @removed]/XFA[(datasets)@data]>>',
      pages: PAGES,
      objects: { ...TEXT_FIELDS, data: formatStream('<salary>Secret</salary>') },
    });
    expect(await readFieldValues(output)).toEqual({ name: 'Ada' });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has neither the signature of a removed field nor its certificates', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@removed]>>/Perms<</DocMDP @value>>/DSS<</Certs[@certificate]>>',
      pages: { 2: PAGES[2] },
      objects: {
        removed: formatAnnotation('Widget', '/FT/Sig/T(signature)/V @value'),
        value: '<</Type/Sig/ByteRange[0 1 2 3]/Name(Secret signer)>>',
        certificate: formatStream('Secret certificate'),
      },
    });
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has no value from below a cycle of 5,000 nested fields', async () => {
    const output = await removeSecondPage({
      catalog: '/AcroForm<</Fields[@kept @field0]>>',
      pages: PAGES,
      objects: {
        ...generateObjects('field', 5000, (index) => `<</Kids[@field${index + 1}]>>`),
        field5000: '<</V(Secret)/Parent @field5000/Kids[@field0 @removed]>>',
        kept: TEXT_FIELDS.kept,
        removed: formatAnnotation('Widget', '/Parent @field5000'),
      },
    });
    expect(await readFieldValues(output)).toEqual({ name: 'Ada' });
    expect(readAllContent(output)).not.toContain('Secret');
  });
});
