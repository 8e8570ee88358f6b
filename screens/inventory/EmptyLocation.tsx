import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';

type EmptyLocationProps = { isSearching: boolean; onShowAll: () => void };

export function EmptyLocation({ isSearching, onShowAll }: EmptyLocationProps) {
  return (
    <View className="px-gutter">
      <EmptyView
        illustration={null}
        title={isSearching ? 'Nothing by that name here' : 'Nothing here'}
        text={
          isSearching
            ? 'It may be kept somewhere else.'
            : 'To change where stock is kept, open its item and tap a batch.'
        }
      >
        <Button
          label="Look everywhere"
          variant="secondary"
          onPress={onShowAll}
        />
      </EmptyView>
    </View>
  );
}
