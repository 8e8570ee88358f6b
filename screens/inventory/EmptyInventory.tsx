import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import type { ItemKind } from '../../domain/items/categories';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLivesAlone } from '../../store/selectors/records';
import { getKindText } from './kindText';

export function EmptyInventory({ kind }: { kind: ItemKind }) {
  const navigation = useAppNavigation();
  const { emptyTitle, emptyText } = getKindText()[kind];
  const livesAlone = useAppSelector(selectLivesAlone);
  const title =
    kind === 'food' && livesAlone ? t`Add foods you eat` : emptyTitle;
  return (
    <EmptyView title={title} text={emptyText}>
      <Button
        label={t`Add item`}
        icon={Plus}
        onPress={() => navigation.navigate('ItemEditor', { kind })}
      />
      <Button
        label={t`Browse suggestions`}
        variant="secondary"
        onPress={() => navigation.navigate('Suggestions', { kind })}
      />
    </EmptyView>
  );
}
