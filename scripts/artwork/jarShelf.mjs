// The jar-shelf illustration as a list of `{ path, fill, opacity }` shapes on a square artboard.
import { readFileSync } from 'node:fs';

export const COLORS = JSON.parse(
  readFileSync(
    new URL('../../theme/colorTokens.json', import.meta.url),
    'utf8',
  ),
);
export const ARTBOARD_SIZE = 100;

const { jarYellow, jarGreen, jarOrange, shelf, onHero } = COLORS.constant;
const SHELF_TOP = 76;
const GLASS_THICKNESS = 2.4;
const NECK_HEIGHT = 2;
const LID_HEIGHT = 5;
const JARS = [
  { x: 8.5, width: 23.5, height: 40, contentHeight: 27, color: jarOrange },
  { x: 34.5, width: 31, height: 56, contentHeight: 45, color: jarYellow },
  { x: 68, width: 23.5, height: 32, contentHeight: 18, color: jarGreen },
];

function createRectPath(
  x,
  y,
  width,
  height,
  topRadius,
  bottomRadius = topRadius,
) {
  const [right, bottom] = [x + width, y + height];
  const createArc = (radius, endX, endY) => [
    'A',
    radius,
    radius,
    0,
    0,
    1,
    endX,
    endY,
  ];
  return [
    ['M', x + topRadius, y, 'H', right - topRadius],
    createArc(topRadius, right, y + topRadius),
    ['V', bottom - bottomRadius],
    createArc(bottomRadius, right - bottomRadius, bottom),
    ['H', x + bottomRadius],
    createArc(bottomRadius, x, bottom - bottomRadius),
    ['V', y + topRadius],
    createArc(topRadius, x + topRadius, y),
    ['Z'],
  ]
    .flat()
    .map(token =>
      typeof token === 'number' ? Number(token.toFixed(2)) : token,
    )
    .join(' ');
}

function createJarPaths({ x, width, height, contentHeight }) {
  const top = SHELF_TOP - height;
  const innerX = x + GLASS_THICKNESS;
  const innerWidth = width - 2 * GLASS_THICKNESS;
  const innerBottom = SHELF_TOP - GLASS_THICKNESS;
  const contentTop = innerBottom - contentHeight;
  return {
    glass: createRectPath(x, top, width, height, 7.5, 5.5),
    neck: createRectPath(
      x + 4.5,
      top - NECK_HEIGHT - 1,
      width - 9,
      NECK_HEIGHT + 3,
      1,
    ),
    lid: createRectPath(
      x + 2.5,
      top - NECK_HEIGHT - LID_HEIGHT,
      width - 5,
      LID_HEIGHT,
      2,
      1.2,
    ),
    content: createRectPath(
      innerX,
      contentTop,
      innerWidth,
      contentHeight,
      1.6,
      3.4,
    ),
    highlight: createRectPath(
      innerX + 2.4,
      contentTop + 2.8,
      2.2,
      Math.min(contentHeight * 0.42, 10),
      1.1,
    ),
    headspace: createRectPath(
      innerX,
      top + GLASS_THICKNESS,
      innerWidth,
      contentTop - top - GLASS_THICKNESS,
      5,
      0.5,
    ),
  };
}

const SHELF_PATH = createRectPath(4, SHELF_TOP, 92, 5.5, 2.75);
const BRACKET_PATHS = [19, 76].map(x =>
  createRectPath(x, SHELF_TOP + 4, 5, 7.5, 0.5, 2.5),
);

// A round label with a seedling, on the middle jar.
const LABEL_PATH = createRectPath(40, 43, 20, 20, 10);
const SEEDLING_PATHS = [
  'M 50 56 C 45.6 56 43.8 53.2 43.8 49.8 C 47.8 49.8 50 52 50 56 Z',
  'M 50 54.4 C 50 49.4 52.4 46.6 56.4 46.6 C 56.4 51.4 54.2 54.4 50 54.4 Z',
  createRectPath(49.3, 53, 1.4, 6.6, 0.7),
];

function createJarShelf({ glassColor, lidColor }) {
  const jarShapes = JARS.flatMap(jar => {
    const paths = createJarPaths(jar);
    return [
      { path: paths.neck, fill: glassColor },
      { path: paths.glass, fill: glassColor },
      { path: paths.lid, fill: lidColor },
      { path: paths.content, fill: jar.color },
      { path: paths.highlight, fill: '#FFFFFF', opacity: 0.45 },
    ];
  });
  return [
    ...BRACKET_PATHS.map(path => ({ path, fill: shelf, opacity: 0.65 })),
    ...jarShapes,
    { path: LABEL_PATH, fill: onHero },
    ...SEEDLING_PATHS.map(path => ({ path, fill: COLORS.light.primary })),
    { path: SHELF_PATH, fill: shelf },
  ];
}

export const ICON_SHAPES = createJarShelf({
  glassColor: onHero,
  lidColor: shelf,
});

export const SPLASH_SHAPES = {
  light: createJarShelf({
    glassColor: COLORS.light.border,
    lidColor: COLORS.light.textSecondary,
  }),
  dark: createJarShelf({
    glassColor: COLORS.dark.surfaceRaised,
    lidColor: COLORS.dark.textSecondary,
  }),
};

/** One opaque colour, for icons that the system tints. The even-odd rule cuts out each headspace and the label. */
export const SILHOUETTE_SHAPES = [
  [
    ...JARS.map(createJarPaths).flatMap(paths => [
      paths.glass,
      paths.headspace,
      paths.lid,
    ]),
    LABEL_PATH,
  ].join(' '),
  ...SEEDLING_PATHS,
  createRectPath(4, SHELF_TOP + NECK_HEIGHT, 92, 5.5, 2.75),
].map(path => ({ path, fill: '#FFFFFF' }));
