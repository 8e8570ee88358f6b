import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../components/Checkbox';
import { ItemIcon } from '../../components/ItemIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Suggestion } from '../../domain/catalog/suggestions';
import type { SuggestionSelection } from './useSuggestionSelection';

type SuggestionTileProps = {
  suggestion: Suggestion;
  isTracked: boolean;
  isSelected: boolean;
  /** Puts the icon beside the name, for a tile at full width. */
  horizontal: boolean;
  onChange: SuggestionSelection['setSelected'];
};

export const SuggestionTile = memo(function SuggestionTile({
  suggestion,
  isTracked,
  isSelected,
  horizontal,
  onChange,
}: SuggestionTileProps) {
  const { key, name } = suggestion;
  const textAlignment = clsx(!horizontal && 'text-center');
  const layout = clsx(
    'grow items-center rounded-card border-2 py-3',
    horizontal ? 'flex-row gap-3 px-3' : 'gap-2 px-1',
  );
  const content = (
    <>
      <ItemIcon item={suggestion} />
      <View className={horizontal ? 'flex-1' : 'w-full grow justify-center'}>
        <Text
          variant="label"
          color={isTracked ? 'textSecondary' : 'textPrimary'}
          className={textAlignment}
        >
          {name}
        </Text>
        {isTracked && (
          <Text variant="small" color="primary" className={textAlignment}>
            {t`Already added`}
          </Text>
        )}
      </View>
    </>
  );

  if (isTracked) {
    return (
      <View accessible className={clsx(layout, 'border-dashed border-border')}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onChange([key], !isSelected)}
      className={clsx(
        layout,
        isSelected
          ? 'border-primary bg-primary-subtle'
          : 'border-surface bg-surface',
      )}
    >
      {content}
      {(isSelected || horizontal) && (
        <View className={clsx(!horizontal && 'absolute right-1 top-1')}>
          <CheckMark checked={isSelected} />
        </View>
      )}
    </Touchable>
  );
});
