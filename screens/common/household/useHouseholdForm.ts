import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { getBudgetLimit } from '../../../domain/household/currency';
import {
  type HouseholdInput,
  householdInputSchema,
} from '../../../domain/household/household';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import { createNumberTextSchema } from '../formSchemas';

export const getBudgetRules = (currency: string) => ({
  max: getBudgetLimit(currency),
});

function createFormSchema(currency: string) {
  return householdInputSchema.extend({
    weeklyExtraBudget: createNumberTextSchema(getBudgetRules(currency)),
  });
}

export type HouseholdFormControl = Control<
  z.input<ReturnType<typeof createFormSchema>>,
  unknown,
  HouseholdInput
>;

type InitialValues = Omit<HouseholdInput, 'weeklyExtraBudget'> & {
  /** Null leaves the field blank. */
  weeklyExtraBudget: number | null;
};

export function useHouseholdForm(initialValues: InitialValues) {
  const formatInput = useMoneyInputFormat();
  const { currency, weeklyExtraBudget: budget } = initialValues;
  return useForm({
    resolver: zodResolver(createFormSchema(currency)),
    defaultValues: {
      ...initialValues,
      weeklyExtraBudget: budget === null ? '' : formatInput(budget),
    },
  });
}
