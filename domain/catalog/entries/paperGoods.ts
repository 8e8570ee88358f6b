import type { CatalogSection } from '../types';

export const PAPER_GOODS: CatalogSection = {
  kind: 'supply',
  category: 'Paper goods',
  defaults: { icon: 'material-roll', buyEvery: 4 },
  entries: [
    {
      key: 'toilet-paper',
      name: 'Toilet paper',
      aliases:
        'toilet roll, toilet tissue, loo roll, bath tissue, bathroom tissue',
      pack: [12, 'roll'],
      weeklyUse: 1.5,
    },
    {
      key: 'paper-towels',
      name: 'Paper towels',
      aliases: 'kitchen roll, kitchen towel, kitchen paper',
      pack: [4, 'roll'],
      usPack: [6, 'roll'],
      weeklyUse: 0.35,
    },
    {
      key: 'tissues',
      name: 'Tissues',
      aliases: 'facial tissues, kleenex',
      icon: 'package-open',
      pack: [1, 'box'],
      weeklyUse: 0.125,
    },
    {
      key: 'napkins',
      name: 'Napkins',
      aliases: 'serviettes, paper napkins',
      icon: 'layers',
      pack: [100, 'piece'],
      usPack: [200, 'piece'],
      weeklyUse: 5,
    },
    {
      key: 'paper-plates',
      name: 'Paper plates',
      aliases: 'disposable plates',
      icon: 'utensils',
      pack: [50, 'piece'],
      weeklyUse: 1,
    },
    {
      key: 'coffee-filters',
      name: 'Coffee filters',
      aliases: 'filter papers',
      icon: 'coffee',
      pack: [100, 'piece'],
      weeklyUse: 7,
      usageBasis: 'household',
    },
    {
      key: 'baking-paper',
      name: 'Baking paper',
      aliases: 'parchment paper, baking parchment, greaseproof paper',
      icon: 'scroll',
      pack: [1, 'roll'],
      weeklyUse: 0.08,
      usageBasis: 'household',
    },
  ],
};
