import { normalizeText } from '../common/text';
import { findKnownUnit, toUnitIdentifier } from '../units/unitNames';
import type { IdentifiedFood } from './identifyFood';
import {
  NUMBER_TEN_CAN,
  type Packaging,
  parsePackaging,
} from './parsePackaging';
import { isProduce } from './table/foodTable';
import { PORTION_UNITS, type UnitContents } from './unitWeight';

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
]);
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
    food.otherForms.has('canned') &&
    form !== 'frozen' &&
    form !== 'fresh' &&
    size?.unit === 'oz' &&
    size.amount >= PRODUCE_CAN_OUNCES.min &&
    size.amount <= PRODUCE_CAN_OUNCES.max
  );
}

/** Bananas that are counted in "bananas" are counted in pieces. */
function readUnit(unitText: string, productText: string): string {
  const spelling = unitText.replace(SIZE_WORD_PATTERN, '') || 'piece';
  const unit = UNITS_BY_SPELLING.get(spelling) ?? toUnitIdentifier(spelling);
  const lastWord = productText.trim().split(' ').at(-1) ?? '';
  const isFoodName =
    !findKnownUnit(unit) && toUnitIdentifier(lastWord) === unit;
  return isFoodName ? 'piece' : unit;
}

/** Reads a unit such as "kg", "Cans" or "25 lb bag". The name's packaging supplies what the unit leaves open. */
export function resolveUnit(
  unitText: string,
  identified: IdentifiedFood,
): UnitContents {
  const text = normalizeText(unitText);
  const { container, size, partCount, sizeClass } = parsePackaging(text);
  const namedContainer =
    identified.container ??
    (isProduceCan(identified, size ?? identified.size) ? 'can' : null);
  const statedUnit =
    container ??
    (partCount ? 'pack' : null) ??
    (size ? 'container' : readUnit(text, identified.productText));
  const isReplaced =
    statedUnit === 'piece' ||
    (size !== null && container === null) ||
    (statedUnit === 'can' && namedContainer === NUMBER_TEN_CAN);
  // A size in the name can describe a bag or a bar, but not a cup or a serving.
  const isSized = container !== null || PORTION_UNITS.includes(statedUnit);
  return {
    unit: isReplaced ? (namedContainer ?? statedUnit) : statedUnit,
    size: size ?? (isSized ? identified.size : null),
    isPlural: /[^s]s[^a-z]*$/.test(
      identified.productText.replace(SIZE_TAIL_PATTERN, ''),
    ),
    isMiniature: identified.isMiniature,
    partCount: partCount ?? identified.partCount,
    sizeClass: sizeClass ?? identified.sizeClass,
  };
}
