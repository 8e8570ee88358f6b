import { normalizeText } from '../common/text';

/** One printed unit equals `factor` of the app's `unit`. */
export type PackUnit = { unit: string; factor: number };

/** Rows of unit, factor and spellings. Gallons and quarts are US; pints are omitted because both sizes are on sale. */
const UNIT_SPELLINGS: [string, number, string][] = [
  ['g', 1, 'g ge gr grs gm gms grm gram grams gramm gramme grammes grammi'],
  ['g', 1, 'gramo gramos grama gramas г гр грамм γρ 克 公克 غ غرام جم جرام'],
  ['g', 1, 'גרם กรัม グラム'],
  ['kg', 1, 'kg kge kgs kilo kilos kilogram kilograms kilogramm kilogramme'],
  ['kg', 1, 'kilogrammes kilogramos кг 千克 公斤 كغ كجم'],
  ['oz', 1, 'oz ozs onz ounce ounces onza onzas'],
  ['lb', 1, 'lb lbs pound pounds libra libras'],
  ['ml', 1, 'ml mle mls cc cm3 millilitre millilitres milliliter milliliters'],
  ['ml', 1, 'mililitros мл 毫升 مل มล'],
  ['ml', 10, 'cl cle centilitre centilitres'],
  ['ml', 100, 'dl decilitre decilitres'],
  ['L', 1, 'l lt lts ltr ltrs litre litres liter liters litro litros litri'],
  ['L', 1, 'л литр 升 公升 لتر'],
  ['fl oz', 1, 'floz oza'],
  ['fl oz', 32, 'qt qts quart quarts'],
  ['fl oz', 128, 'gal gallon gallons'],
  ['piece', 1, 'piece pieces pc pcs pce pces ct count pk pack unit units'],
  ['piece', 1, 'un und unid uds unidad unidade unidades unite unites piezas'],
  ['piece', 1, 'pz pzas pezzi stk stuck stuks szt ks db kpl шт 个 個'],
  ['piece', 1, 'egg eggs oeufs œufs eier huevos uova ovos'],
  ['piece', 1, 'tablet tablets tabs caplets capsule capsules softgels gummies'],
  ['piece', 1, 'comprimes comprimidos capsulas gelules tabletas tabletten'],
  ['piece', 1, 'kapseln compresse таблеток капсул'],
  ['piece', 1, 'sachet sachets stick sticks teabags pods wipes sheets pads'],
  ['piece', 1, 'nappies diapers slices pouches'],
  ['piece', 12, 'dozen doz'],
  ['bag', 1, 'bag bags'],
  ['bar', 1, 'bar bars'],
  ['bottle', 1, 'bottle bottles bouteille bouteilles'],
  ['box', 1, 'box boxes'],
  ['can', 1, 'can cans tin tins'],
  ['jar', 1, 'jar jars'],
  ['pack', 1, 'packs packet packets'],
  ['roll', 1, 'roll rolls rouleaux rollen rollos rotoli'],
];

const PACK_UNITS = new Map<string, PackUnit>(
  UNIT_SPELLINGS.flatMap(([unit, factor, spellings]) =>
    normalizeText(spellings)
      .split(' ')
      .map(spelling => [spelling, { unit, factor }] as const),
  ),
);

/** `word` must be in the form that `normalizeText` returns. */
export function findPackUnit(word: string): PackUnit | undefined {
  return PACK_UNITS.get(word);
}
