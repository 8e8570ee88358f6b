import Check from 'lucide-react-native/icons/check';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDialog } from '../../components/dialog/useDialog';
import { EmptyView } from '../../components/EmptyView';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { clampBudget } from '../../domain/household/budget';
import {
  type Currency,
  searchCurrencies,
} from '../../domain/household/currencyList';
import { formatBudget } from '../../i18n/numbers';
import type { Household } from '../../domain/household/household';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors/records';

type CurrencyRowProps = {
  currency: Currency;
  checked: boolean;
  onSelect: (currency: Currency) => Promise<void>;
};

const CurrencyRow = memo(function CurrencyRow({
  currency,
  checked,
  onSelect,
}: CurrencyRowProps) {
  return (
    <ListRow
      role="radio"
      aria-label={`${currency.name}, ${currency.code}`}
      aria-checked={checked}
      title={currency.name}
      titleColor={checked ? 'primary' : undefined}
      caption={currency.code}
      indicator={checked && <Icon icon={Check} color="primary" />}
      onPress={() => void onSelect(currency)}
    />
  );
});

function describeChange(household: Household, code: string, budget: number) {
  const previousText = formatBudget(
    household.weeklyExtraBudget,
    household.currency,
  );
  const limitText =
    budget < household.weeklyExtraBudget ? `, the most allowed in ${code}` : '';
  return `Prices are relabelled, not converted. Your ${previousText} a week becomes ${formatBudget(budget, code)}${limitText}.`;
}

export function CurrencyPickerScreen({
  navigation,
}: ScreenProps<'CurrencyPicker'>) {
  const { updateHousehold } = useActions();
  const dialog = useDialog();
  const { showSuccess } = useToast();
  const household = useAppSelector(selectHousehold);
  // The order stays fixed while the screen closes after a change.
  const [initialCode] = useState(household.currency);
  const [query, setQuery] = useState('');

  const changeCurrency = useCallback(
    async ({ code, name }: Currency) => {
      if (code === household.currency) return navigation.goBack();
      const weeklyExtraBudget = clampBudget(household.weeklyExtraBudget, code);
      const isSaved =
        (await dialog.confirm({
          title: `Change to ${name}?`,
          message: describeChange(household, code, weeklyExtraBudget),
          confirmLabel: 'Change currency',
        })) && (await updateHousehold({ currency: code, weeklyExtraBudget }));
      if (!isSaved) return;
      showSuccess(`Prices are now shown in ${code}`);
      navigation.goBack();
    },
    [dialog, household, navigation, showSuccess, updateHousehold],
  );

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title="Currency" onBack={navigation.goBack} />}
    >
      <View className="px-gutter py-1">
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        // Each search starts at the top of its results.
        key={query}
        role="radiogroup"
        aria-label="Currency"
        data={searchCurrencies(query, initialCode)}
        keyExtractor={currency => currency.code}
        renderItem={({ item }) => (
          <CurrencyRow
            currency={item}
            checked={item.code === household.currency}
            onSelect={changeCurrency}
          />
        )}
        ListEmptyComponent={
          <EmptyView
            illustration={null}
            title="No currency matches"
            text="Try its name, its country or a code such as EUR."
          />
        }
      />
    </StackScreen>
  );
}
