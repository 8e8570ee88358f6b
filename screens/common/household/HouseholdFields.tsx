import { t } from '@lingui/core/macro';
import Baby from 'lucide-react-native/icons/baby';
import PawPrint from 'lucide-react-native/icons/paw-print';
import User from 'lucide-react-native/icons/user';
import { Controller, useWatch } from 'react-hook-form';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { NumberStepper } from '../../../components/NumberStepper';
import { RowGroup } from '../../../components/RowGroup';
import { estimateMonthlyBudget } from '../../../domain/household/budget';
import { formatBudget, getCurrencyAffix } from '../../../i18n/numbers';
import { MAX_MEMBER_COUNT } from '../../../domain/limits';
import { useIsCompactLayout, useIsLargeText } from '../../../theme/layout';
import { readNumberText } from '../formSchemas';
import { TargetMonthsField } from './TargetMonthsField';
import { getBudgetRules, type HouseholdFormControl } from './useHouseholdForm';
import { WeekDayField } from './WeekDayField';

const getMemberRows = () =>
  [
    { name: 'adults', label: t`Adults`, min: 1, icon: User, tone: 'primary' },
    {
      name: 'children',
      label: t`Children`,
      min: 0,
      icon: Baby,
      tone: 'accent',
    },
    { name: 'pets', label: t`Pets`, min: 0, icon: PawPrint, tone: 'warning' },
  ] as const;

function BudgetField({ control }: { control: HouseholdFormControl }) {
  const isLargeText = useIsLargeText();
  const [text, currency] = useWatch({
    control,
    name: ['weeklyExtraBudget', 'currency'],
  });
  const { value = 0 } = readNumberText(text, getBudgetRules(currency));
  const monthlyBudget = estimateMonthlyBudget(value);
  const estimate =
    monthlyBudget > 0
      ? t`about ${{ amount: formatBudget(monthlyBudget, currency) }} a month`
      : undefined;
  const currencyAffix = getCurrencyAffix(currency);
  const isEstimateInline = !isLargeText && !currencyAffix.suffix;

  return (
    <FormDecimalField
      control={control}
      name="weeklyExtraBudget"
      label={t`Extra to spend each week`}
      {...currencyAffix}
      {...(isEstimateInline ? { suffix: estimate } : { hint: estimate })}
    />
  );
}

type HouseholdFieldsProps = {
  control: HouseholdFormControl;
  weekStartHint?: string;
};

export function HouseholdFields({
  control,
  weekStartHint,
}: HouseholdFieldsProps) {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <RowGroup>
        {getMemberRows().map(({ name, label, min, icon, tone }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ListRow
                title={label}
                leading={!isCompact && <IconTile icon={icon} tone={tone} />}
                control={
                  <NumberStepper
                    label={label}
                    value={field.value}
                    onChange={field.onChange}
                    min={min}
                    max={MAX_MEMBER_COUNT}
                  />
                }
              />
            )}
          />
        ))}
      </RowGroup>
      <Controller
        control={control}
        name="targetMonths"
        render={({ field }) => (
          <TargetMonthsField value={field.value} onChange={field.onChange} />
        )}
      />
      <BudgetField control={control} />
      <Controller
        control={control}
        name="weekStartDay"
        render={({ field }) => (
          <WeekDayField
            label={t`Your week starts on`}
            hint={weekStartHint}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
