import type { ItemKind } from '../../domain/categories';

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
    emptyTitle: 'Add the supplies you rely on',
    emptyText:
      'Soap, medicine, toilet paper, pet food. They build up just as your food does.',
  },
} satisfies Record<ItemKind, Record<string, string>>;
