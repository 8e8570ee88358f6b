import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ItemKind } from '../../domain/items/categories';
import { findItemByName } from '../../domain/items/itemOperations';
import {
  searchSuggestions,
  type Suggestion,
} from '../../domain/catalog/suggestions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getLocale } from '../../i18n/locale';
import { selectActiveItems } from '../../store/selectors/records';
import type { ItemForm } from './itemFormSchema';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

type NameSuggestionsProps = {
  query: string;
  kind: ItemKind;
  /** Offers only long-term entries. */
  isLongTerm: boolean;
  onSelect: (suggestion: Suggestion) => void;
};

function NameSuggestions({
  query,
  kind,
  isLongTerm,
  onSelect,
}: NameSuggestionsProps) {
  const items = useAppSelector(selectActiveItems);
  if (query.trim().length < MIN_QUERY_LENGTH) return null;
  const suggestions = searchSuggestions(query, kind, getLocale().language)
    .filter(suggestion => !isLongTerm || suggestion.isLongTerm)
    .slice(0, MAX_SUGGESTION_COUNT)
    .filter(suggestion => !findItemByName(items, suggestion.name));
  if (suggestions.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text
        aria-hidden
        variant="caption"
        color="textSecondary"
        className="pt-2"
      >
        {t({
          message: 'Fill in',
          comment: 'Precedes suggested item names, which fill the form',
        })}
      </Text>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion.key}
          aria-label={t`Fill in ${{ itemName: suggestion.name }}`}
          className="max-w-full justify-end pt-2"
          onPress={() => onSelect(suggestion)}
        >
          <View className="rounded-[18px] bg-primary-subtle px-3.5 py-[9px]">
            <Text variant="label" color="primary">
              {suggestion.name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

type NameFieldProps = {
  control: ItemForm['control'];
  /** Absent for a stored item, which gets no suggestions. */
  onSelectSuggestion?: (suggestion: Suggestion) => void;
};

export function NameField({ control, onSelectSuggestion }: NameFieldProps) {
  const [name, kind, storageMode] = useWatch({
    control,
    name: ['name', 'kind', 'storageMode'],
  });
  const [selectedName, setSelectedName] = useState<string | null>(null);
  return (
    <View>
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        autoCapitalize="sentences"
      />
      {onSelectSuggestion && name !== selectedName && (
        <NameSuggestions
          query={name}
          kind={kind}
          isLongTerm={storageMode === 'longTerm'}
          onSelect={suggestion => {
            setSelectedName(suggestion.name);
            onSelectSuggestion(suggestion);
          }}
        />
      )}
    </View>
  );
}
