import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { createSearchPredicate, normalizeText } from '../domain/common/text';
import { GUTTER } from '../theme/layout';
import type { ChoiceOption, ChoiceValue } from './choice';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

/** A longer list gets a search field. */
const MAX_UNSEARCHED_OPTION_COUNT = 20;

export type SheetOption<Value extends ChoiceValue> = ChoiceOption<Value> & {
  caption?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value extends ChoiceValue> = {
  title: string;
  caption?: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Runs on dismissal, and before `onSelect`. */
  onClose: () => void;
  footer?: ReactNode;
};

/** A sheet of single-choice options. It is open while it is mounted. */
export function OptionSheet<Value extends ChoiceValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const matchesQuery = createSearchPredicate(query);
  const matchingOptions = query
    ? options.filter(({ label, caption = '' }) =>
        matchesQuery(normalizeText(`${label} ${caption}`)),
      )
    : options;

  const renderOption = ({ item }: { item: SheetOption<Value> }) => (
    <ListRow
      role="radio"
      aria-label={item.accessibleName}
      aria-checked={item.value === value}
      title={item.label}
      titleColor={item.value === value ? 'primary' : 'textPrimary'}
      caption={item.caption}
      leading={item.leading}
      indicator={item.value === value && <Icon icon={Check} color="primary" />}
      onPress={() => {
        sheetProps.onClose();
        onSelect(item.value);
      }}
    />
  );

  return (
    <SheetModal {...sheetProps} scrollable={false} fullHeight={isSearchable}>
      {isSearchable && (
        <View className="px-gutter pb-2">
          <SearchField
            label={t`Search`}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={sheetProps.title}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MAX_UNSEARCHED_OPTION_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
        ListEmptyComponent={
          <Text color="textSecondary" className="py-6 text-center">
            {t`Nothing matches. Try a shorter word.`}
          </Text>
        }
      />
    </SheetModal>
  );
}
