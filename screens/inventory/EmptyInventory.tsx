import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import type { ItemKind } from '../../domain/items/categories';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { KIND_TEXT } from './kindText';

export function EmptyInventory({ kind }: { kind: ItemKind }) {
  const navigation = useAppNavigation();
  const { emptyTitle, emptyText } = KIND_TEXT[kind];
  return (
    <EmptyView title={emptyTitle} text={emptyText}>
      <Button
        label="Add item"
        icon={Plus}
        onPress={() => navigation.navigate('ItemEditor', { kind })}
      />
      <Button
        label="Browse suggestions"
        variant="secondary"
        onPress={() => navigation.navigate('Suggestions', { kind })}
      />
    </EmptyView>
  );
}
