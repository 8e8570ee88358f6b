type Point = { x: number; y: number };

/** Recognised text with four corners, clockwise from its top-left, in pixels. */
export type TextFragment = { text: string; corners: readonly Point[] };

type Box = Point & {
  text: string;
  width: number;
  height: number;
  /** The direction of the text in radians. */
  angle: number;
};

/** Two boxes that may share a row. */
type Pair = {
  left: Box;
  right: Box;
  /** The horizontal distance between the centres. */
  distance: number;
  /** The vertical distance that the text's direction does not explain. */
  offset: number;
  /** From -0.5 at the top of the text to 0.5 at the bottom. */
  position: number;
  /** How much the pair's alignment counts towards a skew. */
  weight: number;
};

/** The slope of the rows in the middle of the text, and its change from top to bottom. */
type Skew = { slope: number; drift: number };

/** The largest slope that is searched for when the corners do not show it. */
const MAX_SLOPE = 0.1;
const SLOPE_STEP = 0.005;
const DRIFT_CANDIDATES = [0, -0.03, 0.03, -0.06, 0.06, -0.1, 0.1];
/** A skew of one whole row aligns the columns too, so the search prefers small slopes. */
const SLOPE_PENALTY = 2;
/** A total always has its amount beside it, which a skew of one whole row takes from the last one. */
const TOTAL_LABEL_PATTERN = /total|balance|change/i;
const TOTAL_PAIR_WEIGHT = 3;
/** These are fractions of the text height. */
const MAX_ROW_OFFSET = 0.55;
const ALIGNMENT_TOLERANCE = 0.3;
const MAX_HORIZONTAL_OVERLAP = 0.5;
const ANGLE_WINDOW_RADIUS = 4;

function toBox({ text, corners }: TextFragment): Box[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return [];
  if (text.trim() === '') return [];
  const deltaX = (topRight.x + bottomRight.x - topLeft.x - bottomLeft.x) / 2;
  const deltaY = (topRight.y + bottomRight.y - topLeft.y - bottomLeft.y) / 2;
  return [
    {
      text: text.trim(),
      x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
      y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
      width: Math.hypot(deltaX, deltaY),
      height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
      angle: Math.atan2(deltaY, deltaX),
    },
  ];
}

/** Weights by squared width, because the corners of short text give a noisy angle. */
function calculateMeanAngle(boxes: readonly Box[]): number {
  let sumX = 0;
  let sumY = 0;
  for (const { width, angle } of boxes) {
    sumX += width ** 2 * Math.cos(angle);
    sumY += width ** 2 * Math.sin(angle);
  }
  return Math.atan2(sumY, sumX);
}

/** Returns the boxes rotated so that the text runs left to right, sorted top to bottom. */
function removeRotation(boxes: readonly Box[]): Box[] {
  const angle = calculateMeanAngle(boxes);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return boxes
    .map(box => ({
      ...box,
      x: box.x * cosine + box.y * sine,
      y: box.y * cosine - box.x * sine,
      angle: box.angle - angle,
    }))
    .sort((upper, lower) => upper.y - lower.y || upper.x - lower.x);
}

function areSideBySide(first: Box, second: Box, textHeight: number): boolean {
  const overlap =
    (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  return (
    overlap <
    Math.min(
      textHeight * MAX_HORIZONTAL_OVERLAP,
      first.width / 2,
      second.width / 2,
    )
  );
}

function findPairs(boxes: readonly Box[], textHeight: number): Pair[] {
  const columns = boxes.map(box => box.x);
  const maxRise =
    (Math.max(...columns) - Math.min(...columns)) * MAX_SLOPE + textHeight;
  const top = boxes[0]?.y ?? 0;
  const textExtent = (boxes.at(-1)?.y ?? 0) - top + textHeight;
  const pairs: Pair[] = [];
  boxes.forEach((upper, upperIndex) => {
    // Perspective and curled paper turn the text along the receipt.
    const localSlope = Math.tan(
      calculateMeanAngle(
        boxes.slice(
          Math.max(0, upperIndex - ANGLE_WINDOW_RADIUS),
          upperIndex + ANGLE_WINDOW_RADIUS + 1,
        ),
      ),
    );
    for (let index = upperIndex + 1; index < boxes.length; index++) {
      const lower = boxes[index];
      if (!lower || lower.y - upper.y > maxRise) break;
      if (!areSideBySide(upper, lower, textHeight)) continue;
      const direction = Math.sign(lower.x - upper.x);
      const distance = Math.abs(lower.x - upper.x);
      const [left, right] = direction > 0 ? [upper, lower] : [lower, upper];
      pairs.push({
        left,
        right,
        weight: TOTAL_LABEL_PATTERN.test(left.text) ? TOTAL_PAIR_WEIGHT : 1,
        distance,
        offset: (lower.y - upper.y) * direction - localSlope * distance,
        position: (upper.y - top) / textExtent - 0.5,
      });
    }
  });
  return pairs;
}

function calculateError(
  { offset, distance, position }: Pair,
  skew: Skew,
): number {
  return Math.abs(offset - (skew.slope + skew.drift * position) * distance);
}

/** Returns the skew that aligns the most pairs. It finds what upright bounding boxes hide. */
function findResidualSkew(pairs: readonly Pair[], textHeight: number): Skew {
  const tolerance = textHeight * ALIGNMENT_TOLERANCE;
  let best = { slope: 0, drift: 0, score: 0 };
  for (const drift of DRIFT_CANDIDATES) {
    for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += SLOPE_STEP) {
      const skew = { slope, drift };
      let alignment = 0;
      for (const pair of pairs) {
        const error = calculateError(pair, skew) / tolerance;
        if (error < 1) alignment += pair.weight * (1 - error * error);
      }
      const steepness = Math.abs(slope) + Math.abs(drift) / 4;
      const score = alignment * (1 - SLOPE_PENALTY * steepness);
      if (score > best.score) best = { slope, drift, score };
    }
  }
  return best;
}

/** Rebuilds the printed rows, top to bottom, each with its fragments joined left to right. */
export function groupTextRows(fragments: readonly TextFragment[]): string[] {
  const boxes = removeRotation(fragments.flatMap(toBox));
  const heights = boxes.map(box => box.height).sort((a, b) => a - b);
  const textHeight = heights[Math.floor(heights.length / 2)] ?? 0;
  const pairs = findPairs(boxes, textHeight);
  const skew = findResidualSkew(pairs, textHeight);

  const links = pairs
    .map(pair => ({
      ...pair,
      error: calculateError(pair, skew),
    }))
    .filter(({ error }) => error <= textHeight * MAX_ROW_OFFSET)
    .sort((first, second) => first.error - second.error);
  const rowsByBox = new Map(boxes.map(box => [box, [box]]));
  for (const { left, right } of links) {
    const leftRow = rowsByBox.get(left) ?? [];
    const rightRow = rowsByBox.get(right) ?? [];
    const canJoin = leftRow.every(leftBox =>
      rightRow.every(rightBox => areSideBySide(leftBox, rightBox, textHeight)),
    );
    if (leftRow === rightRow || !canJoin) continue;
    leftRow.push(...rightRow);
    for (const box of rightRow) rowsByBox.set(box, leftRow);
  }

  const getRowY = (row: readonly Box[]) =>
    row.reduce((sum, box) => sum + box.y - skew.slope * box.x, 0) / row.length;
  return [...new Set(rowsByBox.values())]
    .sort((upper, lower) => getRowY(upper) - getRowY(lower))
    .map(row =>
      row
        .sort((left, right) => left.x - right.x)
        .map(box => box.text)
        .join(' '),
    );
}
