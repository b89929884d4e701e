import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib/cjs';

import type { FileSource } from '../../src/records/records';

interface SamplePdf {
  name: string;
  source: FileSource;
  pages: { heading: string; rows: [label: string, value: string][] }[];
}

const MARGIN = 56;
const BANNER_HEIGHT = 140;
const ROW_HEIGHT = 44;
const ROW_FONT_SIZE = 14;
const BANNER_COLOR = rgb(0.12, 0.23, 0.37);
const RULE_COLOR = rgb(0.85, 0.87, 0.9);
const WHITE = rgb(1, 1, 1);

export const SAMPLE_PDFS: SamplePdf[] = [
  {
    name: 'Flat inventory',
    source: 'removeMetadata',
    pages: [
      {
        heading: 'Hall',
        rows: [
          ['Front door keys', '2 sets'],
          ['Smoke alarm', 'Tested'],
          ['Carpet', 'Light wear'],
        ],
      },
      {
        heading: 'Kitchen',
        rows: [
          ['Oven and hob', 'Good'],
          ['Fridge freezer', 'Good'],
          ['Worktop', 'Scratch by the sink'],
        ],
      },
      {
        heading: 'Living room',
        rows: [
          ['Sofa', 'Good'],
          ['Table and four chairs', 'Good'],
          ['Curtains', 'Faded'],
        ],
      },
      {
        heading: 'Bedroom',
        rows: [
          ['Bed and mattress', 'New'],
          ['Wardrobe', 'Loose handle'],
          ['Blind', 'Good'],
        ],
      },
    ],
  },
  {
    name: 'Lisbon itinerary',
    source: 'merge',
    pages: [
      {
        heading: 'Travel',
        rows: [
          ['Friday, London to Lisbon', '07:25'],
          ['Sunday, Rossio to Sintra', '09:11'],
          ['Monday, Lisbon to London', '18:40'],
        ],
      },
      {
        heading: 'Guest house',
        rows: [
          ['Double room, three nights', '€276.00'],
          ['Check-in', 'From 15:00'],
          ['Check-out', 'By 11:00'],
        ],
      },
    ],
  },
  {
    name: 'Bank statement',
    source: 'unlock',
    pages: [
      {
        heading: 'Current account',
        rows: [
          ['Opening balance', '£1,204.50'],
          ['Salary', '£2,480.00'],
          ['Rent', '-£950.00'],
          ['Groceries', '-£286.35'],
          ['Energy', '-£94.00'],
          ['Closing balance', '£2,354.15'],
        ],
      },
    ],
  },
];

export async function drawSamplePdf({ name, pages }: SamplePdf): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const [width, height] = PageSizes.A4;
  const bannerY = height - BANNER_HEIGHT;

  for (const { heading, rows } of pages) {
    const page = pdf.addPage(PageSizes.A4);
    page.setFont(font);
    page.setFontSize(ROW_FONT_SIZE);
    page.drawRectangle({ y: bannerY, width, height: BANNER_HEIGHT, color: BANNER_COLOR });
    page.drawText(name, { x: MARGIN, y: bannerY + 80, color: WHITE });
    page.drawText(heading, { x: MARGIN, y: bannerY + 40, size: 30, color: WHITE });
    rows.forEach(([label, value], rowIndex) => {
      const y = bannerY - MARGIN - rowIndex * ROW_HEIGHT;
      page.drawText(label, { x: MARGIN, y });
      page.drawText(value, { x: width - MARGIN - font.widthOfTextAtSize(value, ROW_FONT_SIZE), y });
      page.drawRectangle({
        x: MARGIN,
        y: y - 16,
        width: width - 2 * MARGIN,
        height: 1,
        color: RULE_COLOR,
      });
    });
  }
  return pdf.save();
}
