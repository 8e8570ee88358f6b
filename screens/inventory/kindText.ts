import { t } from '@lingui/core/macro';
import type { ItemKind } from '../../domain/items/categories';

export const getKindText = () =>
  ({
    food: {
      title: t`Food`,

      searchLabel: t`Search food`,
      addLabel: t`Add food`,
      emptyTitle: t`Add foods your family eats`,
      emptyText: t`Start with five or six staples. We’ll work out what to buy each week.`,
    },
    supply: {
      title: t`Supplies`,

      searchLabel: t`Search supplies`,
      addLabel: t`Add supplies`,
      emptyTitle: t`Add everyday supplies`,
      emptyText: t`Soap, medicine and toilet paper build up just as your food does.`,
    },
  }) satisfies Record<ItemKind, Record<string, string>>;
