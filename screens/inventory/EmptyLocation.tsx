import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';

type EmptyLocationProps = { isSearching: boolean; onShowAll: () => void };

export function EmptyLocation({ isSearching, onShowAll }: EmptyLocationProps) {
  return (
    <View className="px-gutter">
      <EmptyView
        illustration={null}
        title={isSearching ? t`Nothing by that name here` : t`Nothing here`}
        text={
          isSearching
            ? t`It may be kept somewhere else.`
            : t`To change where stock is kept, open its item and tap a batch.`
        }
      >
        <Button
          label={t`Look everywhere`}
          variant="secondary"
          onPress={onShowAll}
        />
      </EmptyView>
    </View>
  );
}
