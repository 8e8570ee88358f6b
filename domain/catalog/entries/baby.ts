import type { CatalogSection } from '../types';

/**
 * The number of children does not give their ages, so each `weeklyUse` is for one baby.
 * Formula and purees keep no reserve, because a baby outgrows them within months.
 */
export const BABY: CatalogSection = {
  kind: 'supply',
  category: 'Baby',
  defaults: { icon: 'baby', buyEvery: 2, usageBasis: 'household' },
  entries: [
    {
      key: 'diapers',
      name: 'Diapers',
      aliases: 'nappies, pampers, disposable nappies',
      pack: [60, 'piece'],
      usPack: [120, 'piece'],
      weeklyUse: 35,
    },
    {
      key: 'training-pants',
      name: 'Training pants',
      aliases: 'pull ups, nappy pants',
      pack: [30, 'piece'],
      usPack: [40, 'piece'],
      weeklyUse: 21,
    },
    {
      key: 'baby-wipes',
      name: 'Baby wipes',
      aliases: 'wet wipes, nappy wipes',
      icon: 'package-open',
      pack: [1, 'pack'],
      weeklyUse: 1.5,
    },
    {
      key: 'nappy-cream',
      name: 'Nappy cream',
      aliases: 'diaper cream, diaper rash cream, nappy rash cream',
      icon: 'tube-lotion',
      pack: [1, 'tube'],
      weeklyUse: 0.15,
      buyEvery: 4,
    },
    {
      key: 'nappy-bags',
      name: 'Nappy bags',
      aliases: 'nappy sacks, diaper disposal bags',
      icon: 'trash',
      pack: [150, 'piece'],
      weeklyUse: 25,
      buyEvery: 4,
    },
    {
      key: 'baby-formula',
      name: 'Baby formula',
      aliases: 'infant formula, formula, baby milk, follow on milk',
      icon: 'milk',
      pack: [800, 'g'],
      usPack: [20, 'oz'],
      weeklyUse: 800,
      buyEvery: 1,
      keepsReserve: false,
    },
    {
      key: 'baby-food',
      name: 'Baby food',
      aliases: 'baby puree, baby food pouches',
      icon: 'soup',
      pack: [1, 'jar'],
      weeklyUse: 10,
      buyEvery: 1,
      keepsReserve: false,
    },
    {
      key: 'baby-wash',
      name: 'Baby wash',
      aliases: 'baby shampoo, baby bath',
      icon: 'bath',
      pack: [1, 'bottle'],
      weeklyUse: 0.12,
      buyEvery: 4,
    },
  ],
};
