export const CREDITS = [
  {
    title: 'Open Food Facts',
    caption:
      'Barcode lookups contain information from Open Food Facts, made available under the Open Database License (ODbL).',
    url: 'https://world.openfoodfacts.org',
  },
  {
    title: 'Open Database License',
    caption: 'The terms for using that information.',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    title: 'USDA FSIS FoodKeeper',
    caption: 'Suggested shelf lives. Public domain.',
    url: 'https://www.foodsafety.gov/keep-food-safe/foodkeeper-app',
  },
  {
    title: 'Brigham Young University',
    caption:
      'Long-term shelf lives, as reported by Church News. They are for emergency use of dry food, sealed without oxygen and kept cool.',
    url: 'https://www.thechurchnews.com/2008/1/19/23232160/home-food-storage-lasts-30-years-or-more',
  },
  {
    title: 'USDA National Nutrient Database',
    caption:
      'Calories, protein and fat. Public domain. Putby’s figures are estimates, not dietary advice.',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    title: 'Ready.gov',
    caption: 'Advice on how much water to store.',
    url: 'https://www.ready.gov/water',
  },
  {
    title: 'Fraunces and Plus Jakarta Sans',
    caption: 'Typefaces, under the SIL Open Font License.',
    url: 'https://openfontlicense.org',
  },
  {
    title: 'Lucide',
    caption: 'Icons, under the ISC License.',
    url: 'https://lucide.dev/license',
  },
];
