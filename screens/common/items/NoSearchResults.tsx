import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import type { ItemKind } from '../../../domain/items/categories';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type NoSearchResultsProps = { kind: ItemKind; query: string };

export function NoSearchResults({ kind, query }: NoSearchResultsProps) {
  const navigation = useAppNavigation();
  const name = query.trim().replace(/^./, letter => letter.toUpperCase());
  return (
    <View className="px-gutter">
      <EmptyView
        illustration={null}
        title={t`Nothing by that name`}
        text={t`Try a shorter word, or add it now.`}
      >
        <Button
          label={t`Add “${name}”`}
          icon={Plus}
          onPress={() =>
            navigation.navigate('ItemEditor', { kind, prefill: { name } })
          }
        />
      </EmptyView>
    </View>
  );
}
