import fc from 'fast-check';
import { mergePhotoLines } from './mergePhotoLines';

const RECEIPT_LINES = [
  'JAM 2.50',
  'PORRIDGE OATS 1.99',
  'GREEN TEA 3.00',
  'LARGE EGGS 2.80',
  'BROWN RICE 1.60',
  'SHAMPOO 4.10',
];
const [JAM, OATS, TEA, EGGS, RICE] = RECEIPT_LINES;

test.each([
  ['no photos', [], []],
  ['a photo without text', [[JAM], [], [TEA]], [JAM, TEA]],
  ['photos that do not overlap', [[JAM, OATS], [TEA]], [JAM, OATS, TEA]],
  ['a line repeated within a photo', [[EGGS, EGGS]], [EGGS, EGGS]],
  [
    'a line repeated outside the overlap',
    [
      [EGGS, JAM, OATS],
      [OATS, TEA, EGGS],
    ],
    [EGGS, JAM, OATS, TEA, EGGS],
  ],
  [
    'a line repeated near the boundary',
    [
      [EGGS, JAM],
      [EGGS, TEA],
    ],
    [EGGS, JAM, EGGS, TEA],
  ],
  [
    'a repetition that continues past the overlap',
    [
      [JAM, EGGS, EGGS],
      [JAM, EGGS, EGGS, EGGS],
    ],
    [JAM, EGGS, EGGS, EGGS],
  ],
  [
    'one product at two prices',
    [['PEARS 2.40'], ['PEARS 2.10']],
    ['PEARS 2.40', 'PEARS 2.10'],
  ],
  [
    'a misread letter in the overlap',
    [
      [JAM, OATS],
      ['PORRIDGE 0ATS 1.99', TEA],
    ],
    [JAM, OATS, TEA],
  ],
  [
    'a misread price in the overlap',
    [
      [JAM, OATS, TEA],
      [JAM, 'PORRIDGE OATS 1.90', TEA, RICE],
    ],
    [JAM, OATS, TEA, RICE],
  ],
  [
    'a price cut off by the edge',
    [
      [JAM, OATS, 'GREEN TEA'],
      [OATS, TEA, RICE],
    ],
    [JAM, OATS, TEA, RICE],
  ],
  [
    'a line that one photo missed',
    [
      [JAM, TEA, EGGS],
      [JAM, OATS, TEA, EGGS, RICE],
    ],
    [JAM, OATS, TEA, EGGS, RICE],
  ],
  [
    'a garbled row at the edge',
    [
      [JAM, OATS, 'vn~rr'],
      [OATS, RICE],
    ],
    [JAM, OATS, 'vn~rr', RICE],
  ],
  [
    'a photo inside the previous one',
    [
      [JAM, OATS, TEA, EGGS],
      [OATS, TEA],
    ],
    [JAM, OATS, TEA, EGGS],
  ],
])('merges %s', (_, photos, expectedLines) => {
  expect(mergePhotoLines(photos)).toEqual(expectedLines);
});

test('restores a receipt from any two overlapping parts', () => {
  const index = fc.nat(RECEIPT_LINES.length);
  fc.assert(
    fc.property(index, index, (firstIndex, secondIndex) => {
      const photos = [
        RECEIPT_LINES.slice(0, Math.max(firstIndex, secondIndex)),
        RECEIPT_LINES.slice(Math.min(firstIndex, secondIndex)),
      ];
      expect(mergePhotoLines(photos)).toEqual(RECEIPT_LINES);
    }),
    { seed: 1 },
  );
});

describe('the total settles the overlap', () => {
  const repeatJam = count => Array(count).fill(JAM);

  test.each([5, 8, 10])('of %i equal lines across two photos', count => {
    const total = `TOTAL ${(count * 2.5).toFixed(2)}`;
    expect(mergePhotoLines([repeatJam(5), [...repeatJam(5), total]])).toEqual([
      ...repeatJam(count),
      total,
    ]);
  });

  test('at two joins', () => {
    const photos = [
      [TEA, JAM],
      [JAM, OATS, EGGS],
      [EGGS, 'TOTAL 15.59'],
    ];
    expect(mergePhotoLines(photos)).toEqual(photos.flat());
  });

  test('of a line that the photos read differently', () => {
    expect(
      mergePhotoLines([
        [TEA, OATS],
        ['~~RR~~GF ~AT 1.99', 'TOTAL 4.99'],
      ]),
    ).toEqual([TEA, OATS, 'TOTAL 4.99']);
  });
});
