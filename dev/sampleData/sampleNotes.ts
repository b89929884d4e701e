import type { STRIPE_COLORS } from '../../src/theme/palette';

export const SAMPLE_FOLDER_NAMES = ['Work', 'Home', 'Travel', 'Recipes'] as const;

export interface SampleNote {
  title: string;
  html: string;
  ageHours: number;
  folderName?: (typeof SAMPLE_FOLDER_NAMES)[number];
  colorName?: (typeof STRIPE_COLORS)[number]['name'];
  isPinned?: boolean;
  isDeleted?: boolean;
}

function buildList(tag: 'ul' | 'ol', items: string[]): string {
  return `<${tag}>${items.map((item) => `<li>${item}</li>`).join('')}</${tag}>`;
}

export const SAMPLE_NOTES: SampleNote[] = [
  {
    title: 'Flat application',
    folderName: 'Home',
    colorName: 'red',
    isPinned: true,
    ageHours: 2,
    html: [
      '<p>The agency wants <b>one PDF under 5 MB</b> by Friday.</p>',
      '<p></p><p><span class="size-large"><b>To include</b></span></p>',
      buildList('ol', [
        'Cover letter',
        'Last three payslips',
        'Bank statement, <i>unlocked first</i>',
        'Photo of passport',
      ]),
      '<hr><p><span class="size-large"><b>To ask at the viewing</b></span></p>',
      buildList('ul', [
        'Is heating included in the rent?',
        'Where can a bike be kept?',
        'Notice period: <u>one month or two</u>',
      ]),
    ].join(''),
  },
  {
    title: 'Shopping list',
    colorName: 'green',
    isPinned: true,
    ageHours: 27,
    html: buildList('ul', [
      'Oat milk',
      'Lemons',
      'Red lentils',
      'Coffee beans',
      'Washing-up liquid',
    ]),
  },
  {
    title: 'Planning meeting',
    folderName: 'Work',
    colorName: 'blue',
    ageHours: 4,
    html: [
      '<p>The launch moves by two weeks, so that <b>onboarding</b> ships with it.</p>',
      '<p><span class="size-large"><b>Next steps</b></span></p>',
      buildList('ul', [
        'Send the revised estimate to finance',
        'Book five usability tests',
        'Draft the release notes',
      ]),
    ].join(''),
  },
  {
    title: 'Three days in Lisbon',
    folderName: 'Travel',
    colorName: 'yellow',
    ageHours: 52,
    html: [
      '<p>Take tram 28 before nine, while there are seats.</p>',
      buildList('ol', [
        'Alfama, then the Castelo de São Jorge',
        'Belém: the monastery and <i>pastéis de nata</i>',
        'Train from Rossio to Sintra',
      ]),
    ].join(''),
  },
  {
    title: 'Red lentil soup',
    folderName: 'Recipes',
    colorName: 'orange',
    ageHours: 120,
    html: [
      '<p>Serves four, takes 35 minutes and freezes well.</p>',
      buildList('ul', ['250 g red lentils', '1 onion and 2 carrots', '2 tsp cumin', '1.2 l stock']),
      '<hr>',
      buildList('ol', [
        'Soften the onion and carrots with the cumin.',
        'Add the lentils and stock, and simmer for <b>20 minutes</b>.',
        'Blend half of it, and finish with lemon.',
      ]),
    ].join(''),
  },
  {
    title: '',
    ageHours: 200,
    html: '<p>Meter readings</p><p>Electricity 48,213 kWh, gas 7,902 m³</p>',
  },
  {
    title: 'Expenses to claim',
    folderName: 'Work',
    colorName: 'teal',
    ageHours: 340,
    html: [
      '<p>Photograph the receipts and send them as one PDF.</p>',
      buildList('ul', ['Return train ticket, £64.20', 'Hotel, £118.00', 'Café, £9.80']),
      '<hr><p style="text-align:right"><b>Total £192.00</b></p>',
    ].join(''),
  },
  {
    title: 'Books to read',
    colorName: 'violet',
    ageHours: 700,
    html: [
      '<p>The library has all three.</p>',
      buildList('ul', ['Middlemarch', 'The Left Hand of Darkness', 'Invisible Cities']),
    ].join(''),
  },
  {
    title: 'Boiler pressure',
    folderName: 'Home',
    ageHours: 1500,
    html: '<p>It should read between 1 and 1.5 bar when cold. The manual is in the hall drawer.</p>',
  },
  {
    title: 'Parking',
    isDeleted: true,
    ageHours: 50,
    html: '<p>Level 3, row F, beside the lift</p>',
  },
];
