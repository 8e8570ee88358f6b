import type { ItemKind } from '../../domain/items/categories';

export const KIND_TEXT = {
  food: {
    title: 'Food',
    noun: 'food',
    searchLabel: 'Search food',
    addLabel: 'Add food',
    emptyTitle: 'Add foods your family eats',
    emptyText:
      'Start with five or six staples. We’ll work out what to buy each week.',
  },
  supply: {
    title: 'Supplies',
    noun: 'supply',
    searchLabel: 'Search supplies',
    addLabel: 'Add supplies',
    emptyTitle: 'Add everyday supplies',
    emptyText:
      'Soap, medicine and toilet paper build up just as your food does.',
  },
} satisfies Record<ItemKind, Record<string, string>>;
