/**
 * Each value lists alternatives, separated by commas. An export writes the
 * first. The English headings are in `../columns.ts`.
 */
export const ENGLISH_WORDS = {
  monthNames: [
    'january',
    'february',
    'march',
    'april',
    'may',
    'june',
    'july',
    'august',
    'september',
    'october',
    'november',
    'december',
  ],
  cells: {
    yes: 'Yes, y, true, 1, x, ✓, ✔',
    no: 'No, n, false, 0',
    /** What a spreadsheet application converts to a Boolean. */
    truthValue: 'true, false',
    food: 'Food, foods',
    supply: 'Supply, supplies, non-food, nonfood, non-foods, household',
    weekly: 'Weekly, 1, week, 1 week, every week, once a week',
    fortnightly: `Every 2 weeks, 2, fortnightly, fortnight, biweekly,
      bi-weekly, 2 weeks, every two weeks, every other week`,
    monthly: `Monthly, 4, month, 1 month, every month, once a month,
      4 weeks, every 4 weeks`,
    /** A shelf life or a date that never ends. */
    noLimit: 'None, never, indefinite, indefinitely, unlimited',
    longTerm: `long term, longterm, long term storage,
      long term food storage, lts`,
    rotating: 'rotating, rotation, short term, everyday, fresh',
    /** Tells canned stock from a fresh item of the same name: `Tomatoes (canned)`. */
    canned: 'canned',
    /** As in `350 kcal per 100 g`. */
    per: 'per',
    /** As in `4 buckets of 25 lb`. */
    of: 'of',
    /** As in the heading `Weight in kg`. */
    in: 'in',
    /** After a size or a price. */
    each: 'each, ea',
    days: 'day, days, d',
    weeks: 'week, weeks, w, wk, wks',
    months: 'month, months, m, mo, mos, mth, mths',
    years: 'year, years, y, yr, yrs',
    /** Words within a date that carry no value. */
    dateFiller: 'of',
    energyUnit: 'kcal, kcals, cal, cals, calorie, calories',
    /** What a calorie figure is for. */
    perUnit: 'unit',
    perContainer: 'container, each, item',
    perPack: 'pack, package',
    perServing: 'serving, serve, srv, portion',
    /** The label of a row or a column that sums others. */
    total: `total, totals, grand total, subtotal, subtotals,
      sub total, sum, totale`,
    /** What a total row may say that it sums, as in `Total value`. */
    totalSubject: `items, value, cost, weight, quantity, stock, calories,
      cans, pounds, lbs`,
    /** Headings whose meaning depends on the other columns, or on their values. */
    countHeading: 'count, qty, quantity',
    amountHeading: 'amount, amt',
    weightHeading: 'weight, wt',
    typeHeading: 'type, kind',
    /** Words of a heading that make a weight that of one container. */
    netWeight: 'each, net',
    /** Starts the heading of the stock outside full cases: `Loose cans`. */
    loose: 'loose, single, singles, individual, extra',
    /** Endings of a heading that mark the stock held, as opposed to a goal: `Amount I have`. */
    heldStock: 'i have, we have, have, on hand, in stock, stored',
    /** Values of a location cell that name an area of the app, not a location. */
    pantryArea: 'pantry, in use',
    reserveArea: 'reserve, stockpile, storage, food storage, deep pantry',
    /** Locations that hold the food in use. */
    pantryLocation: `kitchen, cupboard, fridge, refrigerator,
      kitchen cupboard, kitchen pantry`,
    /** Rooms and furniture. A text that ends in one, before any number, names a location. */
    location: `basement, cellar, garage, attic, loft, shed, closet,
      cupboard, cabinet, shelf, shelves, room, bedroom, bathroom, kitchen,
      larder, hallway, stairs, freezer, fridge, refrigerator, upstairs,
      downstairs, storeroom, cabin`,
    freezer: 'freezer, freezers, deep freeze, frozen',
    /** Groups of goods that are not built-in categories and are not items either. */
    group: `fruits, vegetables, veggies, meats, protein, proteins,
      fats, sugars, sweeteners, spices, condiments, staples, dry goods,
      dried goods, soups, breakfast, breakfasts, lunch, lunches, dinner,
      dinners, meals, sides, desserts, treats, comfort foods, freeze dried,
      dehydrated, food, foods, supplies, non-food, nonfood, first aid,
      laundry, misc, miscellaneous, buckets, #10 cans`,
    /** Words that tell the kind of any category that contains them. The first of these three lists that matches decides. */
    nonFoodHint: `non-food, nonfood, non-foods, not food, non-edible,
      inedible, pet, pets, dog, cat, animal`,
    foodHint: 'food, foods, baking, cooking, breakfast, snack, snacks',
    supplyHint: `supply, supplies, household, cleaning, cleaners,
      laundry, paper, disposables, first aid, medical, medicine, medicines,
      medication, medications, pharmacy, vitamins, health, hygiene,
      toiletries, bathroom, personal care, beauty, dental, feminine,
      sanitation, soap, soaps, detergent, detergents, batteries, tools,
      hardware, equipment, gear, fuel, lighting, diapers`,
    /** Sheet names that say nothing about where the stock is. A trailing number is ignored. */
    genericSheet: `Items, sheet, table, foglio, blad, data, export,
      inventory, list, master, master list, main, all, stock, food storage,
      food inventory`,
    /** Words in the name of a sheet whose rows are not stock. */
    nonStockSheet: `shopping, to buy, wish list, wishlist, summary, totals,
      goals, used, log, recipes, menu, calculator, archive, old, template,
      instructions`,
  },
};
