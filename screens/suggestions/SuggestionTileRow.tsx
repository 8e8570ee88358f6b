import { View } from 'react-native';
import type { Suggestion } from '../../domain/catalog/suggestions';
import { SuggestionTile } from './SuggestionTile';
import type { SuggestionSelection } from './useSuggestionSelection';

type SuggestionTileRowProps = {
  suggestions: readonly Suggestion[];
  columnCount: number;
  selection: SuggestionSelection;
};

export function SuggestionTileRow({
  suggestions,
  columnCount,
  selection: { trackedKeys, selectedKeys, setSelected },
}: SuggestionTileRowProps) {
  return (
    <View className="-mx-1 flex-row pt-2">
      {suggestions.map((suggestion, columnIndex) => (
        // A key by column lets a recycled row reuse its tiles.
        <View
          key={columnIndex}
          className="px-1"
          style={{ width: `${100 / columnCount}%` }}
        >
          <SuggestionTile
            suggestion={suggestion}
            isTracked={trackedKeys.has(suggestion.key)}
            isSelected={selectedKeys.has(suggestion.key)}
            horizontal={columnCount === 1}
            onChange={setSelected}
          />
        </View>
      ))}
    </View>
  );
}
