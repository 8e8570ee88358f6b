import type { CatalogSection } from '../types';

export const PULSES: CatalogSection = {
  kind: 'food',
  category: 'Pulses',
  defaults: { icon: 'bean', buyEvery: 4 },
  entries: [
    {
      name: 'Lentils',
      aliases:
        'red lentils, green lentils, brown lentils, puy lentils, dried lentils, dal, dhal',
      pack: [500, 'g'],
      usPack: [1, 'lb'],
      weeklyUse: 60,
      buyEvery: 2,
      shelfLifeMonths: 12,
    },
    {
      name: 'Dried beans',
      aliases:
        'dry beans, dried black beans, dried pinto beans, dried kidney beans, dried white beans',
      pack: [1, 'kg'],
      usPack: [2, 'lb'],
      weeklyUse: 0.1,
      shelfLifeMonths: 24,
    },
    {
      name: 'Dried chickpeas',
      aliases: 'dried garbanzo beans, chana',
      pack: [500, 'g'],
      usPack: [1, 'lb'],
      weeklyUse: 40,
      shelfLifeMonths: 24,
    },
    {
      name: 'Split peas',
      aliases: 'yellow split peas, green split peas, dried peas',
      pack: [500, 'g'],
      usPack: [1, 'lb'],
      weeklyUse: 30,
      shelfLifeMonths: 12,
    },
    {
      name: 'Mung beans',
      aliases: 'moong, green gram',
      pack: [500, 'g'],
      usPack: [1, 'lb'],
      weeklyUse: 25,
      shelfLifeMonths: 12,
    },
    {
      name: 'Soya mince',
      aliases: 'textured vegetable protein, textured soy protein, tvp',
      pack: [300, 'g'],
      usPack: [12, 'oz'],
      weeklyUse: 25,
      shelfLifeMonths: 24,
    },
    {
      name: 'Tofu',
      aliases: 'bean curd, firm tofu, silken tofu',
      icon: 'cuboid',
      pack: [400, 'g'],
      usPack: [14, 'oz'],
      weeklyUse: 100,
      buyEvery: 1,
      keepsReserve: false,
      shelfLifeDays: 7,
    },
  ],
};
