import { useMemo, useState } from 'react';
import { hasPrice } from '../../domain/items/item';
import {
  getDefaultStapleKeys,
  listStaples,
  planStaples,
  previewStaples,
} from '../../domain/nutrition/staplePlan';
import { calculateForecast } from '../../domain/reserve/forecast';
import { getUnitSystem } from '../../domain/units/units';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMoneyInputFormat } from '../../hooks/useMoneyInputFormat';
import { useServices } from '../../hooks/useServices';
import { getLocale } from '../../i18n/locale';
import { selectItems } from '../../store/selectors/records';
import { selectForecastHousehold } from '../../store/selectors/shopping';
import { SlicedTask } from '../common/forecast/SlicedTask';
import { useTaskResult } from '../common/forecast/useTaskResult';
import { PRICE_RULES, readNumberText } from '../common/formSchemas';

/** Holds the chosen staples and their typed prices, and derives the proposal and its forecast. */
export function useStapleChoices() {
  const regionCode = useServices().locale.getRegionCode();
  const formatPrice = useMoneyInputFormat();
  const household = useAppSelector(selectForecastHousehold);
  // Read once, so that the proposal does not empty between adopting it and closing.
  const [items] = useState(useAppSelector(selectItems));
  const [staples] = useState(() =>
    listStaples(
      items,
      household,
      getUnitSystem(regionCode),
      getLocale().language,
    ),
  );
  const [chosenKeys, setChosenKeys] = useState(() =>
    getDefaultStapleKeys(staples),
  );
  const [typedPrices, setTypedPrices] = useState<Record<string, string>>({});

  const plan = useMemo(() => {
    const pricedStaples = staples
      .filter(({ key }) => chosenKeys.includes(key))
      .map(({ key, item }) => {
        const text = typedPrices[key];
        if (text === undefined) return { key, item };
        const packPrice = readNumberText(text, PRICE_RULES).value ?? 0;
        return { key, item: { ...item, packPrice } };
      });
    return planStaples(items, household, pricedStaples);
  }, [chosenKeys, household, items, staples, typedPrices]);

  const unpricedCount = plan.lines.filter(line => !hasPrice(line.item)).length;
  const forecastTask = useMemo(
    () =>
      unpricedCount > 0
        ? null
        : new SlicedTask(
            calculateForecast(previewStaples(items, plan.lines), household),
          ),
    [household, items, plan, unpricedCount],
  );

  return {
    plan,
    unpricedCount,
    forecast: useTaskResult(forecastTask).result,
    hasTypedPrices: Object.keys(typedPrices).length > 0,
    rows: staples.map(({ key, item }) => ({
      key,
      item,
      line: plan.lines.find(line => line.key === key),
      isChosen: chosenKeys.includes(key),
      priceText:
        typedPrices[key] ?? (hasPrice(item) ? formatPrice(item.packPrice) : ''),
      onChoose: (isChosen: boolean) =>
        setChosenKeys(keys =>
          isChosen ? [...keys, key] : keys.filter(other => other !== key),
        ),
      onChangePrice: (text: string) =>
        setTypedPrices(prices => ({ ...prices, [key]: text })),
    })),
  };
}

export type StapleChoices = ReturnType<typeof useStapleChoices>;
