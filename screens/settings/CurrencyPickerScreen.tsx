import { t } from '@lingui/core/macro';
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
import { joinLabels } from '../../i18n/lists';
import { formatBudget } from '../../i18n/numbers';
import type { Household } from '../../domain/household/household';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { listCurrencies } from '../../i18n/currencies';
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
      aria-label={joinLabels([currency.name, currency.code])}
      aria-checked={checked}
      title={currency.name}
      titleColor={checked ? 'primary' : undefined}
      caption={currency.code}
      indicator={checked && <Icon icon={Check} color="primary" />}
      onPress={() => void onSelect(currency)}
    />
  );
});

function describeChange(
  household: Household,
  currencyCode: string,
  budget: number,
) {
  const previousBudget = formatBudget(
    household.weeklyExtraBudget,
    household.currency,
  );
  const newBudget = formatBudget(budget, currencyCode);
  return budget < household.weeklyExtraBudget
    ? t`Prices are relabeled, not converted. Your ${previousBudget} a week becomes ${newBudget}, the most allowed in ${currencyCode}.`
    : t`Prices are relabeled, not converted. Your ${previousBudget} a week becomes ${newBudget}.`;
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
          title: t`Change to ${{ currencyName: name }}?`,
          message: describeChange(household, code, weeklyExtraBudget),
          confirmLabel: t`Change currency`,
        })) && (await updateHousehold({ currency: code, weeklyExtraBudget }));
      if (!isSaved) return;
      showSuccess(t`Prices are now shown in ${{ currencyCode: code }}`);
      navigation.goBack();
    },
    [dialog, household, navigation, showSuccess, updateHousehold],
  );

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title={t`Currency`} onBack={navigation.goBack} />}
    >
      <View className="px-gutter py-1">
        <SearchField label={t`Search`} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        // Each search starts at the top of its results.
        key={query}
        role="radiogroup"
        aria-label={t`Currency`}
        data={searchCurrencies(query, initialCode, listCurrencies())}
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
            title={t`No currency matches`}
            text={t`Try its name, its country or a code such as EUR.`}
          />
        }
      />
    </StackScreen>
  );
}
