import { plural, t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { ItemKind } from '../../domain/items/categories';
import { type ItemEntry, sortInventory } from '../../domain/items/inventory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinCaptions } from '../../i18n/lists';
import {
  selectActiveItems,
  selectHousehold,
  selectPreferences,
} from '../../store/selectors/records';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { EmptyInventory } from './EmptyInventory';
import { InventoryList } from './InventoryList';
import { ItemOrderButton } from './ItemOrderButton';
import { getKindText } from './kindText';

function describeCounts(entries: readonly ItemEntry[], kind: ItemKind): string {
  if (entries.length === 0) return t`Nothing here yet`;
  const countText =
    kind === 'food'
      ? plural(
          { itemCount: entries.length },
          { one: '# food', other: '# foods' },
        )
      : plural(
          { itemCount: entries.length },
          { one: '# supply', other: '# supplies' },
        );
  const atGoalCount = entries.filter(entry => entry.coverage === 1).length;
  return joinCaptions([
    countText,
    atGoalCount > 0 &&
      plural(atGoalCount, { one: '# at goal', other: '# at goal' }),
  ]);
}

export function InventoryScreen({ kind }: { kind: ItemKind }) {
  const navigation = useAppNavigation();
  const items = useFocusedSelector(selectActiveItems);
  const household = useAppSelector(selectHousehold);
  const { itemOrder } = useAppSelector(selectPreferences);
  const sortedEntries = useMemo(() => {
    const itemsOfKind = items.filter(item => item.kind === kind);
    return sortInventory(itemsOfKind, household, itemOrder);
  }, [items, kind, household, itemOrder]);
  const isEmpty = sortedEntries.length === 0;
  const { title, addLabel } = getKindText()[kind];

  return (
    <TabScreen
      scrollable={isEmpty}
      header={
        <TabHeader
          title={title}
          caption={describeCounts(sortedEntries, kind)}
          actions={
            <>
              {!isEmpty && <ItemOrderButton order={itemOrder} />}
              <IconButton
                icon={Plus}
                label={addLabel}
                variant="primary"
                onPress={() => navigation.navigate('AddItemMenu', { kind })}
              />
            </>
          }
        />
      }
    >
      {isEmpty ? (
        <>
          <ReadOnlyBanner />
          <EmptyInventory kind={kind} />
        </>
      ) : (
        <InventoryList
          kind={kind}
          sortedEntries={sortedEntries}
          order={itemOrder}
        />
      )}
    </TabScreen>
  );
}
