import { groupTextRows } from './groupTextRows';

const ROWS = [
  ['CORNER SHOP'],
  ['PORRIDGE OATS', '1.99'],
  ['JAM', '5.00'],
  ['2 @ 2.50'],
  ['GREEN TEA', '3.00'],
  ['LARGE EGGS', '2.80'],
  ['TOTAL', '12.79'],
];
const EXPECTED_ROWS = ROWS.map(row => row.join(' '));

/** Lays out `ROWS` 30 pixels apart and returns the fragments in reverse order. */
function createFragments(transformCorners = corners => corners) {
  return ROWS.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const [x, y] = [columnIndex * 400, rowIndex * 30];
      const right = x + text.length * 14;
      const corners = [
        { x, y },
        { x: right, y },
        { x: right, y: y + 24 },
        { x, y: y + 24 },
      ];
      return { text, corners: transformCorners(corners) };
    }),
  ).reverse();
}

test.each([0, 4, -15, 90, 180])(
  'rebuilds rows rotated by %d degrees',
  degrees => {
    const angle = (degrees * Math.PI) / 180;
    const fragments = createFragments(corners =>
      corners.map(({ x, y }) => ({
        x: x * Math.cos(angle) - y * Math.sin(angle),
        y: x * Math.sin(angle) + y * Math.cos(angle),
      })),
    );
    expect(groupTextRows(fragments)).toEqual(EXPECTED_ROWS);
  },
);

test.each([0.05, -0.05, 0.07, -0.07])(
  'rebuilds rows of slope %d from upright boxes',
  slope => {
    const fragments = createFragments(corners => {
      const centreX = (corners[0].x + corners[1].x) / 2;
      return corners.map(({ x, y }) => ({ x, y: y + centreX * slope }));
    });
    expect(groupTextRows(fragments)).toEqual(EXPECTED_ROWS);
  },
);

test('rebuilds rows whose slope changes down the receipt', () => {
  const fragments = createFragments(corners =>
    corners.map(({ x, y }) => ({ x, y: y + (x * (y - 100)) / 2500 })),
  );
  expect(groupTextRows(fragments)).toEqual(EXPECTED_ROWS);
});

test('skips fragments without text or corners', () => {
  const fragments = createFragments();
  fragments.push({ ...fragments[0], text: ' ' }, { text: 'X', corners: [] });
  expect(groupTextRows(fragments)).toEqual(EXPECTED_ROWS);
});

test('returns no rows for no fragments', () => {
  expect(groupTextRows([])).toEqual([]);
});
