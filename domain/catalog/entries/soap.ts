import type { CatalogSection } from '../types';

export const SOAP: CatalogSection = {
  kind: 'supply',
  category: 'Soap',
  defaults: { icon: 'bubbles', buyEvery: 4 },
  entries: [
    {
      name: 'Bar soap',
      aliases: 'soap, soap bars, bath soap',
      pack: [4, 'bar'],
      weeklyUse: 0.25,
    },
    {
      name: 'Hand soap',
      aliases: 'hand wash, handwash, liquid soap',
      icon: 'soap-dispenser-droplet',
      pack: [500, 'ml'],
      usPack: [12, 'fl oz'],
      weeklyUse: 30,
    },
    {
      name: 'Body wash',
      aliases: 'shower gel, bodywash',
      icon: 'shower-head',
      pack: [500, 'ml'],
      usPack: [18, 'fl oz'],
      weeklyUse: 50,
    },
    {
      name: 'Face wash',
      aliases: 'facial cleanser, facial wash',
      icon: 'tube-lotion',
      pack: [1, 'tube'],
      weeklyUse: 0.08,
      usageBasis: 'adult',
    },
    {
      name: 'Hand sanitiser',
      aliases: 'hand sanitizer, hand gel',
      icon: 'hand',
      pack: [250, 'ml'],
      usPack: [8, 'fl oz'],
      weeklyUse: 8,
    },
    {
      name: 'Bubble bath',
      aliases: 'bath foam, bath soak',
      icon: 'bath',
      pack: [1, 'bottle'],
      weeklyUse: 0.15,
      usageBasis: 'household',
    },
  ],
};
