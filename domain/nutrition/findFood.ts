import { toStems } from '../receipt/lexicon';
import { tokenizeText } from '../receipt/tokenizeText';
import {
  findExactFood,
  type FoodMatch,
  findTableFood,
  isGenericMatch,
  namesProduct,
  recognizeFood,
} from './recognizeFood';
import { type Food, isPerishable, isProduce } from './table/foodTable';

const LIST_SEPARATOR =
  / (?:and\/or|or|and|&|\+) |(?<=[a-z]{3}) *\/ *(?=[a-z]{3})/;
const AND_SEPARATOR = / (?:and|&|\+) /;
const BRACKETS_PATTERN = /[([]([^)\]]*)[)\]]?/g;
const NOTE_SEPARATOR = /[,;:?!]| [-–—]|[-–—] /;

function selectLeastEnergy(matches: readonly FoodMatch[]) {
  const getKcal = ({ food }: FoodMatch) =>
    (food.otherForms.get('canned') ?? food.defaultForm).per100Grams.kcal;
  const sorted = [...matches].sort(
    (left, right) => getKcal(left) - getKcal(right),
  );
  // A herb or spice in a list seasons the other foods.
  return sorted.find(match => getKcal(match) > 0) ?? sorted[0];
}

/** True for the ingredients of "pork and leek dumplings", which describe the last word of `lastPart`. */
function isFlavorOf(flavor: Food, dish: Food, lastPart: string): boolean {
  const isIngredient =
    isPerishable(flavor) ||
    flavor.group === 'legume' ||
    flavor.defaultForm.per100Grams.kcal === 0;
  return (
    isIngredient && flavor.group !== dish.group && lastPart.trim().includes(' ')
  );
}

/** True when the name that matched spans an "and" of `text`: "Del Monte peas and carrots". */
function isJoinedName(match: FoodMatch | undefined, text: string): boolean {
  const words = match?.words ?? [];
  const hasMatchedWord = (part: string) =>
    toStems(tokenizeText(part)).some(stem => words.includes(stem));
  return text.split(AND_SEPARATOR).filter(hasMatchedWord).length > 1;
}

/** "Sugar or honey" is a list, which counts as its food with the least energy. "Pork and beans" is one food. */
function recognizeList(text: string): FoodMatch | undefined {
  const parts = text.split(LIST_SEPARATOR);
  const wholeMatch = recognizeFood(text);
  if (parts.length === 1 || isJoinedName(wholeMatch, text)) return wholeMatch;
  const matches = parts.flatMap(part => recognizeFood(part) ?? []);
  const [first] = matches;
  const last = matches.at(-1);
  const isOneFood =
    !first ||
    !last ||
    matches.length < parts.length ||
    isFlavorOf(first.food, last.food, parts.at(-1) ?? '');
  return isOneFood ? wholeMatch : selectLeastEnergy(matches);
}

function splitNotes(text: string): string[] {
  return text.split(NOTE_SEPARATOR).filter(part => /[a-z]/.test(part));
}

/** Returns the food whose name a note completes: "Flour, bread" is bread flour. */
function findCompletedName(
  lead: string,
  leadMatch: FoodMatch,
  notes: readonly string[],
): FoodMatch | undefined {
  const isCompletion = ({ words }: FoodMatch) =>
    words.length > leadMatch.words.length &&
    leadMatch.words.every(word => words.includes(word));
  const completions = notes
    .flatMap(note => [
      findExactFood(`${lead} ${note}`) ?? [],
      recognizeFood(`${note} ${lead}`) ?? [],
    ])
    .flat()
    .filter(isCompletion);
  // "Juice, apple" is apple juice, although the table also lists "juice apples".
  return completions.find(({ food }) => !isProduce(food)) ?? completions[0];
}

/** The text before the first comma names the food. What follows it, or stands in brackets, can only specify that. */
export function findFood(text: string): Food | undefined {
  const tableFood = findTableFood(text.trim());
  if (tableFood) return tableFood;

  const [lead = '', ...listedNotes] = splitNotes(
    text.replace(BRACKETS_PATTERN, ' '),
  );
  const bracketedNotes = [...text.matchAll(BRACKETS_PATTERN)].flatMap(
    ([, note = '']) => splitNotes(note),
  );
  const notes = [...listedNotes, ...bracketedNotes];
  const recognizeAll = (parts: string[]) =>
    parts.flatMap(part => recognizeList(part) ?? []);

  const leadMatch = recognizeList(lead);
  if (!leadMatch) {
    // The lead may be half of a name, as in "Mixes (pancake)", or an unknown word, as in "Pyaz (onion)".
    const noteMatches = namesProduct(lead)
      ? []
      : notes.flatMap(note => findExactFood(note) ?? []);
    const joinedMatches = recognizeAll(notes.map(note => `${note} ${lead}`));
    return selectLeastEnergy([...joinedMatches, ...noteMatches])?.food;
  }
  const completedMatch = findCompletedName(lead, leadMatch, notes);
  if (completedMatch) return completedMatch.food;
  if (isGenericMatch(leadMatch)) {
    return (selectLeastEnergy(recognizeAll(notes)) ?? leadMatch).food;
  }
  // "Strawberry, jam" names the flavour first.
  const [preserve] = isProduce(leadMatch.food)
    ? recognizeAll(listedNotes.map(note => `${lead} ${note}`))
    : [];
  return preserve?.food.group === 'packaged' ? preserve.food : leadMatch.food;
}
