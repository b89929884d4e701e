import { PDFString, rgb } from 'pdf-lib/cjs';

import { buildPdf } from './buildPdf';

const FRAME = { borderWidth: 1, borderColor: rgb(0.4, 0.4, 0.4) };

/** Has one field of each kind. "Full name" is shown on both of its pages. */
export function buildApplicationForm(): Promise<Uint8Array> {
  return buildPdf({
    pageCount: 2,
    edit(document) {
      const form = document.getForm();
      const page = document.getPage(0);
      const getBox = (y: number, width = 240, height = 22) => ({
        x: 72,
        y,
        width,
        height,
        ...FRAME,
      });

      const name = form.createTextField('Full name');
      name.enableRequired();
      for (const namePage of document.getPages()) name.addToPage(namePage, getBox(660));
      name.setFontSize(11);

      const postcode = form.createTextField('Postcode');
      postcode.setMaxLength(5);
      postcode.enableCombing();
      postcode.addToPage(page, getBox(620, 99));

      const remarks = form.createTextField('Remarks');
      remarks.enableMultiline();
      remarks.addToPage(page, getBox(550, 240, 50));
      remarks.setFontSize(11);

      form.createCheckBox('Newsletter').addToPage(page, getBox(510, 16, 16));

      const plan = form.createRadioGroup('Plan');
      plan.addOptionToPage('Monthly', page, getBox(470, 16, 16));
      plan.addOptionToPage('Yearly', page, { ...getBox(470, 16, 16), x: 172 });
      plan.select('Monthly');

      const country = form.createDropdown('Country');
      country.addOptions(['France', 'Italy', 'Spain']);
      country.addToPage(page, getBox(430));

      const days = form.createOptionList('Days');
      days.addOptions(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']);
      days.enableMultiselect();
      days.addToPage(page, getBox(370, 240, 40));
      days.setFontSize(11);
    },
  });
}

/** Has a required signature field, "Applicant", on its second page. */
export function buildSignatureForm(): Promise<Uint8Array> {
  return buildPdf({
    pageCount: 2,
    edit(document) {
      const { context } = document;
      const page = document.getPage(1);
      const field = context.register(
        context.obj({
          Subtype: 'Widget',
          FT: 'Sig',
          Ff: 2,
          T: PDFString.of('Applicant'),
          Rect: [72, 500, 312, 540],
          F: 4,
        }),
      );
      page.node.addAnnot(field);
      document.getForm().acroForm.addField(field);
    },
  });
}
