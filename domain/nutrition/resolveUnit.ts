import { memoizeByString } from '../common/memoize';
import { normalizeText } from '../common/text';
import { findKnownUnit, toUnitIdentifier } from '../units/unitNames';
import { isMeasuredUnit } from '../units/units';
import {
  countSizesInCase,
  fitsContainer,
  NUMBER_TEN_CAN,
  NUMBER_TEN_CANS_PER_CASE,
  SNACK_CUP,
} from './containerSizes';
import type { IdentifiedFood } from './identifyFood';
import { type Packaging, parsePackaging } from './parsePackaging';
import { isProduce } from './table/foodTable';

/** A unit with what is stated about its contents. */
export type UnitContents = Omit<Packaging, 'container' | 'isCase'> & {
  /** A measure, a container or a portion. */
  unit: string;
  /** How many of `unit` the item's unit holds: 6 for a case of #10 cans. */
  containerCount: number;
  /** A size in the name is that of several pieces, as in "Bagels 20 oz". "Potatoes 5 lb" is counted by the bag instead. */
  namesSeveralPieces: boolean;
  isMiniature: boolean;
};

/** Units that are one part of what a stated size describes. */
export const PORTION_UNITS = [
  SNACK_CUP,
  'piece',
  'bar',
  'slice',
  'stick',
  'roll',
  'sheet',
  'wedge',
];
/** Units without a container that are sold singly, so that a stated size is their own. */
const WHOLE_UNITS = [
  'loaf',
  'block',
  'tube',
  'log',
  'ring',
  'chub',
  'pot',
  'tray',
];

/** The net weights of cans of fruit and vegetables, from the standard can to No. 2.5. */
const PRODUCE_CAN_OUNCES = { min: 14, max: 29 };
const UNITS_BY_SPELLING = new Map([
  ['#', 'lb'],
  ['c', 'cup'],
  ['doz', 'dozen'],
  ['dz', 'dozen'],
  ['nos', 'piece'],
  ['birds', 'piece'],
  ['rashers', 'slice'],
  ['brick', 'block'],
  ['bricks', 'block'],
  ['bu', 'bushel'],
  ['triangles', 'wedge'],
]);
const NAMED_PORTION_PATTERN = /\b(stick|stalk|link|slice|block)s?\W*$/;
const PLURAL_PATTERN = /[^s]s[^a-z]*$/;
const SIZE_TAIL_PATTERN = /(?<=[a-z] ?)[,(\d].*/;
const SIZE_WORD_PATTERN =
  /\b(small|sm|mini|medium|med|large|lg|big|whole|full)( |$)/;

/** True for "Peaches 15 oz", which is a can and not one peach. */
function isProduceCan(
  { food, form }: IdentifiedFood,
  size: Packaging['size'],
): boolean {
  return (
    isProduce(food) &&
    food.otherForms.get('canned')?.gramsByUnit.has('can') === true &&
    form !== 'frozen' &&
    form !== 'fresh' &&
    size?.unit === 'oz' &&
    size.amount >= PRODUCE_CAN_OUNCES.min &&
    size.amount <= PRODUCE_CAN_OUNCES.max
  );
}

const toUnit = memoizeByString(text => {
  const spelling =
    text.replace(SIZE_WORD_PATTERN, '').replace(/\.$|'s$/, '') || 'piece';
  return UNITS_BY_SPELLING.get(spelling) ?? toUnitIdentifier(spelling);
});

/** Bananas that are counted in "bananas" are counted in pieces. */
function readUnit(unitText: string, productText: string): string {
  const unit = toUnit(unitText);
  if (isMeasuredUnit(unit) || findKnownUnit(unit)) return unit;
  const lastWord = productText.trim().split(' ').at(-1) ?? '';
  return toUnitIdentifier(lastWord) === unit ? 'piece' : unit;
}

/** Returns the unit that `text` states, without regard to the name's packaging. */
function readStatedUnit(text: string, productText: string): string {
  const { container, size, partCount } = parsePackaging(text);
  if (container) return container;
  if (partCount) return 'pack';
  return size ? 'container' : readUnit(text, productText);
}

/** Returns `statedUnit`, or the name's container when that is more specific. */
function selectUnit(
  statedUnit: string,
  { container, size }: Packaging,
  identified: IdentifiedFood,
): string {
  const namedContainer =
    identified.container ??
    (isProduceCan(identified, size ?? identified.size) ? 'can' : null) ??
    NAMED_PORTION_PATTERN.exec(identified.productText)?.[1];
  const isUnspecific =
    statedUnit === 'piece' ||
    (size !== null && container === null) ||
    (namedContainer === NUMBER_TEN_CAN && ['can', 'case'].includes(statedUnit));
  return isUnspecific ? (namedContainer ?? statedUnit) : statedUnit;
}

/** Returns the name's size, unless it is a total: "Wheat 300 lb" is not the size of a bucket. */
function findNamedSize({ container, size }: Packaging, unit: string) {
  // "Honey 60 lb can" states an unusual can, whereas a #10 can has one volume.
  const isSizeOfUnit = container === unit && unit !== NUMBER_TEN_CAN;
  return size && (isSizeOfUnit || fitsContainer(size, unit)) ? size : null;
}

/** Reads a unit such as "kg", "Cans" or "25 lb bag". The name's packaging supplies what the unit leaves open. */
export function resolveUnit(
  unitText: string,
  identified: IdentifiedFood,
): UnitContents {
  const text = normalizeText(unitText);
  const packaging = parsePackaging(text);
  const statedUnit = readStatedUnit(text, identified.productText);
  const unit = selectUnit(statedUnit, packaging, identified);
  const partCount = packaging.partCount ?? identified.partCount;
  const isCase = (statedUnit === 'piece' ? identified : packaging).isCase;
  // A size in the name can describe a bag or a bar, but not a cup or a serving.
  const takesNamedSize =
    packaging.container !== null ||
    [...PORTION_UNITS, ...WHOLE_UNITS].includes(statedUnit);
  const size =
    packaging.size ?? (takesNamedSize ? findNamedSize(identified, unit) : null);
  const canCount = partCount ?? NUMBER_TEN_CANS_PER_CASE;
  const caseFactor = size ? countSizesInCase(size, canCount) : canCount;
  return {
    unit,
    containerCount: isCase && unit === NUMBER_TEN_CAN ? caseFactor : 1,
    size,
    partCount,
    sizeClass: packaging.sizeClass ?? identified.sizeClass,
    isPartlyFilled:
      packaging.isPartlyFilled ||
      (identified.isPartlyFilled && !isMeasuredUnit(unit)),
    namesSeveralPieces:
      !isProduce(identified.food) &&
      PLURAL_PATTERN.test(
        identified.productText.replace(SIZE_TAIL_PATTERN, ''),
      ),
    isMiniature: identified.isMiniature,
  };
}
